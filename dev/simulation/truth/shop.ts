import { ONE } from '@jorakhata/domain/money/quantity';
import assert from 'node:assert/strict';
import { saveProfile } from '@/services/account/profile';
import { addContact } from '@/services/ledger/contacts';
import type { ShopSession } from '@/services/shop-session';
import { addProduct } from '@/services/stock/products';
import type { Surroundings } from '../surroundings';
import { syncOnGoodSignal, TroubledPhone } from '../troubled-phone';
import type { ShopEvent } from './model/events';
import { CUSTOMERS, GOODS, SUPPLIERS } from './model/goods';

/** A shop's two phones, and what its people remember of writing on them. */
export class Shop {
  readonly documentIds = new Map<ShopEvent, string | undefined>();
  /** The events whose latest writing the other phone may lack. */
  private readonly onlyOn = new Map<ShopEvent, TroubledPhone>();

  private constructor(
    readonly around: Surroundings,
    readonly phones: [TroubledPhone, TroubledPhone],
  ) {}

  /** Signs up, and adds the story's people and goods. */
  static async open(around: Surroundings, name: string, number: string): Promise<Shop> {
    const signIn = (): Promise<TroubledPhone> => TroubledPhone.signIn(around, number);
    const phones: Shop['phones'] = [await signIn(), await signIn()];
    const { shop } = phones[0];
    await saveProfile(shop, { name, catalogPublished: true });
    for (const name of CUSTOMERS) await addContact(shop, { name, type: 'customer' });
    for (const name of SUPPLIERS) await addContact(shop, { name, type: 'supplier' });
    for (const { name, unit, pack, cost } of GOODS) {
      const [factor, pricePaisa] = [pack.baseUnits * ONE, pack.baseUnits * cost];
      const packs = [{ name: pack.name, factor, pricePaisa, barcodes: [] }];
      await addProduct(shop, {
        name,
        unit: unit.name,
        salePricePaisa: cost,
        packs,
        published: true,
      });
    }
    await syncOnGoodSignal(phones);
    return new Shop(around, phones);
  }

  /** Either phone, to write an event on. It syncs only to get what is `needed` from the other. */
  async phoneFor(event: ShopEvent, needed: readonly ShopEvent[]): Promise<ShopSession> {
    const { dice } = this.around;
    const holders = [event, ...needed].flatMap((each) => this.onlyOn.get(each) ?? []);
    const phone = (dice.percent(65) && holders[0]) || dice.pick(this.phones);
    const other = holders.find((holder) => holder !== phone);
    if (other) {
      await syncOnGoodSignal([other, phone]);
      for (const [each, holder] of this.onlyOn) if (holder === other) this.onlyOn.delete(each);
    }
    this.onlyOn.set(event, phone);
    return phone.shop;
  }

  idOf(event: ShopEvent): string {
    return this.documentIds.get(event) ?? assert.fail(`A ${event.kind} was never written`);
  }
}

export function named<Item extends { name: string }>(
  table: ReadonlyMap<string, Item>,
  name: string,
): Item {
  return [...table.values()].find((item) => item.name === name) ?? assert.fail(`No ${name}`);
}
