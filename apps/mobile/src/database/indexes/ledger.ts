import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { BillTerms, ReturnTerms } from '@jorakhata/domain/trade/terms';
import type { BooksState } from '../state';
import { type Balance, idAfterDay, type LedgerRow } from '../tables';
import type { Transaction } from '../transaction';
import type { DocumentIndex } from './document-index';

/** How many of a bill's goods its ledger row names. */
const NAMED_GOODS = 3;
/** The most characters of those names, so that the row has room to say how many more there are. */
const NAMES_LENGTH = 48;

/** Keeps each contact's ledger rows and balance. */
export function ledgerIndex(
  transaction: Transaction,
  state: Pick<BooksState, 'balances'>,
): DocumentIndex {
  const balances = new Map<string, Balance>();
  return {
    apply(document, { entry }, sign) {
      if (!entry || !isPartyDocument(document)) return;
      const { contactId, changePaisa } = entry;
      const { id, date, linkId } = document;
      const row = sign > 0 ? ledgerRowOf(document) : undefined;
      transaction.setIndexRow('ledger', `${contactId}/${date}/${id}`, row);

      let balance = balances.get(contactId);
      if (!balance) {
        balance = { balancePaisa: 0, lastEntryKey: '', ...state.balances.get(contactId) };
        balances.set(contactId, balance);
      }
      balance.balancePaisa += sign * changePaisa;
      if (!linkId) return;
      const { [linkId]: agreedPaisa = 0, ...others } = balance.agreedPaisa ?? {};
      const sum = agreedPaisa + sign * changePaisa;
      const agreed = sum === 0 ? others : { ...others, [linkId]: sum };
      balance.agreedPaisa = Object.keys(agreed).length > 0 ? agreed : undefined;
      balance.versionSum = (balance.versionSum ?? 0) + sign * document.version || undefined;
    },

    async finish() {
      for (const [contactId, balance] of balances) {
        balance.lastEntryKey = await lastEntryKeyOf(transaction, contactId, balance.lastEntryKey);
        transaction.set('balances', contactId, balance.lastEntryKey ? balance : undefined);
      }
    },
  };
}

/** The documents that a contact's ledger lists. */
export async function ledgerDocumentIds(
  transaction: Transaction,
  contactId: string,
): Promise<string[]> {
  const rows = await transaction.committed.range('ledger', { prefix: `${contactId}/` });
  return rows.map(([key]) => idAfterDay(key));
}

/** Rebuilds a contact's ledger rows and balance. The transaction must not change any document. */
export async function rebuildLedger(
  transaction: Transaction,
  contactId: string,
  documentIds: readonly string[],
): Promise<void> {
  const prefix = `${contactId}/`;
  for (const [key] of await transaction.committed.range('ledger', { prefix })) {
    transaction.setIndexRow('ledger', prefix + key, undefined);
  }
  transaction.set('balances', contactId, undefined);

  const index = ledgerIndex(transaction, { balances: new Map() });
  for (const document of await transaction.getMany('document', [...new Set(documentIds)])) {
    const effects = document && effectsOf(document);
    if (document && effects?.entry?.contactId === contactId) index.apply(document, effects, 1);
  }
  await index.finish();
}

/** The last key of a ledger that the transaction has changed. */
async function lastEntryKeyOf(
  transaction: Transaction,
  contactId: string,
  formerKey: string,
): Promise<string> {
  const prefix = `${contactId}/`;
  const { keys, jsons } = transaction.indexRowsOf('ledger').group(prefix);
  const removed = new Set(keys.filter((_, index) => !jsons[index]));
  const added = keys.findLast((key) => !removed.has(key))?.slice(prefix.length) ?? '';
  let kept = formerKey;
  if (removed.has(prefix + kept)) {
    const range = { prefix, reverse: true, limit: removed.size + 1 };
    const newest = await transaction.committed.range('ledger', range);
    kept = newest.find(([key]) => !removed.has(prefix + key))?.[0] ?? '';
  }
  return added > kept ? added : kept;
}

export function ledgerRowOf(document: PartyDocument & { unsent?: object }): LedgerRow {
  const { kind, note, reference, linkId, linkState, recordedBy, reversedById } = document;
  const entry = kind === 'entry' ? document : undefined;
  const mode = 'mode' in document && !entry?.mobilePaisa ? document.mode : undefined;
  const wholePaisa = 'totalPaisa' in document ? document.totalPaisa : document.amountPaisa;
  return {
    kind,
    changePaisa: postedChangeOf(document),
    correctedPaisa: document.postedPaisa === undefined ? undefined : wholePaisa,
    note,
    reference,
    linkId,
    linkState,
    recordedBy,
    reversedById,
    correctsId: correctedId(document),
    source: entry?.source === 'manual' ? undefined : entry?.source,
    photoId: entry?.photoId,
    mode: mode === 'cash' || mode === 'mobile' ? mode : undefined,
    goods: 'items' in document ? goodsSummaryOf(document) : undefined,
    isUnsent: document.unsent && true,
  };
}

/** Summarises a bill's or return's lines for its ledger row. `reason` is set if all share one. */
export function goodsSummaryOf({
  items,
  totalPaisa,
}: Pick<BillTerms | ReturnTerms, 'items' | 'totalPaisa'>): LedgerRow['goods'] {
  const [first] = items;
  if (!first) return undefined;
  const reason = 'reason' in first ? first.reason : undefined;
  const isShared = items.every((item) => 'reason' in item && item.reason === reason);
  const names = items.slice(0, NAMED_GOODS).map(({ name }) => name);
  while (names.length > 1 && names.join('').length > NAMES_LENGTH) names.pop();
  return {
    names,
    firstQty: first.qty,
    firstUnit: first.unit,
    itemCount: items.length,
    totalPaisa,
    reason: isShared ? reason : undefined,
  };
}
