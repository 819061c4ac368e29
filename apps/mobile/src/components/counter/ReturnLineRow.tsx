import { type ReturnableLine, returnOfQty } from '@jorakhata/domain/counter/returning';
import { RETURN_REASONS, type ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Text } from '../ui/Text';
import { ReturnReasonChips } from './ReturnReasonChips';
import { StepperRow } from './StepperRow';
import { maxReturnableText } from './wording';

interface ReturnLineRowProps {
  kind: 'sale' | 'purchase';
  line: ReturnableLine;
  chosen: ReturnItem | undefined;
  onChange: (item: ReturnItem | undefined) => void;
  onPress: () => void;
}

export function ReturnLineRow({
  kind,
  line,
  chosen,
  onChange,
  onPress,
}: ReturnLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function step(qty: Quantity): void {
    onChange(qty > 0 ? returnOfQty(line, Math.min(qty, line.left.qty), chosen?.reason) : undefined);
  }

  return (
    <View>
      <StepperRow name={line.item.name} qty={chosen?.qty ?? 0} onStep={step} onPress={onPress}>
        <Text size="small" ink="quiet">
          {t('counter.returnLeft', { most: maxReturnableText(format, line) })}
        </Text>
        {chosen && (
          <Text size="small" bold ink="primary">
            {format.money(chosen.totalPaisa)}
          </Text>
        )}
      </StepperRow>
      {chosen && (
        <ReturnReasonChips
          reasons={RETURN_REASONS}
          value={chosen.reason}
          isFromCustomer={kind === 'sale'}
          onChange={(reason) => onChange({ ...chosen, reason })}
        />
      )}
    </View>
  );
}
