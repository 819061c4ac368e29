import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Effects } from '@jorakhata/domain/effects/effects';
import type { LocalRecord } from '../tables';

export interface Posted {
  document: LocalRecord<BookDocument>;
  effects: Effects;
}

/** One transaction's changed documents: the old copies (`leaving`) and the new (`entering`). */
export interface Replacement {
  leaving: Posted[];
  entering: Posted[];
}
