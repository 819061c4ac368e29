import { documentSchema } from '@jorakhata/domain/documents/document';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { RECORD_TYPES, recordSchemas } from '@jorakhata/domain/sync/records';
import { compareText } from '@jorakhata/domain/text/order';
import { notesSeenBy } from '@jorakhata/domain/trade/duplicate-notes';
import { BooksTransaction } from '@jorakhata/server/books/books-transaction';
import { stores } from '@jorakhata/server/books/stores';
import { Database } from '@jorakhata/server/database/database';
import { writeExpense } from '@jorakhata/server/groups/expense.store';
import {
  groupMembers,
  groupMemberships,
  groupRecordVersions,
  groups,
} from '@jorakhata/server/groups/groups.table';
import { statementLinkStore } from '@jorakhata/server/ledger/statement-link.store';
import { changesIn } from '@jorakhata/server/sync/change-sources';
import { saveLinks } from '@jorakhata/server/trade/link.store';
import { saveProposal } from '@jorakhata/server/trade/proposal.store';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { arbitraryOf } from './arbitrary';

const market = openMarket();
const ownedStores = { ...stores, statementLink: statementLinkStore };
let userId: string;

beforeAll(async () => {
  ({ userId } = await market.server.sessionFor('+8801700000001'));
});

/**
 * Makes a generated record obey the rules that span its fields, in its schema or in its table.
 * Fields that are read from another user's profile are not stored with it, and are left out.
 */
const CONSISTENT = {
  profile: (profile) => ({ ...profile, id: userId }),
  document: consistentDocument,
  conflict: ({ lost: { type, record }, ...conflict }) => ({
    ...conflict,
    lost: { type, record: consistent(type, record) },
  }),
  statementLink: (link) => (link.documentId ? link : { contactId: link.id, ...link }),
  link: ({ partnerName, partnerPhone, ...link }) => ({
    ...link,
    partnerHasCatalog: false,
    isAnswered:
      (link.role === 'invitee' && link.status === 'invited' && !!link.contactId) || undefined,
    ...(link.role === 'inviter' && {
      partnerPhone,
      contactId: link.contactId ?? link.id,
      status: link.status === 'declined' ? 'invited' : link.status,
    }),
  }),
  proposal: (proposal) => ({
    ...proposal,
    revision: (Math.abs(proposal.revision) % 1000) + 1,
    history: proposal.history.map((event) => ({ ...event, at: proposal.updatedAt })),
    duplicates: notesSeenBy(proposal, proposal.role),
  }),
  group: (group) => ({ ...group, memberIds: [group.createdBy, ...group.memberIds].sort() }),
  groupMembership: ({ inviterName, inviterPhone, ...membership }) => membership,
  groupExpense(expense) {
    const shares = withSumInRange(expense.shares, 'amountPaisa');
    shares.sort((a, b) => compareText(a.memberId, b.memberId));
    return { ...expense, shares, amountPaisa: sumOf(shares, (share) => share.amountPaisa) };
  },
};

const consistent = (type, record) => CONSISTENT[type]?.(record) ?? record;

const withSumInRange = (lines, field) =>
  lines.map((line) => ({ ...line, [field]: Math.floor(line[field] / lines.length) }));

function consistentDocument({ linkId, linkState, ...document }) {
  if (linkId && linkState) Object.assign(document, { linkId, linkState });
  if (document.kind === 'correction') {
    const [before, after] = [document.before, document.after].map(consistentDocument);
    return { ...document, before, after };
  }
  if (!('totalPaisa' in document)) return document;

  document.items = withSumInRange(document.items, 'totalPaisa');
  for (const item of document.items) if (item.factor) item.factor = Math.ceil(item.factor / 2000);
  for (const item of document.items) item.freePerUnit &&= Math.max(item.freePerUnit, 1000);
  const sum = sumOf(document.items, (item) => item.totalPaisa);
  if (document.discountPaisa) document.discountPaisa %= sum + 1;
  document.totalPaisa = sum - (document.discountPaisa ?? 0);
  if (document.mode !== 'mobile') delete document.mobilePaisa;
  if (document.mode === 'credit') document.paidPaisa = 0;
  else if (!document.contactId) document.paidPaisa = document.totalPaisa;
  return document;
}

