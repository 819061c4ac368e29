import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { useCallback } from 'react';
import { correctionsOf } from '@/database/history';
import { useHistory } from '../useHistory';

/** A document's corrections in the user's books, including those the partner has yet to accept. */
export function useCorrections(originalId: string): PartyDocument[] | undefined {
  return useHistory(useCallback((books) => correctionsOf(books, originalId), [originalId]));
}
