import { expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { record, sendBack } from '../trade/bills';
import { partners, saySame } from '../trade/pair';
import { publish, visit } from './sharing';

const market = openMarket();

test('a note on a bill or a return reaches neither the partner nor a public page', async () => {
  const { shop, supplier, shopId: contactId, sale, sync } = await partners(market);
  const addNote = async (id, note) =>
    record(supplier, { ...(await documentOn(supplier, id)), note });
  const billId = await record(supplier, { ...sale(), note: 'Slow payer' });
  await sync();
  await agree(supplier, shop, await addNote(billId, 'Slow payer, very'));
  const returnId = await addNote(await sendBack(supplier, billId, 0, 1), 'Slow to decide');
  await agree(supplier, shop, returnId);

  for (const documentId of [billId, returnId]) {
    expect((await documentOn(supplier, documentId)).note).toContain('Slow');
    const theirs = [await documentOn(shop, documentId), await proposalOn(shop, documentId)];
    expect(theirs).toMatchObject([{ linkState: 'accepted' }, { status: 'accepted' }]);
    expect(JSON.stringify(theirs)).not.toContain('Slow');
  }
  for (const documentId of [billId, returnId, undefined]) {
    const { status, source } = await visit(await publish(supplier, { contactId, documentId }));
    expect([status, source.includes('Slow')]).toEqual([200, false]);
  }
});

test('a bill that is merged into the partner’s keeps its owner’s note', async () => {
  const { shop, supplier, sale, purchase, sync } = await partners(market);
  const theirId = await record(shop, purchase());
  await record(supplier, { ...sale(), note: 'Slow payer' });
  await sync();
  await saySame(supplier, theirId);
  await supplier.sync.once();
  await sync();
  expect((await documentOn(supplier, theirId)).note).toBe('Slow payer');
  expect((await documentOn(shop, theirId)).note).toBeUndefined();
});
