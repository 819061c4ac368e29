import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Direction } from '@jorakhata/domain/ledger/direction';
import { NameMatcher } from '@jorakhata/domain/ledger/voice/roll-call';
import { parseSpokenEntry, type SpokenEntry } from '@jorakhata/domain/ledger/voice/spoken-entry';
import { useMemo, useState } from 'react';
import { useBooks } from '../useBooks';

export interface Correction {
  contactId?: string;
  direction?: Direction;
}

interface Understanding {
  sentence: string;
  /** A new sentence drops the corrections to the old one. */
  setSentence: (sentence: string) => void;
  entry: SpokenEntry<Contact>;
  correct: (correction: Correction) => void;
}

/** What a sentence says, with the user's own choices laid over it. */
export function useSpokenEntry(): Understanding {
  const contacts = useBooks((state) => state.contact);
  const [{ sentence, contactId = '', direction }, setGiven] = useState<
    Correction & { sentence: string }
  >({ sentence: '' });
  const rollCall = useMemo(
    () => new NameMatcher([...contacts.values()].filter(({ archived }) => !archived)),
    [contacts],
  );
  const heard = useMemo(() => parseSpokenEntry(sentence, rollCall), [sentence, rollCall]);
  const contact = contacts.get(contactId);

  return {
    sentence,
    setSentence: (said) => setGiven({ sentence: said }),
    entry: {
      ...heard,
      ...(contact && { contact, candidates: [], newName: undefined }),
      direction: direction ?? heard.direction,
    },
    correct: (correction) => setGiven((given) => ({ ...given, ...correction })),
  };
}
