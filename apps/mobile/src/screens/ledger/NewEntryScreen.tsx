import type { Day } from '@jorakhata/domain/calendar';
import { type Direction, type EntryMode, usualEntryMode } from '@jorakhata/domain/ledger/direction';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { EntryForm } from '@/components/ledger/EntryForm';
import { useBooks } from '@/hooks/useBooks';
import { useStored } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';

type Props = StaticScreenProps<{
  contactId: string;
  direction: Direction;
  amountPaisa?: number;
  mode?: EntryMode;
  date?: Day;
  source?: 'voice';
  /** A rejected or cancelled entry to start from. */
  copyOfId?: string;
}>;

export function NewEntryScreen({ route }: Props): ReactNode {
  const { contactId, direction, amountPaisa, source = 'manual', copyOfId } = route.params;
  const { t } = useTranslation();
  const { clock } = useShop();
  const contact = useBooks((state) => state.contact.get(contactId));
  const copied = useStored('document', copyOfId);
  // The id is fixed when the form opens, so that saving twice can only ever make one entry.
  const [fixed] = useState(() => ({ id: clock.newId(), date: route.params.date ?? clock.today() }));

  const isLoading = copyOfId !== undefined && copied === undefined;
  if (!contact || isLoading)
    return <MissingRecord title={t('ledger.entry.new')} isLoading={isLoading} />;
  if (copied?.kind === 'entry')
    return (
      <EntryForm isNew entry={{ ...copied, id: fixed.id, occurredAt: undefined, deleted: false }} />
    );
  const mode = route.params.mode ?? usualEntryMode(contact.type, direction);
  return (
    <EntryForm
      isNew
      entry={{ ...fixed, kind: 'entry', contactId, direction, amountPaisa, mode, source }}
    />
  );
}
