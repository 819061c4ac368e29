import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { Notice } from '../ui/Notice';
import { FacingBalances } from './FacingPages';

/** Splits a balance whose start is not agreed, and leads to agreeing it. */
export function UnagreedStart({ link, contactId }: { link: Link; contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useBooks((state) => state.balances.get(contactId));
  const agreedPaisa = balance?.agreedPaisa?.[link.id] ?? 0;

  return (
    <>
      <Notice
        icon="git-compare-outline"
        text={t('matching.start.banner')}
        action={{
          label: t('matching.start.open'),
          onPress: () => navigation.navigate('StartingBalance', { contactId }),
        }}
      />
      {agreedPaisa !== 0 && (
        <FacingBalances
          balances={[
            [t('matching.part.agreed'), agreedPaisa],
            [t('matching.notAgreed'), (balance?.balancePaisa ?? 0) - agreedPaisa],
          ]}
        />
      )}
    </>
  );
}
