import { saveProfile } from '@/services/account/profile';
import { addContact } from '@/services/ledger/contacts';
import { addProduct } from '@/services/stock/products';
import { SaveLog } from './save-log';
import type { Surroundings } from './surroundings';
import { syncOnGoodSignal, TroubledPhone } from './troubled-phone';

interface Card {
  name: string;
  phone: string;
}

export interface Trader {
  card: Card;
  userId: string;
  phones: [TroubledPhone, ...TroubledPhone[]];
  saves: SaveLog;
}

export interface Town {
  cards: Card[];
  traders: Trader[];
  tagsIssued: number;
}

const NAMES = ['First shop', 'Second shop', 'First supplier', 'Second supplier'];

const GOODS = [
  { name: 'Rice', unit: 'kg', salePricePaisa: 7500, pack: 'sack', factor: 50_000 },
  { name: 'Oil', unit: 'bottle', salePricePaisa: 17_999, pack: 'carton', factor: 12_000 },
  { name: 'ডিম', unit: 'piece', salePricePaisa: 1233, pack: 'hali', factor: 4000 },
];

/** Traders with two phones each, who know one another's numbers and are not linked yet. */
export async function createTown(around: Surroundings): Promise<Town> {
  const cards = NAMES.map((name, index) => ({ name, phone: `+880190000000${index}` }));
  const town: Town = { cards, traders: [], tagsIssued: 0 };
  for (const card of cards) town.traders.push(await signUp(around, town, card));
  return town;
}

export async function signUp(around: Surroundings, town: Town, card: Card): Promise<Trader> {
  const signIn = (): Promise<TroubledPhone> => TroubledPhone.signIn(around, card.phone);
  const phones: Trader['phones'] = [await signIn(), await signIn()];
  const { shop } = phones[0];

  await saveProfile(shop, { name: card.name, catalogPublished: true });
  await addContact(shop, { name: 'Neighbour', type: 'customer' });
  for (const other of town.cards.filter((each) => each !== card)) {
    await addContact(shop, { ...other, type: 'supplier' });
  }
  for (const { pack, factor, ...details } of GOODS) {
    const pricePaisa = (around.dice.int(900, 999) * factor) / 100;
    const packs = [{ name: pack, factor, pricePaisa, barcodes: [] }];
    await addProduct(shop, { ...details, packs, published: true });
  }
  await syncOnGoodSignal(phones);
  return { card, userId: shop.userId, phones, saves: new SaveLog(() => ++town.tagsIssued) };
}
