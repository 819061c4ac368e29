import isEqual from 'fast-deep-equal/es6';
import { useCallback, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { Books } from '@/database/books';
import { DamagedStore } from '@/database/storage/damage';
import type { Tables } from '@/database/tables';
import { useShop } from '@/providers/contexts';
import { useBooks } from './useBooks';

/** About two screens of rows. */
export const PAGE_SIZE = 20;

type Read<Value> = (books: Books) => Promise<Value>;

/**
 * Reads from storage, and again whenever history changes. It gives `meanwhile` until the first read
 * ends, and a failed read goes to the screen's error boundary. A result that equals the last one
 * keeps that object and draws nothing. Wrap `read` in `useCallback`.
 */
export function useHistory<Value>(read: Read<Value>, meanwhile: NoInfer<Value>): Value;
export function useHistory<Value>(read: Read<Value>, meanwhile?: NoInfer<Value>): Value | undefined;
export function useHistory<Value>(read: Read<Value>, meanwhile?: Value): Value | undefined {
  const { books } = useShop();
  const revision = useBooks((state) => state.historyRevision);
  const [outcome] = useState(() =>
    createStore<{ value?: Value; error?: Error }>(() => ({ value: meanwhile })),
  );

  // A layout effect and a store, so that what needs no storage is drawn in the same frame.
  useLayoutEffect(() => {
    let isCurrent = true;
    withOtherReads(read(books)).then(
      (value) =>
        isCurrent && !isEqual(outcome.getState().value, value) && outcome.setState({ value }),
      // Damage is repaired, and history is then read again.
      (error: Error) =>
        isCurrent && !(error instanceof DamagedStore) && outcome.setState({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [books, outcome, read, revision]);

  const { value, error } = useStore(outcome);
  if (error) throw error;
  return value;
}

let gathering: { reads: Promise<unknown>[]; ended: Promise<unknown> } | undefined;

/** Reads that start together end together, so that a screen is drawn once for all of them. */
function withOtherReads<Value>(read: Promise<Value>): Promise<Value> {
  gathering ??= {
    reads: [],
    ended: Promise.resolve().then(() => {
      const reads = gathering?.reads ?? [];
      gathering = undefined;
      return Promise.allSettled(reads);
    }),
  };
  gathering.reads.push(read);
  return gathering.ended.then(() => read);
}

/** A long list, of which more is read as the user nears its end. */
export function usePagedHistory<Item>(read: (books: Books, limit: number) => Promise<Item[]>): {
  items: Item[] | undefined;
  loadMore: () => void;
} {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useHistory(useCallback((books) => read(books, limit), [read, limit]));
  return { items, loadMore: () => items && items.length >= limit && setLimit(limit * 2) };
}

/** One record of history: undefined while loading, and null when the books have none with the id. */
export function useStored<Table extends 'document' | 'proposal' | 'groupExpense'>(
  table: Table,
  id: string | undefined,
): Tables[Table] | null | undefined {
  return useHistory(
    useCallback(
      async (books) => (id ? await books.read.get(table, id) : null) ?? null,
      [table, id],
    ),
    id ? undefined : null,
  );
}
