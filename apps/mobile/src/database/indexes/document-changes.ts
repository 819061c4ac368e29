import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Effects } from '@jorakhata/domain/effects/effects';
import type { LocalRecord } from '../tables';

export interface DocumentWithEffects {
  document: LocalRecord<BookDocument>;
  effects: Effects;
}

/** One transaction's changed documents: the old copies (`leaving`) and the new (`entering`). */
export interface DocumentChanges {
  leaving: DocumentWithEffects[];
  entering: DocumentWithEffects[];
}
