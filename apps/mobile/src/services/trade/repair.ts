import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { changeOf, type VersionedChange } from '@jorakhata/domain/sync/records';
import { ledgerDocumentIds, rebuildLedger } from '@/database/indexes/ledger';
import { storePulled } from '@/database/local-records';
import { changesOf, readOutbox } from '@/database/outbox';
import type { Transaction } from '@/database/transaction';
import { parseReply } from '../api';
import type { ShopSession } from '../shop-session';
import { pullEnvelopeSchema } from '../sync/receive';

/**
 * Replaces this phone's copy of a link with the server's. The outbox is left alone, and a record
 * with an unsent write goes on showing it. False if the phone must sync first.
 */
export async function repairLink(shop: ShopSession, linkId: string): Promise<boolean> {
  const { books, clock } = shop;
  const contactId = books.state.getState().link.get(linkId)?.contactId;
  if (!contactId) return false;
  const { changes, cursor } = await fetchLinkRecords(shop, linkId);
  const idsOf = (type: VersionedChange['type']): Set<string> =>
    new Set(changes.filter((change) => change.type === type).map(({ record }) => record.id));
  const [documentIds, proposalIds] = [idsOf('document'), idsOf('proposal')];

  const isReplaced = await books.transact(async (transaction, state) => {
    if (state.position.cursor !== cursor) return false;
    await storePulled(transaction, changes);
    const localOnly = (await ledgerDocumentIds(transaction, contactId)).filter(
      (id) => !documentIds.has(id),
    );
    await putUpForReview(transaction, contactId, localOnly, clock.now());
    for (const open of state.openProposals.values()) {
      if (open.linkId !== linkId || proposalIds.has(open.id)) continue;
      const local = await transaction.get('proposal', open.id);
      if (!local?.unsent) transaction.set('proposal', open.id, undefined);
    }
    return true;
  });
  if (!isReplaced) return false;

  // Summaries are updated by differences, so a wrong one survives the repair unless rebuilt.
  await books.transact(async (transaction, state) => {
    const queue = await readOutbox(transaction.committed, state.position.settledSeq, Infinity);
    const unsentIds = queue.flatMap(({ item }) => changesOf(item)).map(({ record }) => record.id);
    await rebuildLedger(transaction, contactId, [...documentIds, ...unsentIds]);
  });
  return true;
}

async function fetchLinkRecords(
  { api }: ShopSession,
  linkId: string,
): Promise<{ changes: VersionedChange[]; cursor: number }> {
  const pages: VersionedChange[][] = [];
  for (let since = 0; ;) {
    const reply = await api({ method: 'GET', path: `/links/${linkId}/records?since=${since}` });
    const { changes, cursor, head } = parseReply(pullEnvelopeSchema, reply);
    pages.push(changes);
    if (cursor >= head) return { changes: pages.flat(), cursor };
    since = cursor;
  }
}

/** Moves documents that the server lacks out of the books, for the user to restore or drop. */
async function putUpForReview(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
  at: number,
): Promise<void> {
  for (const local of await transaction.getMany('document', ids)) {
    if (!local || local.unsent || !isPartyDocument(local) || local.contactId !== contactId)
      continue;
    const write = changeOf('document', local);
    transaction.set('refused', local.id, { item: { write, baseVersion: 0 }, code: 'notFound', at });
    transaction.set('document', local.id, undefined);
  }
}
