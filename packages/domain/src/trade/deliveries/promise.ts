import type { Day } from '../../calendar';
import type { Bill, BillItem } from '../../documents/bill';
import type { Order } from '../../documents/order';
import { ONE } from '../../money/quantity';
import { parseItemKey } from '../mapping';
import type { Proposal } from '../proposal';
import type { BillTerms, TradeLine } from '../terms';

type OrderProposal = Pick<Proposal, 'id' | 'linkId' | 'contactId' | 'updatedAt'> & {
  terms: BillTerms;
};

/** The supplier's record of an order that they promise. It has its proposal's id. */
export function suppliersOrder(proposal: OrderProposal, dueOn: Day): Order {
  const { id, linkId, contactId, updatedAt, terms } = proposal;
  const { date, occurredAt, note } = terms;
  return {
    kind: 'saleOrder',
    id,
    contactId,
    promisedInLinkId: linkId,
    date,
    occurredAt,
    dueOn,
    note,
    items: terms.items.map(ownItemOf),
    deleted: false,
    updatedAt,
  };
}

/** The buyer's record, which takes the place of the purchase that they had asked for. */
export function buyersOrder(proposal: OrderProposal, dueOn: Day, { items }: Bill): Order {
  return { ...suppliersOrder(proposal, dueOn), kind: 'purchaseOrder', items };
}

function ownItemOf(line: TradeLine): BillItem {
  const { name, unit, qty, unitPricePaisa, totalPaisa, itemKey = '', factor = ONE } = line;
  const { productId } = parseItemKey(itemKey);
  return { productId, name, unit, factor, qty, unitPricePaisa, totalPaisa };
}
