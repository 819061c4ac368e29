import { shiftDay } from '@jorakhata/domain/calendar';
import { amountLine } from '@jorakhata/domain/counter/line';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { saveProfile } from '@/services/account/profile';
import { saveGroupExpense } from '@/services/groups/expenses';
import { answerMembership, createGroup, renameGroup } from '@/services/groups/groups';
import { removeMember, saveMember } from '@/services/groups/members';
import { addContact } from '@/services/ledger/contacts';
import { revokeLinks } from '@/services/ledger/statement-links';
import { addProduct } from '@/services/stock/products';
import { dropReviewItem, reviewItems } from '@/services/sync/review';
import {
  acceptProposal,
  acceptSeveral,
  cancelProposal,
  rejectProposal,
  rematch,
} from '@/services/trade/answers';
import { fetchCatalog } from '@/services/trade/catalogs';
import { closeOrder, promiseOrder, rescheduleOrder } from '@/services/trade/deliveries/orders';
import { duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { requestChange, takeRequestedEdits, withdrawRequest } from '@/services/trade/edit-requests';
import {
  declineInvitation,
  invite,
  openInvitations,
  unlink,
  withdrawInvitation,
} from '@/services/trade/invitations';
import { checkMatches } from '@/services/trade/match-checks';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { sendOrder } from '@/services/trade/orders';
import { repairLink } from '@/services/trade/repair';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { lineOf, ringUp } from '../../dev/acting/counter';
import { sharedExpense } from '../../dev/acting/groups';
import { shareLink } from '../../dev/acting/sharing';
import { describeApi } from '../../dev/server/openapi';
import { invitationOn } from '../groups/mess';
import { enter, link, type Phone, stateOf, syncAll } from '../support/phones';

/** A word in every name and note of the two users, so that a leak can be searched for. */
export const SECRET = 'Gopon';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0, 0xff, 0xd9]).toString('base64');

