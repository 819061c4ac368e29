import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Direction } from '@jorakhata/domain/ledger/direction';
import { NameMatcher } from '@jorakhata/domain/ledger/voice/name-matcher';
import { parseSpokenEntry, type SpokenEntry } from '@jorakhata/domain/ledger/voice/spoken-entry';
import { useMemo, useState } from 'react';
import { useBooks } from '../useBooks';

export interface SpokenEntryCorrection {
  contactId?: string;
  direction?: Direction;
}

interface SpokenEntryState {
  sentence: string;
  /** A new sentence drops the corrections to the old one. */
  setSentence: (sentence: string) => void;
  entry: SpokenEntry<Contact>;
  correct: (correction: SpokenEntryCorrection) => void;
}

/** The entry parsed from a sentence, with the user's corrections applied. */
export function useSpokenEntry(): SpokenEntryState {
  const contacts = useBooks((state) => state.contact);
  const [{ sentence, contactId = '', direction }, setInput] = useState<
    SpokenEntryCorrection & { sentence: string }
  >({ sentence: '' });
  const nameMatcher = useMemo(
    () => new NameMatcher([...contacts.values()].filter(({ archived }) => !archived)),
    [contacts],
  );
  const heard = useMemo(() => parseSpokenEntry(sentence, nameMatcher), [sentence, nameMatcher]);
  const contact = contacts.get(contactId);

  return {
    sentence,
    setSentence: (said) => setInput({ sentence: said }),
    entry: {
      ...heard,
      ...(contact && { contact, candidates: [], newName: undefined }),
      direction: direction ?? heard.direction,
    },
    correct: (correction) => setInput((input) => ({ ...input, ...correction })),
  };
}
