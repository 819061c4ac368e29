import {
  type BookDocument,
  isPartyDocument,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Snapshot } from './snapshot';
import { amountCell, type Cell } from './worksheet';

export function contactCell({ state }: Snapshot, document: BookDocument): Cell {
  return isPartyDocument(document) ? state.contact.get(document.contactId ?? '')?.name : undefined;
}

export function statusCell({ terms }: Snapshot, { linkState, reversedById }: PartyDocument): Cell {
  return reversedById ? terms.reversed : linkState && terms[linkState];
}

/** For one of a pair of columns, such as In and Out, of which a row fills only one. */
export function positiveCell(amountPaisa: Paisa): Cell {
  return amountPaisa > 0 ? amountCell(amountPaisa) : undefined;
}
