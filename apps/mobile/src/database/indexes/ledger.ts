import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { BillTerms, ReturnTerms } from '@jorakhata/domain/trade/terms';
import type { BooksState } from '../state';
import { type Balance, idAfterDay, type LedgerRow } from '../tables';
import type { Transaction } from '../transaction';
import type { DocumentChanges, DocumentWithEffects } from './document-changes';

/** How many of a bill's goods its ledger row names. */
const NAMED_GOODS = 3;
/** The most characters of those names, so that the row has room to say how many more there are. */
const NAMES_LENGTH = 48;

/** Keeps each contact's ledger rows and balance. */
export async function indexLedger(
  transaction: Transaction,
  state: Pick<BooksState, 'balances'>,
  { leaving, entering }: DocumentChanges,
): Promise<void> {
  const balances = new Map<string, Balance>();
  const removals = new Map<string, number>();

  function applyDocument(
    { document, effects: { entry } }: DocumentWithEffects,
    sign: 1 | -1,
  ): void {
    if (!entry || !isPartyDocument(document)) return;
    const { contactId, changePaisa } = entry;
    const { id, date, linkId } = document;
    const key = `${date}/${id}`;
    transaction.set('ledger', `${contactId}/${key}`, sign > 0 ? ledgerRowOf(document) : undefined);

    const balance = balances.get(contactId) ?? {
      balancePaisa: 0,
      ...state.balances.get(contactId),
      lastEntryKey: '',
    };
    balances.set(contactId, balance);
    balance.balancePaisa += sign * changePaisa;
    if (linkId) {
      const { [linkId]: agreedPaisa = 0, ...others } = balance.agreedPaisa ?? {};
      const sum = agreedPaisa + sign * changePaisa;
      const agreed = sum === 0 ? others : { ...others, [linkId]: sum };
      balance.agreedPaisa = Object.keys(agreed).length > 0 ? agreed : undefined;
      balance.versionSum = (balance.versionSum ?? 0) + sign * document.version || undefined;
    }
    if (sign < 0) removals.set(contactId, (removals.get(contactId) ?? 0) + 1);
    else if (key > balance.lastEntryKey) balance.lastEntryKey = key;
  }

  for (const copy of leaving) applyDocument(copy, -1);
  for (const copy of entering) applyDocument(copy, 1);

  for (const [contactId, balance] of balances) {
    const storedKey = state.balances.get(contactId)?.lastEntryKey ?? '';
    const removed = removals.get(contactId);
    const mayHaveGone = removed !== undefined && storedKey > balance.lastEntryKey;
    const keptKey = mayHaveGone ? await lastKeptKey(transaction, contactId, removed) : storedKey;
    if (keptKey > balance.lastEntryKey) balance.lastEntryKey = keptKey;
    transaction.set('balances', contactId, balance.lastEntryKey === '' ? undefined : balance);
  }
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
    transaction.set('ledger', prefix + key, undefined);
  }
  transaction.set('balances', contactId, undefined);

  const entering = (await transaction.getMany('document', [...new Set(documentIds)]))
    .flatMap((document) => (document ? { document, effects: effectsOf(document) } : []))
    .filter(({ effects }) => effects.entry?.contactId === contactId);
  await indexLedger(transaction, { balances: new Map() }, { leaving: [], entering });
}

async function lastKeptKey(
  transaction: Transaction,
  contactId: string,
  removed: number,
): Promise<string> {
  const prefix = `${contactId}/`;
  const newest = await transaction.committed.range('ledger', {
    prefix,
    reverse: true,
    limit: removed + 1,
  });
  const [key = ''] =
    newest.find(([each]) => !transaction.changes('ledger').has(prefix + each)) ?? [];
  return key;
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