/** Names the declared route that a call goes to, such as `POST /links/{id}/accept`. */
export function routesOf({ app }) {
  const all = Object.entries(describeApi(app).paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const of = ({ method, path }) =>
    all.find((route) =>
      new RegExp(`^${route.replace(/{\w+}/g, '[\\w-]{20,}')}(\\?|$)`).test(`${method} ${path}`),
    );
  return { all, of };
}

/** Takes two users through every route that the app calls with a session, signing out aside. */
export async function tour(shop: Phone, supplier: Phone) {
  const settle = () => syncAll(shop, supplier, shop);
  await shop.api({ method: 'GET', path: '/sync/time' });
  await keepBooks(shop, settle);
  await trade(shop, supplier, settle);
  await share(shop, supplier, settle);
}

async function keepBooks(shop: Phone, settle) {
  const contactId = await addContact(shop, { name: SECRET, type: 'customer' });
  const id = await enter(shop, contactId, 'gave', 500, { note: SECRET });
  await shareLink(shop, { contactId });
  await settle();

  const record = { ...(await shop.books.read.get('document', id)), amountPaisa: 1 };
  const writes = [{ seq: 1, baseVersion: 0, type: 'document', record }];
  await shop.api({
    method: 'POST',
    path: '/sync/push',
    body: { deviceId: shop.clock.newId(), writes },
  });
  await settle();
  await dropReviewItem(shop, reviewItems(stateOf(shop))[0]);
  await revokeLinks(shop, { contactId });

  const path = `/photos/${shop.clock.newId()}`;
  await shop.api({ method: 'POST', path, body: { jpeg: JPEG } });
  await shop.api({ method: 'GET', path });
  await shop.api({ method: 'POST', path: `${path}/release` });
}

async function trade(shop: Phone, supplier: Phone, settle) {
  const seenBy = async (phone, id) => (await settle(), stateOf(phone).openProposals.get(id));
  const card = ({ phone }) => ({ name: SECRET, phone, type: 'supplier' as const });
  const supplierId = await addContact(shop, card(supplier));
  await enter(shop, supplierId, 'got', 40);
  const missedId = await enter(shop, supplierId, 'got', 30);
  const { shopId, linkId } = await link(shop, supplier, { supplierId });
  const rice = await addProduct(
    supplier,
    { name: SECRET, salePricePaisa: 7000, published: true },
    { qty: 9000 },
  );
  await saveProfile(supplier, { catalogPublished: true });
  await ringUp(supplier, 'sale', [lineOf(supplier, rice, { qty: 1000 })]);
  await settle();
  const listings = listingsOf((await fetchCatalog(shop, supplierId)).items);

  await compareEarlierEntries(shop, linkId);
  await takeInMissedRecord(supplier, linkId, await fetchMissedRecord(supplier, linkId, missedId));
  await rejectProposal(
    supplier,
    await seenBy(supplier, await proposeStartingBalance(shop, linkId, 100)),
    SECRET,
  );
  await cancelProposal(shop, await seenBy(shop, await enter(shop, supplierId, 'gave', 5)));

  const id = await ringUp(shop, 'purchase', [amountLine(SECRET, 7000)], { contactId: supplierId });
  await requestChange(supplier, await seenBy(supplier, id), { note: SECRET });
  await withdrawRequest(supplier, await seenBy(supplier, id));
  await requestChange(supplier, await seenBy(supplier, id), {
    items: [{ itemIndex: 0, qty: 2000, unitPricePaisa: 7000 }],
    isAccepting: false,
  });
  await takeRequestedEdits(shop, await seenBy(shop, id));
  await acceptProposal(supplier, await seenBy(supplier, id));
  await rematch(supplier, { id }, [{ itemIndex: 0, productId: rice.id, factor: 2000 }]);

  const quantities = { [[...listings.keys()][0]]: 3000 };
  const lines = orderCartLines({ quantities }, listings);
  const orderId = await sendOrder(shop, { contactId: supplierId, lines });
  await promiseOrder(supplier, await seenBy(supplier, orderId), supplier.clock.today());
  await rescheduleOrder(supplier, orderId, shiftDay(supplier.clock.today(), 1));
  await settle();
  await closeOrder(shop, orderId);

  const paid = [await enter(shop, supplierId, 'gave', 6), await enter(shop, supplierId, 'gave', 7)];
  await acceptSeveral(supplier, [await seenBy(supplier, paid[0]), await seenBy(supplier, paid[1])]);

  await enter(shop, supplierId, 'gave', 9);
  await enter(supplier, shopId, 'got', 9);
  await settle();
  await answerDuplicate(shop, (await duplicatesToAnswer(shop.books))[0], 'separate');
  await answerDuplicate(supplier, (await duplicatesToAnswer(supplier.books))[0], 'same');
  await settle();
  await checkMatches(shop);
  await repairLink(shop, linkId);

  await unlink(shop, linkId);
  await invite(shop, supplierId);
  await settle();
  const [invitation] = openInvitations(stateOf(supplier), 'invitee');
  await declineInvitation(supplier, invitation.id);
  await settle();
  await withdrawInvitation(shop, invitation.id);
}

async function share(founder: Phone, friend: Phone, settle) {
  const groupId = await createGroup(founder, SECRET, [SECRET]);
  const [, id] = stateOf(founder).group.get(groupId).memberIds;
  const member = { id, groupId, name: `${SECRET} Mia` };
  await renameGroup(founder, groupId, `${SECRET} Mess`);
  await saveMember(founder, { ...member, phone: friend.phone });
  await saveMember(founder, member);

  for (const answers of [['accept', 'leave'], ['decline']] as const) {
    await saveMember(founder, { ...member, phone: friend.phone });
    await settle();
    const place = invitationOn(friend);
    for (const answer of answers) await answerMembership(friend, place.id, answer);
    await settle();
  }
  await saveGroupExpense(founder, sharedExpense(founder, groupId, 300, { note: SECRET }));
  await removeMember(founder, stateOf(founder).groupMember.get(id));
  await settle();
}
