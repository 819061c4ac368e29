import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Longer than a hardware scanner takes between keys, and too short for a person to notice. */
const PAUSE_MS = 100;

/** What is typed, for the field alone to watch, and the query that it becomes when typing pauses. */
export function useSearchText(): { text: StoreApi<string>; query: string } {
  const [text] = useState(() => createStore(() => ''));
  const [query, setQuery] = useState('');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return text.subscribe((typed) => {
      clearTimeout(timer);
      if (typed === '') setQuery('');
      else timer = setTimeout(() => setQuery(typed.trim()), PAUSE_MS);
    });
  }, [text]);

  return { text, query };
}
