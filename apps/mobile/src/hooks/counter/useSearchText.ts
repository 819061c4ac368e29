import { KEY_PAUSE_MS } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { startTransition, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Barcodes are nearly all figures and capitals, so a text that ends otherwise is being typed by hand. */
const MAY_BE_A_SCAN = /[!-`]$/;

/**
 * `text` is a store, so that typing redraws only the field. `query` follows what may be a scan only
 * after a pause, so that a hardware scanner's keys start no search.
 */
export function useSearchText(): { text: StoreApi<string>; query: string } {
  const [text] = useState(() => createStore(() => ''));
  const [query, setQuery] = useState('');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return text.subscribe((typed) => {
      clearTimeout(timer);
      const search = (): void => setQuery(typed.trim());
      if (typed === '') search();
      else if (MAY_BE_A_SCAN.test(typed)) timer = setTimeout(search, KEY_PAUSE_MS);
      else startTransition(search);
    });
  }, [text]);

  return { text, query };
}
