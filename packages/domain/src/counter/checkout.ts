import type { Day } from '../calendar';
import type { Bill } from '../documents/bill';
import type { Cart, CartLine } from './cart';
import { isPaymentInDoubt, settlementOf } from './settlement';

export type MissingDetail =
  { about: 'line'; line: CartLine } | { about: 'discount' | 'editedPayment' | 'debtor' };

/** The first thing that the user must fill in or correct before the cart can be saved. */
export function firstMissingDetail(cart: Cart): MissingDetail | undefined {
  const line = cart.items.find(({ needsPrice }) => needsPrice);
  if (line) return { about: 'line', line };
  const { totalPaisa, paidPaisa } = settlementOf(cart);
  if (cart.discountPaisa > 0 && totalPaisa <= 0) return { about: 'discount' };
  if (isPaymentInDoubt(cart)) return { about: 'editedPayment' };
  if (paidPaisa !== totalPaisa && cart.contactId === undefined) return { about: 'debtor' };
  return undefined;
}

type BillContent = Omit<Bill, 'id' | 'receiptNo' | 'updatedAt' | 'occurredAt' | 'deleted'>;

export function billContentOf(cart: Cart, today: Day): BillContent {
  const { kind, discountPaisa, contactId, date = today, note, reference } = cart;
  const { changePaisa, ...payment } = settlementOf(cart);
  const items = cart.items.map(
    ({ key, needsPrice, usualPaisa, isWorth, isQtyChosen, ...item }) => item,
  );
  return { kind, items, discountPaisa, contactId, date, note, reference, ...payment };
}

/** No I or O, which would be read as digits on paper. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/**
 * "A-17". The letters encode the device number, which is unique among a shop's phones. A phone that
 * cannot be sure of its serial adds a letter for each of some random bytes: "A-17-KXP".
 */
export function receiptNumber(deviceNumber: number, serial: number, random?: Uint8Array): string {
  const tag = random && [...random].map((byte) => LETTERS.charAt(byte % LETTERS.length)).join('');
  return `${receiptPrefix(deviceNumber)}${serial}${tag ? `-${tag}` : ''}`;
}

/** 0 if another device gave the number. */
export function serialOfReceipt(deviceNumber: number, receiptNo: string): number {
  const prefix = receiptPrefix(deviceNumber);
  return (receiptNo.startsWith(prefix) && parseInt(receiptNo.slice(prefix.length), 10)) || 0;
}

function receiptPrefix(deviceNumber: number): string {
  let letters = '';
  for (let rest = deviceNumber; rest > 0; rest = Math.floor((rest - 1) / LETTERS.length)) {
    letters = LETTERS.charAt((rest - 1) % LETTERS.length) + letters;
  }
  return `${letters}-`;
}
