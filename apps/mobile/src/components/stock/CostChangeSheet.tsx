import { dayOf } from '@jorakhata/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CostQuestion } from '@/hooks/stock/useProductForm';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { ActionRow } from '../ui/ActionRow';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Asks whether the cost that was typed before was wrong, or has changed since. */
export function CostChangeSheet({
  typed,
  unitCostPaisa,
  answer,
  dismiss,
}: CostQuestion): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const figures = {
    old: format.money(typed.unitCostPaisa),
    cost: format.money(unitCostPaisa),
    day: format.day(dayOf(typed.occurredAt), today),
  };
  return (
    <Sheet title={t('stock.costChange.title')} onClose={dismiss}>
      <Text ink="quiet">{t('stock.costChange.body', figures)}</Text>
      <Card>
        <ActionRow
          icon="swap-vertical"
          label={t('stock.costChange.changed')}
          hint={t('stock.costChange.changedHint', figures)}
          onPress={() => answer(false)}
        />
        <ActionRow
          icon="create-outline"
          tone="waiting"
          label={t('stock.costChange.wrong', figures)}
          hint={t('stock.costChange.wrongHint', figures)}
          onPress={() => answer(true)}
        />
      </Card>
    </Sheet>
  );
}
