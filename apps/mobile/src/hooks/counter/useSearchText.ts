import { KEY_PAUSE_MS } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * `text` is a store, so that typing redraws only the field. `query` follows it after a pause, so
 * that a hardware scanner's keys start no search.
 */
export function useSearchText(): { text: StoreApi<string>; query: string } {
  const [text] = useState(() => createStore(() => ''));
  const [query, setQuery] = useState('');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return text.subscribe((typed) => {
      clearTimeout(timer);
      if (typed === '') setQuery('');
      else timer = setTimeout(() => setQuery(typed.trim()), KEY_PAUSE_MS);
    });
  }, [text]);

  return { text, query };
}
