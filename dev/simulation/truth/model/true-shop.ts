import {
  type MoneyMove,
  otherPurse,
  type Purse,
  type Return,
  type ReturnLine,
  type ShopEvent,
  type Trade,
  type TradeLine,
  productsIn,
  UNIT,
} from './events';
import { TruePeriod } from './figures';
import { baseQtyOf, netOf, returnsOf, together, totalOf } from './prices';
import { Shelf } from './shelf';

/** Works out a shop's true figures by living through its story once, in order. */
export class TrueShop {
  readonly days = new Map<string, TruePeriod>();
  private today = new TruePeriod();
  private readonly shelves = new Map<string, Shelf>();
  private readonly soldAtCost = new Map<TradeLine, number>();

  /** A rehearsal finds each product's first cost, which the moves before it take too. */
  static after(story: readonly ShopEvent[]): TrueShop {
    return new TrueShop(story, new TrueShop(story));
  }

  private constructor(
    private readonly story: readonly ShopEvent[],
    private readonly rehearsal?: TrueShop,
  ) {
    for (const event of story) {
      this.today = this.days.get(event.day) ?? new TruePeriod();
      this.days.set(event.day, this.today);
      const products = productsIn(event);
      this.today.moves += products.length;
      this.addStock(products, -1);
      this.apply(event);
      this.addStock(products, 1);
    }
  }

  get allTime(): TruePeriod {
    return TruePeriod.spanning(this.days.values());
  }

  private apply(event: ShopEvent): void {
    switch (event.kind) {
      case 'sale':
      case 'purchase':
        return this.trade(event);
      case 'return':
        return this.refund(event);
      case 'entry':
        this.today.add(`due from ${event.contact}`, event.amount);
        if (event.purse) this.today.add(event.purse, -event.amount);
        else this.today.fromOutside += event.amount;
        return;
      case 'expense':
        return this.spend(event.purse, event.amount);
      case 'transfer':
        return this.transfer(event);
      case 'adjustment':
        return this.adjust(event.purse, event.amount);
      case 'moneyCount':
        return this.adjust(event.purse, event.found - this.allTime.of(event.purse));
      case 'writeOff':
        return this.gain(-this.shelf(event.product).take(event.baseQty));
      case 'stockTake':
        return event.lines.forEach(({ product, found }) => this.count(product, found));
      case 'shelfCheck':
        if (event.found !== undefined) this.count(event.product, event.found);
        if (event.cost !== undefined)
          this.today.fromOutside += this.shelf(event.product).setCost(event.cost / UNIT);
    }
  }

  private trade(trade: Trade): void {
    const { kind, contact, payment, lines } = trade;
    const sign = kind === 'sale' ? 1 : -1;
    const cash = payment.cash - payment.change;
    this.today.add(`${kind}s`, totalOf(trade));
    this.today.add('cash', sign * cash);
    this.today.add('mobile', sign * payment.mobile);
    if (contact)
      this.today.add(`due from ${contact}`, sign * (totalOf(trade) - cash - payment.mobile));
    for (const line of lines) this[kind](line, netOf(trade, line));
  }

  private sale(line: TradeLine, net: number): void {
    const shelf = this.shelf(line.product);
    const short = this.shortOf(line);
    this.soldAtCost.set(line, shelf.average);
    this.earn(shelf, net, baseQtyOf(line) * shelf.average);
    shelf.sell(baseQtyOf(line) - short.baseQty);
    this.today.fromOutside += short.baseQty * shelf.average;
  }

  private purchase(line: TradeLine, net: number): void {
    const short = this.shortOf(line);
    this.today.fromOutside -= line.product ? short.refund : net;
    this.gain(this.shelf(line.product).buy(baseQtyOf(line) - short.baseQty, net - short.refund));
  }

  /** Goods that were billed but never moved. Until reported, they count as coming from outside. */
  private shortOf(line: TradeLine): ReturnType<typeof together> {
    return together(returnsOf(this.story, line).filter(({ reason }) => reason === 'short'));
  }

  private refund({ trade: { kind, contact }, lines, purse }: Return): void {
    const { refund } = together(lines);
    this.today.add(`${kind}s`, -refund);
    this.today.add(purse ?? `due from ${contact}`, kind === 'sale' ? -refund : refund);
    for (const line of lines) this[`${kind}Return`](line);
  }

  private saleReturn({ of, baseQty, reason, refund }: ReturnLine): void {
    const shelf = this.shelf(of.product);
    const cost = this.soldAtCost.get(of) ?? 0;
    this.earn(shelf, -refund, -baseQty * cost);
    if (reason === 'short') this.today.fromOutside -= baseQty * cost;
    else this.gain(reason === 'damaged' ? -baseQty * cost : shelf.put(baseQty, cost));
  }

  private purchaseReturn({ of, baseQty, reason, refund }: ReturnLine): void {
    if (reason === 'short' || !of.product) this.today.fromOutside += refund;
    else this.gain(refund - this.shelf(of.product).take(baseQty));
  }

  private transfer({ purse, amount, fee = 0 }: MoneyMove): void {
    this.today.add(purse, -amount);
    this.today.add(otherPurse(purse), amount);
    this.spend(purse, fee);
  }

  private spend(purse: Purse, amount: number): void {
    this.today.add(purse, -amount);
    this.today.add('expenses', amount);
    this.today.add('profit', -amount);
  }

  private adjust(purse: Purse, amount: number): void {
    this.today.add(purse, amount);
    this.today.fromOutside += amount;
  }

  private count(product: string, found: number): void {
    const { difference, isOpening } = this.shelf(product).count(found);
    if (isOpening) this.today.fromOutside += difference;
    else this.gain(difference);
  }

  private earn({ foreseenCost }: Shelf, takings: number, cost: number): void {
    if (foreseenCost !== undefined) return this.today.add('profit', takings - cost);
    this.today.add('sold without a cost', takings);
    this.today.fromOutside += takings;
  }

  private gain(amount: number): void {
    this.today.add(amount > 0 ? 'gains' : 'losses', Math.abs(amount));
  }

  private addStock(products: readonly string[], sign: 1 | -1): void {
    for (const product of new Set(products)) {
      this.today.add(`stock of ${product}`, sign * this.shelf(product).qty);
      this.today.add(`value of ${product}`, sign * this.shelf(product).value);
    }
  }

  /** Goods that the shop keeps no stock of get a shelf that is thrown away. */
  private shelf(product: string | undefined): Shelf {
    if (product === undefined) return new Shelf();
    const shelf = this.shelves.get(product) ?? new Shelf(this.rehearsal?.shelf(product).firstCost);
    this.shelves.set(product, shelf);
    return shelf;
  }
}