/** How to store each type of record that several users share. */
const SAVE_SHARED = {
  link: saveLink,
  async proposal(transaction, { role, contactId, history, ...proposal }) {
    await saveLink(transaction, {
      id: proposal.linkId,
      role: 'inviter',
      contactId,
      status: 'active',
      isStartAgreed: true,
      updatedAt: 0,
    });
    const row = {
      ...proposal,
      kind: proposal.terms.kind,
      history: [],
      authorContactId: proposal.id,
      receiverContactId: proposal.id,
      [`${role}Id`]: userId,
      [`${role}ContactId`]: contactId,
    };
    await saveProposal(transaction, row, {}, history);
  },
  group: (transaction, group) =>
    saveGroup(
      transaction,
      group,
      group.memberIds.map((id) => ({ id })),
      ['group', group.id],
    ),
  groupMember: (transaction, member) =>
    saveGroup(transaction, { id: member.groupId }, [member], ['groupMember', member.id]),
  groupMembership: (transaction, membership) =>
    transaction.queries
      .insert(groupMemberships)
      .values({ ...membership, userId, version: transaction.nextVersion(userId) }),
  async groupExpense(transaction, expense) {
    const ids = [expense.payerMemberId, ...expense.shares.map((share) => share.memberId)];
    const members = ids.map((id) => ({ id }));
    await saveGroup(transaction, { id: expense.groupId }, members, ['groupExpense', expense.id]);
    await writeExpense(transaction.queries, { expense, deviceId: userId });
  },
};

function saveLink(transaction, { role, contactId, partnerPhone, ...link }) {
  const ownEnd = { [`${role}Id`]: userId, [`${role}ContactId`]: contactId };
  return saveLinks(transaction, [
    {
      ...link,
      inviterContactId: link.id,
      inviterPhone: partnerPhone,
      inviteePhone: partnerPhone,
      ...ownEnd,
    },
  ]);
}

/** Stores a group with its members, and puts one of its records into the user's next pull. */
async function saveGroup(transaction, group, members, [type, recordId]) {
  const { queries } = transaction;
  const usual = {
    groupId: group.id,
    name: 'Mess',
    status: 'named',
    createdBy: userId,
    updatedAt: 0,
  };
  await queries.insert(groups).values({ ...usual, ...group });
  await queries.insert(groupMembers).values(members.map((member) => ({ ...usual, ...member })));
  const version = transaction.nextVersion(userId);
  await queries
    .insert(groupRecordVersions)
    .values({ groupId: group.id, userId, type, recordId, version });
}

/** Stores a record, over an earlier copy if it is a user's own, and reads it as a pull does. */
function storeAndRead(type, record, earlier) {
  return market.server.app.get(Database).transaction(async (queries) => {
    const transaction = await BooksTransaction.begin(queries, [userId], record.updatedAt);
    if (type in ownedStores) {
      for (const copy of [{ ...earlier, id: record.id }, record])
        await ownedStores[type].save(transaction, userId, [copy]);
    } else {
      await SAVE_SHARED[type](transaction, record);
    }
    const changes = await changesIn(queries, userId, { since: 0, until: 100 });
    // Leave the books empty for the next run.
    await queries.execute('rollback and chain');
    return changes.filter((change) => change.type === type).map((change) => change.record);
  });
}

const CASES = RECORD_TYPES.flatMap((type) =>
  type === 'document'
    ? documentSchema.options.map((schema) => {
        const { kind } = schema.shape;
        return [kind.options?.join(' or ') ?? kind.value, type, schema];
      })
    : [[type, type, recordSchemas[type]]],
);

test.each(CASES)(
  'any %s comes back from the database as it was stored',
  async (_, type, schema) => {
    const records = arbitraryOf(schema).map((record) => consistent(type, record));
    const property = fc.asyncProperty(records, records, async (record, earlier) => {
      fc.pre(schema.safeParse(record).success && schema.safeParse(earlier).success);
      expect(await storeAndRead(type, record, earlier)).toEqual([record]);
    });
    await fc.assert(property, { seed: 13, numRuns: 30, endOnFailure: true });
  },
);

test('no field of a record or its lines can replace the columns that the server sets', async () => {
  const [product] = fc.sample(
    arbitraryOf(recordSchemas.product).filter(({ packs }) => packs.length > 1),
    { seed: 13, numRuns: 1 },
  );
  const { userId: ownerId } = await market.server.sessionFor('+8801700000002');
  const packs = product.packs.map((pack) => ({ ...pack, ownerId, parentId: ownerId, position: 0 }));
  const sent = { ...product, packs, ownerId, version: 0 };
  expect(await storeAndRead('product', sent, sent)).toEqual([product]);
});
