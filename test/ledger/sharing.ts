import type { Bill } from '@jorakhata/domain/documents/bill';
import { linkAddress, type LinkSubject } from '@jorakhata/domain/ledger/statement-link';
import { saveDocument } from '@/services/documents';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { shareLink } from '../../dev/acting/sharing';
import { newProduct } from '../counter/counter';
import { type Phone, taka, units } from '../support/phones';

/** Shares the subject, syncs, and gives the page's address. */
export async function publish(phone: Phone, subject: LinkSubject) {
  const { token } = await shareLink(phone, subject);
  await phone.sync.once();
  return linkAddress(phone.device.apiUrl, token);
}

/** 2.5 kg at ৳80 that cost ৳61.37 each, less ৳10, with ৳150 paid when there is a party. */
export async function sell(phone: Phone, more: Partial<Bill> = {}) {
  const rice = await newProduct(phone, 'Miniket rice', { unit: 'kg', price: 80, cost: 61.37 });
  const sale = {
    kind: 'sale' as const,
    ...newIdAndDate(phone),
    receiptNo: 'A-17',
    items: [
      {
        productId: rice.id,
        name: 'Miniket rice',
        unit: 'kg',
        factor: units(1),
        qty: units(2.5),
        unitPricePaisa: taka(80),
        totalPaisa: taka(200),
      },
    ],
    discountPaisa: taka(10),
    totalPaisa: taka(190),
    paidPaisa: taka(more.contactId ? 150 : 190),
    mode: 'cash' as const,
    ...more,
  };
  await saveDocument(phone, sale);
  return sale;
}

/** A page as a browser gets it, and the words that it shows. */
export async function visit(address: string) {
  const reply = await fetch(address);
  const source = await reply.text();
  return { status: reply.status, headers: reply.headers, source, words: wordsIn(source) };
}

export function wordsIn(source: string) {
  return source
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
