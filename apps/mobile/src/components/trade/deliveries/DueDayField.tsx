import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { type ReactNode, useState } from 'react';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { DayField } from '../../ui/DayField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function DueDayField(props: { value: Day; onChange: (day: Day) => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const options = [
    { value: today, label: t('kit.today') },
    { value: shiftDay(today, 1), label: t('kit.tomorrow') },
  ];
  return (
    <>
      <DayField label={t('trade.orders.day')} range="future" {...props} />
      <Chips label={t('trade.orders.day')} options={options} {...props} />
    </>
  );
}

interface DueDaySheetProps {
  title: string;
  saveLabel: string;
  hint?: string;
  onSave: (day: Day) => Promise<void>;
  onClose: () => void;
}

/** Asks for a delivery day, starting at tomorrow. */
export function DueDaySheet({
  title,
  saveLabel,
  hint,
  onSave,
  onClose,
}: DueDaySheetProps): ReactNode {
  const [day, setDay] = useState(shiftDay(useToday(), 1));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={saveLabel} onPress={() => onSave(day).then(onClose)} />}
    >
      <Panel>
        <DueDayField value={day} onChange={setDay} />
        {hint !== undefined && (
          <Text size="small" ink="quiet">
            {hint}
          </Text>
        )}
      </Panel>
    </Sheet>
  );
}
