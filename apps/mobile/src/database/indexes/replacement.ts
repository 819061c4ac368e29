import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Effects } from '@jorakhata/domain/effects/effects';
import type { LocalRecord } from '../tables';

export interface Posted {
  document: LocalRecord<BookDocument>;
  effects: Effects;
}

/** One transaction's documents: the copies that leave the books, and those that enter. */
export interface Replacement {
  leaving: Posted[];
  entering: Posted[];
}
