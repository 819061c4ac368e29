import type { Bill } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import { ratioOf } from '@jorakhata/domain/stock/unit-ratio';
import { orderCartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import { requestedTerms } from '@jorakhata/domain/trade/edits';
import type { MatchTarget } from '@jorakhata/domain/trade/mapping';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { acceptProposal, cancelProposal, rejectProposal, rematch } from '@/services/trade/answers';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import { requestChange, takeRequestedEdits, withdrawRequest } from '@/services/trade/edit-requests';
import { saveMapping } from '@/services/trade/mappings';
import { sendOrder } from '@/services/trade/orders';
import {
  type Actions,
  activeLink,
  anyIn,
  anyOf,
  NothingToDo,
  openProposal,
  recentDocument,
  type Turn,
} from './turn';

const isOrder = (document: BookDocument): document is Bill =>
  isBill(document) && document.linkState === 'ordered';
const isAgreedBill = (document: BookDocument): document is Bill =>
  isBill(document) && document.linkState === 'accepted';

async function order(turn: Turn, replaces?: Bill): Promise<void> {
  const { shop, dice, saves } = turn;
  const contactId = replaces?.contactId ?? activeLink(turn).contactId;
  const remembered = dice.percent(60) ? await cachedCatalog(shop, contactId) : undefined;
  const listings = listingsOf((remembered ?? (await fetchCatalog(shop, contactId))).items);
  const wanted = dice
    .some([...listings.keys()].sort(), 3)
    .map((key) => [key, dice.int(1, 6) * 1000] as const);
  const lines = orderCartLines({ quantities: Object.fromEntries(wanted) }, listings);
  if (lines.length === 0) throw new NothingToDo();
  const ordering = { contactId, lines, orderId: replaces?.id };
  await saves.record((note) => sendOrder(shop, { ...ordering, note }), { replaces });
}

function askForEdit(turn: Turn): Promise<void> {
  const { shop, dice } = turn;
  const proposal = openProposal(turn, 'receiver');
  const { terms } = proposal;
  if (terms.kind === 'entry') {
    return requestChange(shop, proposal, { amountPaisa: dice.int(1, 90_000) });
  }
  if (!('items' in terms)) throw new NothingToDo();
  const items = terms.items.map((_, itemIndex) => ({
    itemIndex,
    qty: dice.int(0, 4) * 1000,
    unitPricePaisa: dice.int(1000, 90_000),
  }));
  const dueOn = terms.kind === 'order' && dice.percent(50) ? shop.clock.today() : undefined;
  return requestChange(shop, proposal, { items, dueOn, isAccepting: dice.percent(75) });
}

/** The app does not offer this for an order whose goods have all left the catalogue. */
function takeEdits(turn: Turn): Promise<void> {
  const proposal = openProposal(turn, 'author', 'changeRequested');
  if (termsTotal(requestedTerms(proposal) ?? proposal.terms) === 0) throw new NothingToDo();
  return takeRequestedEdits(turn.shop, proposal);
}

function anyTarget(turn: Turn): MatchTarget {
  const ratio = ratioOf(turn.dice.int(1, 100), turn.dice.percent(70) ? 2 : 60);
  return { productId: anyIn(turn, turn.state.product).id, ...ratio };
}

async function rematchLine(turn: Turn): Promise<void> {
  const bill = await recentDocument(turn, isAgreedBill);
  const theirLines = bill.items.flatMap(({ partnerItem }, index) => (partnerItem ? index : []));
  await rematch(turn.shop, bill, [{ itemIndex: anyOf(turn, theirLines), ...anyTarget(turn) }]);
}

function remap(turn: Turn): Promise<void> {
  const { contactId, partnerItem, partnerName, partnerUnit } = anyIn(turn, turn.state.mapping);
  const goods = { itemKey: partnerItem, name: partnerName, unit: partnerUnit };
  return saveMapping(turn.shop, contactId, goods, anyTarget(turn));
}

export const trading: Actions = {
  order: [24, (turn) => order(turn)],
  reviseOrder: [14, async (turn) => order(turn, await recentDocument(turn, isOrder))],
  accept: [160, (turn) => acceptProposal(turn.shop, openProposal(turn, 'receiver'))],
  reject: [8, (turn) => rejectProposal(turn.shop, openProposal(turn, 'receiver'))],
  askForEdit: [12, askForEdit],
  withdrawRequest: [
    8,
    (turn) => withdrawRequest(turn.shop, openProposal(turn, 'receiver', 'changeRequested')),
  ],
  takeEdits: [50, takeEdits],
  cancel: [4, (turn) => cancelProposal(turn.shop, openProposal(turn, 'author'))],
  rematchLine: [8, rematchLine],
  remap: [3, remap],
};
