import { isInEffect, isOffset } from '../documents/base';
import type { PartyDocument } from '../documents/document';
import type { Entry } from '../documents/entry';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import type { Contact } from './contact';

/** Whether adding this to a due takes it past the contact's limit. A bill paid in full never does. */
export function isOverCreditLimit(
  contact: Pick<Contact, 'creditLimitPaisa'> | undefined,
  duePaisa: Paisa,
  addedPaisa: Paisa,
): boolean {
  return addedPaisa > 0 && duePaisa + addedPaisa > (contact?.creditLimitPaisa ?? Infinity);
}

/** `unbilled` is goods given on credit by a bare Gave, and `given` is all other credit. */
export type CreditKind = 'given' | 'unbilled' | 'collected';

interface CreditChange {
  kind: CreditKind;
  amountPaisa: Paisa;
}

/** What a document adds to the credit given to its contact, or to what was collected from them. */
export function creditChangeOf(document: PartyDocument): CreditChange | undefined {
  const amountPaisa = balanceChangeOf(document);
  if (amountPaisa === 0 || !isInEffect(document)) return undefined;
  if (document.kind === 'entry') return entryCreditOf(document, amountPaisa);
  if (document.kind === 'saleReturn') return { kind: 'given', amountPaisa };
  return document.kind === 'sale' ? givenOrCollected(amountPaisa) : undefined;
}

function entryCreditOf(entry: Entry, amountPaisa: Paisa): CreditChange | undefined {
  const { source, mode, correctsId } = entry;
  if (source === 'opening' || source === 'link') return undefined;
  if (mode !== 'none' && isOffset(entry))
    return { ...givenOrCollected(-amountPaisa), amountPaisa: -Math.abs(amountPaisa) };
  if (mode !== 'none') return givenOrCollected(amountPaisa);
  if (source === 'moved') return undefined;
  if (correctsId) return { kind: 'given', amountPaisa };
  return amountPaisa > 0 ? { kind: 'unbilled', amountPaisa } : undefined;
}

function givenOrCollected(changePaisa: Paisa): CreditChange {
  return { kind: changePaisa > 0 ? 'given' : 'collected', amountPaisa: Math.abs(changePaisa) };
}
