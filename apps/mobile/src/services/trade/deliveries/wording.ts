import type { BillItem } from '@jorakhata/domain/documents/bill';
import type { Order } from '@jorakhata/domain/documents/order';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

type Goods = readonly Pick<BillItem, 'name' | 'qty' | 'unit'>[];

const MOST_NAMED = 2;

/** "4 sacks Miniket rice, 2 cartons Soybean oil, 3 more" */
export function goodsText(t: TFunction, format: Format, goods: Goods): string {
  const named = goods
    .slice(0, MOST_NAMED)
    .map(({ name, qty, unit }) => `${format.quantity(qty, unit)} ${name}`);
  const count = goods.length - MOST_NAMED;
  return [...named, ...(count > 0 ? [t('trade.orders.more', { count })] : [])].join(', ');
}

/** An order is known by its date, which stays the same where "Today" would not. */
export function orderDayText(format: Format, { date }: Order): string {
  return format.date(date, 'd MMM');
}

/** Names and quantities only, since it goes to a supplier. */
export function orderMessage(t: TFunction, format: Format, shop: string, goods: Goods): string {
  const lines = goods.map(
    ({ name, qty, unit }, index) =>
      `${format.digits(index + 1)}. ${name} — ${format.quantity(qty, unit)}`,
  );
  return [t('stock.reorder.heading', { shop }), ...lines].join('\n');
}
