import type { Entry } from '@jorakhata/domain/documents/entry';
import { cashOf } from '@jorakhata/domain/documents/totals';
import type { Direction } from '@jorakhata/domain/ledger/direction';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { allTimeTotals, balanceOf, profileOf } from '@/database/selectors';
import { Unreachable } from '@/services/api';
import { saveDocument } from '@/services/documents';
import { addContact } from '@/services/ledger/contacts';
import { invite } from '@/services/trade/invitations';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { linkContacts } from '../../dev/acting/linking';
import { freshNumber } from '../../dev/acting/new-shop';
import { type NodeDevice, nodeDevice } from '../../dev/stand-ins/node-device';
import {
  type Network,
  type NodePhone,
  openNodePhone,
  perfectNetwork,
} from '../../dev/stand-ins/node-phone';

export type Phone = NodePhone<NodeDevice>;

export const taka = (amount: number) => Math.round(amount * 100);
export const units = (quantity: number) => Math.round(quantity * 1000);
export { freshNumber };

export const noNetwork: Network = () => Promise.reject(new Unreachable());
export const lostReplies: Network = async (call, deliver) => {
  const reply = await deliver(call);
  if (call.path === '/sync/time') return reply;
  throw new Unreachable();
};

export const stateOf = (phone: Phone) => phone.books.state.getState();
/** In taka. Positive is "you will get". */
export const due = (phone: Phone, contactId: string) => balanceOf(stateOf(phone), contactId) / 100;
export const cash = (phone: Phone) => cashOf(allTimeTotals(stateOf(phone))) / 100;
export const refusalCodes = (phone: Phone) =>
  [...stateOf(phone).refused.values()].map(({ code }) => code);

/** A phone that never reaches a server. */
export async function offlinePhone(): Promise<Phone> {
  const session = { token: '', userId: randomUUID(), phone: freshNumber(), seat: 1, serverTime: 0 };
  const phone = await openNodePhone(nodeDevice(''), session);
  phone.network = noNetwork;
  return phone;
}

/** Starts the app again on the same storage. */
export async function restart(phone: Phone): Promise<Phone> {
  await phone.books.idle();
  const restarted = await openNodePhone(phone.device, phone.session);
  restarted.network = phone.network;
  await restarted.books.loadProducts();
  return restarted;
}

/** The server gets the phone's next call, and the phone hears nothing back. */
export async function loseReply(phone: Phone) {
  phone.network = lostReplies;
  await assert.rejects(phone.sync.once(), Unreachable);
  phone.network = perfectNetwork;
}

/** Lets every phone send, and then hear what the others sent. */
export async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones.slice(0, -1)]) await phone.sync.once();
}

export function addCustomer(phone: Phone, name = 'Karim', owes?: number) {
  const opening = owes && { direction: 'gave', amountPaisa: taka(owes) };
  return addContact(phone, { name, type: 'customer' }, opening);
}

export async function enter(
  phone: Phone,
  contactId: string,
  direction: Direction,
  amount: number,
  more: Partial<Entry> = {},
) {
  const entry = {
    ...newIdAndDate(phone),
    contactId,
    direction,
    amountPaisa: taka(amount),
    ...more,
  };
  await saveDocument(phone, { kind: 'entry', source: 'manual', mode: 'none', ...entry });
  return entry.id;
}

/** Gives the id of the contact that is made for the number. */
export async function inviteNumber(user: Phone, phone: string) {
  const contactId = await addContact(user, { name: 'Haji', phone, type: 'supplier' });
  await invite(user, contactId);
  return contactId;
}

/** Links two users through new contacts, unless given theirs. Each id is in the other's books. */
export async function link(
  shop: Phone,
  supplier: Phone,
  given: { supplierId?: string; shopId?: string } = {},
) {
  const card = (user: Phone) => ({
    name: profileOf(stateOf(user))!.businessName!,
    phone: user.phone,
  });
  const supplierId =
    given.supplierId ?? (await addContact(shop, { ...card(supplier), type: 'supplier' }));
  const shopId = given.shopId ?? (await addContact(supplier, { ...card(shop), type: 'customer' }));
  return { supplierId, shopId, linkId: await linkContacts(shop, supplierId, supplier, shopId) };
}
