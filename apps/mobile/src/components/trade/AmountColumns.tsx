import type { Paisa } from '@jorakhata/domain/money/amount';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { type Ink, toneOfBalance } from '@/theme/colours';
import { balanceLabel } from '../ledger/wording';
import { Text } from '../ui/Text';

export interface AmountColumn {
  heading: string;
  amountPaisa: Paisa;
  ink?: Ink;
  details: readonly (string | false | undefined)[];
}

/** Longer amounts than this would break across lines in half of a narrow phone. */
const ROOMY_AMOUNT_LENGTH = 10;

/** Two amounts side by side, each with a heading and details. */
export function AmountColumns({ columns }: { columns: readonly AmountColumn[] }): ReactNode {
  const format = useFormat();
  const isRoomy = columns.every(
    (column) => format.money(column.amountPaisa).length <= ROOMY_AMOUNT_LENGTH,
  );
  return (
    <View className="flex-row overflow-hidden rounded-2xl bg-card">
      {columns.map(({ heading, amountPaisa, ink, details }, index) => {
        const amount = format.money(amountPaisa);
        const lines = details.filter((detail) => typeof detail === 'string');
        return (
          <View
            key={heading}
            accessible
            role="group"
            aria-label={[heading, amount, ...lines].join(' ')}
            className={`flex-1 gap-0.5 p-3.5 ${index > 0 ? 'border-l border-line' : ''}`}
          >
            <Text size="small" bold ink="quiet">
              {heading}
            </Text>
            <Text size={isRoomy ? 'lead' : 'small'} bold ink={ink}>
              {amount}
            </Text>
            {lines.map((line, place) => (
              <Text key={place} size="small" ink="quiet" numberOfLines={3}>
                {line}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

/** Balances side by side, each as the user's own ledger would show it. */
export function BalanceColumns({
  balances,
}: {
  balances: readonly [heading: string, balancePaisa: Paisa][];
}): ReactNode {
  const { t } = useTranslation();
  return <AmountColumns columns={balances.map((balance) => balanceColumnOf(t, ...balance))} />;
}

/** One account in both books. Both figures are signed as the user's own. */
export function OwnAndPartnerBalances({
  ownPaisa,
  theirPaisa,
}: {
  ownPaisa: Paisa;
  theirPaisa: Paisa;
}): ReactNode {
  const { t } = useTranslation();
  const theirs = balanceColumnOf(t, t('trade.matching.theirBook'), theirPaisa);
  const asTheySeeIt = t(
    theirPaisa > 0 ? 'trade.matching.theyWillGive' : 'trade.matching.theyWillGet',
  );
  return (
    <AmountColumns
      columns={[
        balanceColumnOf(t, t('trade.matching.yourBook'), ownPaisa),
        theirPaisa === 0 ? theirs : { ...theirs, details: [asTheySeeIt] },
      ]}
    />
  );
}

function balanceColumnOf(t: TFunction, heading: string, balancePaisa: Paisa): AmountColumn {
  return {
    heading,
    amountPaisa: Math.abs(balancePaisa),
    ink: toneOfBalance(balancePaisa),
    details: [balanceLabel(t, balancePaisa)],
  };
}

/** A contact's balance now, beside what a correction would make it. */
export function BalanceChange({
  contactId = '',
  changePaisa,
}: {
  contactId?: string;
  changePaisa: Paisa;
}): ReactNode {
  const { t } = useTranslation();
  const balancePaisa = useBooks((state) => balanceOf(state, contactId));
  return (
    <BalanceColumns
      balances={[
        [t('trade.matching.correct.now'), balancePaisa],
        [t('trade.matching.correct.after'), balancePaisa + changePaisa],
      ]}
    />
  );
}
