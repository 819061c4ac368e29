import { readFileSync } from 'node:fs';

const read = (name) => readFileSync(new URL(`1.0.0-mid-day/${name}`, import.meta.url), 'utf8');
const phone = read('phone.json');

/**
 * A shop of release 1.0.0 that has lost its signal in the middle of a day, and its server.
 *
 * - Queued writes: a payment whose reply was lost, a sale, a new price, a contact and two entries.
 * - Queued calls: a photo, an accept, a rejection, a payment and its revision, an order, an amount
 *   correction, a link's revocation and a group expense.
 * - For review: a conflict, a refused accept and a refused entry.
 * - Drafts: a cart with 3 kg of rice, an order cart with 4 sacks, and a tally of 7 bottles of oil.
 */
export const MID_DAY = {
  shopNumber: '+8801700000021',
  supplierNumber: '+8801700000022',
  userId: /books\/1\/([^/]+)/.exec(phone)[1],
  photoKey: /photoKey\W+([\w-]+)/.exec(phone)[1],
  store: Object.entries<string>(JSON.parse(phone)),
  database: read('database.sql'),
};
