import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import { saveProfile } from '@/services/account/profile';
import { saveDocument } from '@/services/documents';
import { addContact } from '@/services/ledger/contacts';
import type { ShopSession } from '@/services/shop-session';
import { addProduct } from '@/services/stock/products';
import { goodsOf } from './goods';

export interface DemoShop {
  shop: ShopSession;
  customerIds: string[];
  /** A supplier who does not use the app. */
  supplierId: string;
  /** Its contact for the other demo shop. */
  partnerId: string;
}

const SHOPS = {
  grocery: {
    names: { name: 'Abdur Rahim', businessName: 'Rahim Store' },
    partner: { name: 'Haji Traders', type: 'supplier' },
    supplier: { name: 'মদিনা বেকারি', owedTaka: 1850 },
    cashTaka: 15_000,
    customers: [
      'Karim',
      'সালমা আপা',
      'Jamal Uddin',
      'রফিক মাস্টার',
      'Nasrin Akter',
      'বাবুল মিয়া',
      'Shahid Tailors',
    ],
  },
  wholesaler: {
    names: { name: 'Haji Mokbul', businessName: 'Haji Traders' },
    partner: { name: 'Rahim Store', type: 'customer' },
    supplier: { name: 'Padma Distribution', owedTaka: 42_000 },
    cashTaka: 90_000,
    customers: ['মায়ের দোয়া স্টোর', 'Bhai Bhai Store', 'Bismillah Hotel'],
  },
} as const;

export async function openShop(
  kind: keyof typeof SHOPS,
  shop: ShopSession,
  partnerPhone: string,
): Promise<DemoShop> {
  const { names, partner, supplier, cashTaka, customers } = SHOPS[kind];
  await saveProfile(shop, { ...names, catalogPublished: kind === 'wholesaler' });
  for (const { details, counted } of goodsOf(kind)) await addProduct(shop, details, counted);
  await saveDocument(shop, {
    kind: 'cashAdjustment',
    source: 'opening',
    id: OPENING_CASH_ID,
    date: shop.clock.today(),
    amountPaisa: cashTaka * 100,
  });

  const customerIds: string[] = [];
  for (const name of customers) {
    const phone = `+88017000001${String(customerIds.length).padStart(2, '0')}`;
    customerIds.push(await addContact(shop, { name, phone, type: 'customer' }));
  }
  return {
    shop,
    customerIds,
    supplierId: await addContact(
      shop,
      { name: supplier.name, type: 'supplier' },
      { direction: 'got', amountPaisa: supplier.owedTaka * 100 },
    ),
    partnerId: await addContact(shop, { ...partner, phone: partnerPhone }),
  };
}

export async function syncInTurn(...shops: DemoShop[]): Promise<void> {
  for (const { shop } of shops) await shop.sync.once();
}
