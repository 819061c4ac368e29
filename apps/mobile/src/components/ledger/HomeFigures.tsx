import { profitOf } from '@jorakhata/domain/documents/totals';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { totalsOn } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** The width that margins and gaps take, and that a character needs at each size. */
const SPACING = 72;
const CHARACTER_WIDTHS = [
  ['lead', 10.2],
  ['body', 9],
] as const;

/** Both sides' dues and today's profit, on one line of the masthead. */
export function HomeFigures(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const totals = useBooks((state) => totalsOn(state, today));
  const { getPaisa, givePaisa } = useDueTotals();
  const dues = [
    { label: t('ledger.youWillGet'), value: format.money(getPaisa) },
    { label: t('ledger.youWillGive'), value: format.money(givePaisa) },
  ];
  const profit = { label: t('ledger.todaysProfit'), value: format.money(profitOf(totals)) };

  const room = Math.min(useWindowDimensions().width, 430) - SPACING;
  const characters = sumOf([...dues, profit], ({ value }) => value.length);
  const size = CHARACTER_WIDTHS.find(([, width]) => characters * width <= room)?.[0] ?? 'small';
  const draw = ({ label, value }: typeof profit): ReactNode => (
    <>
      <Text size="caption" ink="bright">
        {label}
      </Text>
      <Text size={size} bold ink="bright">
        {value}
      </Text>
    </>
  );

  return (
    <View className="rounded-2xl bg-shade px-3 py-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {dues.map((due) => (
          <View key={due.label} accessible role="group" aria-label={`${due.label} ${due.value}`}>
            {draw(due)}
          </View>
        ))}
        <Tappable
          role="button"
          onPress={() => navigation.navigate('Tabs', { screen: 'Shop' })}
          className="min-h-11 justify-center active:opacity-60"
        >
          {draw(profit)}
        </Tappable>
      </View>
      {totals.uncostedPaisa > 0 && (
        <Text size="caption" ink="bright" className="text-right">
          {t('ledger.soldWithoutCost', { amount: format.money(totals.uncostedPaisa) })}
        </Text>
      )}
    </View>
  );
}

/** Archived contacts count too: archiving someone does not settle what they owe. */
function useDueTotals(): { getPaisa: Paisa; givePaisa: Paisa } {
  const balances = useBooks((state) => state.balances);
  return useMemo(
    () => ({
      getPaisa: sumOf(balances.values(), ({ balancePaisa }) => Math.max(balancePaisa, 0)),
      givePaisa: sumOf(balances.values(), ({ balancePaisa }) => Math.max(-balancePaisa, 0)),
    }),
    [balances],
  );
}
