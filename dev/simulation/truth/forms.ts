import { returnableLines, returnContentOf, returnOfQty } from '@jorakhata/domain/counter/returning';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import assert from 'node:assert/strict';
import type { DocumentInput } from '@/services/action';
import { countMoney } from '@/services/counter/cashbox';
import { findBill, returnsOf } from '@/services/counter/corrections';
import { saveDocument } from '@/services/documents';
import type { ShopSession } from '@/services/shop-session';
import { writeOff } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { noteTally, saveStockTake } from '@/services/stock/stock-take';
import type { OpenedDocument } from '@/services/sync/queue-edits';
import { saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { fillTill } from './bill-form';
import {
  type Entry,
  isTrade,
  type MoneyMove,
  type Return,
  type ShelfCheck,
  type ShopEvent,
  type StockTake,
  type Trade,
} from './model/events';
import { named, type Shop } from './shop';

/** A document that was written wrongly, and what was typed into it. */
interface Edited {
  id: string;
  typed?: ShopEvent;
}

export type SaveWithContact = (input: DocumentInput<PartyDocument>) => Promise<string | undefined>;

/** Writes events on one phone, through the services that the app's forms call. */
export class Forms {
  constructor(
    private readonly shop: Shop,
    readonly phone: ShopSession,
    private readonly saveWithContact: SaveWithContact = (input) =>
      saveAskingIfDuplicate(phone, input, () =>
        assert.fail('A record with no linked partner was asked about as a duplicate'),
      ),
  ) {}

  /** Gives the id of the new document. A count of money that finds no difference makes none. */
  async write(event: ShopEvent): Promise<string | undefined> {
    const since = this.phone.clock.newId();
    await this.fillIn(event);
    const [made] = await this.phone.books.read.range('document', { from: since, limit: 1 });
    return made?.[0];
  }

  async edit(edited: Edited, event: ShopEvent): Promise<void> {
    await this.fillIn(event, edited);
  }

  async copy(copyOfId: string, trade: Trade): Promise<string | undefined> {
    return (await fillTill(this.phone, trade, { copyOfId })).checkOut(this.saveWithContact);
  }

  async tally({ lines }: StockTake): Promise<void> {
    for (const { product, found } of lines)
      await noteTally(this.phone, this.productId(product), found);
  }

  private fillIn(event: ShopEvent, edited?: Edited): Promise<unknown> {
    switch (event.kind) {
      case 'sale':
      case 'purchase':
        return this.bill(event, edited);
      case 'return':
        return this.goodsReturn(event, edited);
      case 'entry':
        return this.entry(event, edited);
      case 'expense':
      case 'adjustment':
      case 'transfer':
        return this.moneyMove(event, edited);
      case 'moneyCount':
        return countMoney(this.phone, { mode: event.purse, countedPaisa: event.found });
      case 'writeOff':
        return writeOff(this.phone, this.productId(event.product), event.baseQty, 'damaged');
      case 'shelfCheck':
        return this.productForm(event, edited);
      case 'stockTake':
        return this.tally(event).then(() => saveStockTake(this.phone));
    }
  }

  private async bill(trade: Trade, edited?: Edited): Promise<unknown> {
    const keepsPayment =
      edited?.typed && isTrade(edited.typed) && edited.typed.payment === trade.payment;
    const till = await fillTill(this.phone, trade, { documentId: edited?.id, keepsPayment });
    return till.checkOut(this.saveWithContact);
  }

  private async goodsReturn(event: Return, edited?: Edited): Promise<unknown> {
    const { books } = this.phone;
    const bill = await findBill(books, this.shop.idOf(event.trade));
    assert.ok(bill, 'The bill is not on this phone');
    const others = (await returnsOf(books, bill.id)).filter(({ id }) => id !== edited?.id);
    const offered = returnableLines(bill, others, books.state.getState().product);
    const items = event.lines.map(({ of, baseQty, reason }) => {
      const line = offered.find(
        ({ item }) => item.productId === (of.product && this.productId(of.product)),
      );
      return returnOfQty(line ?? assert.fail('The line cannot be returned'), baseQty, reason);
    });
    const content = returnContentOf(bill, offered, { items, mode: event.purse ?? 'credit' });
    return this.saveWithContact({ ...(await this.open(event, edited)), ...content });
  }

  private async entry(event: Entry, edited?: Edited): Promise<unknown> {
    return this.saveWithContact({
      ...(await this.open(event, edited)),
      kind: 'entry',
      source: 'manual',
      contactId: named(this.phone.books.state.getState().contact, event.contact).id,
      direction: event.amount > 0 ? 'gave' : 'got',
      amountPaisa: Math.abs(event.amount),
      mode: event.purse ?? 'none',
    });
  }

  private async moneyMove(event: MoneyMove, edited?: Edited): Promise<void> {
    const forms = {
      expense: { kind: 'expense', category: 'Tea' },
      adjustment: { kind: 'cashAdjustment', source: 'manual', note: 'Owner' },
      transfer: { kind: 'transfer', feePaisa: event.fee },
    } as const;
    return saveDocument(this.phone, {
      ...(await this.open(event, edited)),
      ...forms[event.kind],
      mode: event.purse,
      amountPaisa: event.amount,
    });
  }

  private productForm({ product, found, cost }: ShelfCheck, edited?: Edited): Promise<void> {
    const typed = edited ? { wasCostWrong: true } : { qty: found };
    return changeProduct(
      this.phone,
      this.productId(product),
      {},
      { ...typed, unitCostPaisa: cost },
    );
  }

  private async open(
    { day: date }: ShopEvent,
    edited?: Edited,
  ): Promise<{ id: string; date: string; opened?: OpenedDocument }> {
    if (!edited) return { id: this.phone.clock.newId(), date };
    return { id: edited.id, date, opened: await this.phone.books.read.get('document', edited.id) };
  }

  private productId(name: string): string {
    return named(this.phone.books.state.getState().product, name).id;
  }
}
