import type { Day } from '@jorakhata/domain/calendar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { TextButton } from '../counter/TextButton';
import { DayField } from '../ui/DayField';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { expiryText } from './wording';

interface ExpiryFieldProps {
  value: Day | undefined;
  /** The date from the product's shelf life, shown until one is picked. */
  usual?: Day;
  hint?: string;
  onChange: (day: Day | undefined) => void;
}

/** A date that may be left out. Until there is one, it is only a small button. */
export function ExpiryField({ value, usual, hint, onChange }: ExpiryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DayPicker } = useDevice();
  const format = useFormat();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const label = t('stock.expiry.date');
  const shown = value ?? usual;

  function finishPicking(day: Day | undefined): void {
    setPicking(false);
    onChange(day);
  }

  if (!shown) {
    return (
      <>
        <TextButton
          icon="calendar-outline"
          label={t('stock.expiry.add')}
          onPress={() => setPicking(!isPicking)}
        />
        {isPicking && <DayPicker label={label} value={today} onDone={finishPicking} />}
      </>
    );
  }
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-1">
        <View className="flex-1">
          <DayField label={label} range="any" value={shown} onChange={onChange} />
        </View>
        {value !== undefined && (
          <IconButton
            icon="close"
            label={t('stock.expiry.remove')}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      {shown < today && (
        <Text size="small" ink="away">
          {expiryText(t, format, shown, today)}
        </Text>
      )}
      {hint !== undefined && (
        <Text size="small" ink="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}
