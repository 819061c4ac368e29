import { MONEY_MODES } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useHasMobileMoney } from '@/hooks/counter/useHasMobileMoney';
import { useTranslation } from '@/providers/LanguageProvider';
import { type FieldBinding, FormChips } from '../ui/FormField';

/** Chooses between cash and mobile money, in a shop that has both. */
export function MoneyModeChips<Values extends FieldValues, Saved>(
  binding: FieldBinding<Values, Saved>,
): ReactNode {
  const { t } = useTranslation();
  if (!useHasMobileMoney()) return null;
  return (
    <FormChips
      {...binding}
      label={t('counter.money.which')}
      options={MONEY_MODES.map((value) => ({ value, label: t(`ledger.mode.${value}`) }))}
    />
  );
}
