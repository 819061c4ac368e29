import { shiftDay } from '@jorakhata/domain/calendar';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import type { EditRequest } from '@/services/trade/edit-requests';
import { Chips } from '../ui/Chips';
import { Labelled } from '../ui/Field';
import { DueDayField } from './deliveries/DueDayField';

export type EditOutcome = Pick<EditRequest, 'isAccepting' | 'dueOn'>;

interface EditOutcomeFieldProps {
  name: string;
  isOrder: boolean;
  value: EditOutcome;
  onChange: (outcome: EditOutcome) => void;
}

/** Chooses what follows if the partner takes an edit request as it stands. */
export function EditOutcomeField({
  name,
  isOrder,
  value,
  onChange,
}: EditOutcomeFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const label = t('trade.edit.then', { name });
  const options = [
    { value: 'accept', label: t('trade.edit.accept') },
    ...(isOrder ? [{ value: 'promise', label: t('trade.orders.deliverLater') }] : []),
    { value: 'ask', label: t('trade.edit.ask') },
  ];
  const settling = value.dueOn ? 'promise' : 'accept';

  function choose(choice: string): void {
    const dueOn = choice === 'promise' ? shiftDay(today, 1) : undefined;
    onChange({ isAccepting: choice !== 'ask', dueOn });
  }

  return (
    <>
      <Labelled label={label}>
        <Chips
          label={label}
          options={options}
          value={value.isAccepting ? settling : 'ask'}
          onChange={choose}
        />
      </Labelled>
      {value.dueOn && (
        <DueDayField value={value.dueOn} onChange={(dueOn) => onChange({ ...value, dueOn })} />
      )}
    </>
  );
}
