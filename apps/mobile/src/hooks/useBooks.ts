import { useStore } from 'zustand';
import type { BooksState } from '@/database/state';
import { useKhata } from '@/providers/contexts';

/** Subscribes to one slice of the books. Select a stored value or a number, never a new object. */
export function useBooks<Slice>(select: (state: BooksState) => Slice): Slice {
  return useStore(useKhata().books.state, select);
}
