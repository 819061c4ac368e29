import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { type Direction, type EntryMode, usualEntryMode } from '@jorakhata/domain/ledger/direction';
import { NameMatcher } from '@jorakhata/domain/ledger/voice/name-matcher';
import { parseSpokenEntry, type SpokenEntry } from '@jorakhata/domain/ledger/voice/spoken-entry';
import { useMemo, useState } from 'react';
import { useBooks } from '../useBooks';
import { useToday } from '../useToday';

export interface SpokenEntryCorrection {
  contactId?: string;
  direction?: Direction;
  mode?: EntryMode;
  date?: Day;
}

/** What Confirm would save. The user is asked for each part that is undefined. */
export interface PreviewedEntry extends Omit<SpokenEntry<Contact>, 'mode' | 'daysAgo'> {
  mode?: EntryMode;
  date?: Day;
}

interface SpokenEntryState {
  sentence: string;
  /** A new sentence drops the corrections to the old one. */
  setSentence: (sentence: string) => void;
  entry: PreviewedEntry;
  correct: (correction: SpokenEntryCorrection) => void;
}

/** The entry parsed from a sentence, with the user's corrections applied. */
export function useSpokenEntry(): SpokenEntryState {
  const contacts = useBooks((state) => state.contact);
  const today = useToday();
  const [{ sentence, ...chosen }, setInput] = useState<
    SpokenEntryCorrection & { sentence: string }
  >({ sentence: '' });
  // Archived contacts count too, so that nobody is added twice.
  const nameMatcher = useMemo(() => new NameMatcher([...contacts.values()]), [contacts]);
  const heard = useMemo(() => parseSpokenEntry(sentence, nameMatcher), [sentence, nameMatcher]);

  const picked = contacts.get(chosen.contactId ?? '');
  const contact = picked ?? heard.contact;
  const direction = chosen.direction ?? heard.direction;
  const { daysAgo = 0, mode = contact && direction && usualEntryMode(contact.type, direction) } =
    heard;

  return {
    sentence,
    setSentence: (said) => setInput({ sentence: said }),
    entry: {
      ...(picked ? { contact, candidates: [] } : heard),
      direction,
      // Knowing who is meant may settle the amount, as when Sumon is picked and not Sumon 2.
      amountPaisa:
        heard.amountPaisa ??
        (picked && heard.candidates.includes(picked)
          ? parseSpokenEntry(sentence, new NameMatcher([picked])).amountPaisa
          : undefined),
      mode: chosen.mode ?? (mode === 'unclear' ? undefined : mode),
      date: chosen.date ?? (daysAgo === 'unclear' ? undefined : shiftDay(today, -daysAgo)),
    },
    correct: (correction) => setInput((input) => ({ ...input, ...correction })),
  };
}
