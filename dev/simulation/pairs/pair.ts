import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import assert from 'node:assert/strict';
import { addContact } from '@/services/ledger/contacts';
import type { Surroundings } from '../surroundings';
import { syncOnGoodSignal, type TroubledPhone } from '../troubled-phone';
import {
  type Dealing,
  otherRole,
  type PromisedOrder,
  type Role,
  SHOP_NAMES,
} from '../truth/model/dealings';
import type { Return } from '../truth/model/events';
import type { Part } from '../truth/model/parts';
import { Shop } from '../truth/shop';

const NUMBERS: Record<Role, string> = { supplier: '+8801900000000', buyer: '+8801900000001' };

/** What a record was meant to say. */
export interface Meaning {
  dealing: Dealing;
  part: Part;
}

/** Someone in one of the two shops, with one of its phones in hand. */
export interface Sitting {
  pair: Pair;
  role: Role;
  phone: TroubledPhone;
}

interface Side {
  shop: Shop;
  /** Its contact for the other shop. */
  partnerId: string;
}

/** Two shops, and what their people know of the records between them. */
export class Pair {
  /** Absent while they are not linked. */
  linkId?: string;
  hasComparedBooks = false;
  readonly meanings = new Map<string, Meaning>();
  readonly orderIds = new Map<PromisedOrder, string>();
  /** The dealings whose money nobody thought to write down, so that an unpaid bill is wrong. */
  readonly withMoneyForgotten = new Set<Dealing>();
  /** The dealings with a bill that should show nothing paid, and shows a payment by a slip. */
  readonly withFalsePayment = new Set<Dealing>();
  /** The deliveries of which one side writes only what was paid, onto the bill that it is sent. */
  readonly paidAtTheDoor = new Set<Dealing>();
  /** The rejected, reversed and missed records that need nothing more. */
  readonly dealtWithIds = new Set<string>();
  /** The returns that a form would not take while the two were unlinked. */
  readonly returnsPutOff: { role: Role; meaning: Meaning; typed: Return }[] = [];

  private constructor(
    readonly around: Surroundings,
    readonly supplier: Side,
    readonly buyer: Side,
  ) {}

  static async open(around: Surroundings): Promise<Pair> {
    return new Pair(around, await openSide(around, 'supplier'), await openSide(around, 'buyer'));
  }

  get phones(): TroubledPhone[] {
    return [...this.supplier.shop.phones, ...this.buyer.shop.phones];
  }

  get writtenDealings(): Set<Dealing> {
    return new Set([...this.meanings.values()].map(({ dealing }) => dealing));
  }

  /** A shop's first phone is the one that is mostly used. */
  sit(role: Role, phone = this[role].shop.phones[this.around.dice.percent(75) ? 0 : 1]): Sitting {
    return { pair: this, role, phone };
  }

  /** Sits down at a phone that has all that any phone has written. */
  async sitSynced(role: Role, chosen?: TroubledPhone): Promise<Sitting> {
    const sitting = this.sit(role, chosen);
    const others = this.phones.filter((phone) => phone !== sitting.phone);
    for (const phone of others) if (await hasUnsent(phone)) await syncOnGoodSignal([phone]);
    await syncOnGoodSignal([sitting.phone]);
    return sitting;
  }
}

async function openSide(around: Surroundings, role: Role): Promise<Side> {
  const shop = await Shop.open(around, SHOP_NAMES[role], NUMBERS[role]);
  const partnerId = await addContact(shop.phones[0].shop, {
    name: SHOP_NAMES[otherRole(role)],
    phone: NUMBERS[otherRole(role)],
    type: role === 'buyer' ? 'supplier' : 'customer',
  });
  await syncOnGoodSignal(shop.phones);
  return { shop, partnerId };
}

export async function hasUnsent({ shop }: TroubledPhone): Promise<boolean> {
  return (await shop.books.read.range('outbox', { limit: 1 })).length > 0;
}

/** The phone's records with the partner, voided ones too. */
export async function recordsOn({ pair, role, phone }: Sitting): Promise<PartyDocument[]> {
  return (await phone.shop.books.read.range('document')).flatMap(([, each]) =>
    isPartyDocument(each) && each.contactId === pair[role].partnerId ? each : [],
  );
}

/** A record that a merge made is traced to the one that it came from, in whichever book holds it. */
export async function meaningOf(
  sitting: Sitting,
  id: string,
  canAskPartner = true,
): Promise<Meaning> {
  const { meanings } = sitting.pair;
  const known = meanings.get(id);
  if (known) return known;

  const { read } = sitting.phone.shop.books;
  const proposal = await read.get('proposal', id);
  const record = proposal?.terms ?? (await read.get('document', id));
  if (!record && canAskPartner)
    return meaningOf(await sitting.pair.sitSynced(otherRole(sitting.role)), id, false);
  const sourceId =
    (record?.kind === 'correction' || record?.kind === 'reversal'
      ? record.correctsId
      : undefined) ??
    (record?.kind === 'entry' ? record.paysForId : undefined) ??
    proposal?.duplicates?.find(({ state }) => state === 'merged')?.otherId;
  const source = await meaningOf(sitting, sourceId ?? assert.fail(`Nobody wrote ${id}`));
  meanings.set(id, source);
  return source;
}
