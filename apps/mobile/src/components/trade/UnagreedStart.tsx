import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSlices } from '@/hooks/useBooks';
import { ownFigures } from '@/services/trade/match-checks';
import { Notice } from '../ui/Notice';
import { FacingBalances } from './FacingPages';

/** Splits a balance whose start is not agreed, and leads to agreeing it. */
export function UnagreedStart({ link, contactId }: { link: Link; contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balancePaisa, agreedPaisa } = useSlices((state) => ownFigures(state, link.id));

  return (
    <>
      <Notice
        icon="git-compare-outline"
        text={t('trade.matching.start.banner')}
        action={{
          label: t('trade.matching.start.open'),
          onPress: () => navigation.navigate('StartingBalance', { contactId }),
        }}
      />
      {agreedPaisa !== 0 && (
        <FacingBalances
          balances={[
            [t('trade.matching.part.agreed'), agreedPaisa],
            [t('trade.matching.notAgreed'), balancePaisa - agreedPaisa],
          ]}
        />
      )}
    </>
  );
}
