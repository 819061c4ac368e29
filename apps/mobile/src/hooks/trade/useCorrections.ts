import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { useCallback } from 'react';
import { correctionsOf } from '@/database/history';
import { useHistory } from '../useHistory';

/** A record's corrections in the user's own books, their own waiting ones among them. */
export function useCorrections(originalId: string): PartyDocument[] | undefined {
  return useHistory(useCallback((books) => correctionsOf(books, originalId), [originalId]));
}
