import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Effects } from '@jorakhata/domain/effects/effects';
import type { LocalRecord } from '../tables';

export type Sign = 1 | -1;

/** One transaction's work on some derived tables. It keeps no document, so that many can pass. */
export interface DocumentIndex {
  /** Takes a document's old copy out (-1), or puts its new copy in. */
  apply(document: LocalRecord<BookDocument>, effects: Effects, sign: Sign): void;
  /** Writes what it has gathered, once every document has passed. */
  finish(): Promise<void>;
}
