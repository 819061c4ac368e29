import type { ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';

interface ReturnReasonChipsProps<Reason> {
  reasons: readonly Reason[];
  value: Reason;
  isFromCustomer: boolean;
  onChange: (reason: Reason) => void;
}

export function ReturnReasonChips<Reason extends ReturnItem['reason']>({
  reasons,
  value,
  isFromCustomer,
  onChange,
}: ReturnReasonChipsProps<Reason>): ReactNode {
  const { t } = useTranslation();
  const labelOf = (reason: ReturnItem['reason']): string => t(`counter.reason.${reason}`);
  return (
    <View className="px-3.5 pb-1.5">
      <Chips<Reason>
        label={t('counter.why')}
        options={reasons.map((reason) => ({ value: reason, label: labelOf(reason) }))}
        value={value}
        onChange={onChange}
      />
      {isFromCustomer && value === 'damaged' && (
        <Text size="small" ink="quiet" className="pb-1">
          {t('counter.damagedHint')}
        </Text>
      )}
    </View>
  );
}
