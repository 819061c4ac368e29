import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaiting } from '@/hooks/trade/useWaiting';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from '../ui/Notice';

/** The starting figures that either side has sent and the other has not answered. */
export function OfferedFigures({
  contactId,
  name,
}: {
  contactId: string;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const offered = useWaiting(contactId)?.filter(({ terms }) => terms.kind === 'startingBalance');

  return offered?.map(({ id, role, terms }) => (
    <Notice
      key={id}
      tone="primary"
      icon="time-outline"
      text={t(
        role === 'author'
          ? 'trade.matching.start.youProposed'
          : 'trade.matching.start.theyProposed',
        {
          name,
          amount: format.money(termsTotal(terms)),
        },
      )}
      action={{
        label: t('trade.matching.start.see'),
        onPress: () => navigation.navigate('Proposal', { proposalId: id }),
      }}
    />
  ));
}
