import { dayOf } from '@jorakhata/domain/calendar';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import {
  coverNeeds,
  type NeededStock,
  type OrderCart,
  orderCartLines,
  quantitiesOf,
  withQuantities,
} from '@jorakhata/domain/trade/cart';
import type { Catalog } from '@jorakhata/domain/trade/catalog';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import { quotesIn, withQuotes } from '@jorakhata/domain/trade/order-pricing';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { storefrontOf } from '@jorakhata/domain/trade/storefront';
import { StackActions } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useInventory } from '@/hooks/trade/useInventory';
import { useOrderCart } from '@/hooks/trade/useOrderCart';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpened } from '@/hooks/useOpened';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { orderCartKey, sendOrder } from '@/services/trade/orders';
import { TotalLine } from '../forms/TotalLine';
import { Screen } from '../layout/Screen';
import { ScanSheet } from '../stock/barcode/ScanSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { CatalogList } from './CatalogList';
import { OrderSheet } from './OrderSheet';

interface CatalogPageProps {
  contactId: string;
  name: string;
  catalog: Catalog;
  recent: readonly Bill[];
  startingCart: OrderCart;
  /** Products from the Reorder screen. They are put in the cart, and the order sheet opens. */
  wanted?: readonly NeededStock[];
  /** The open order that is being changed. */
  order?: Proposal;
}

export function CatalogPage(props: CatalogPageProps): ReactNode {
  const { contactId, name, catalog, recent, startingCart, wanted = [], order } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const opened = useOpened(useStored('document', order?.id));
  const shop = useShop();
  const { product, mapping } = useInventory();
  const storefront = useMemo(() => {
    const items = order ? withQuotes(catalog.items, quotesIn(order)) : catalog.items;
    return storefrontOf(items, ownGoodsOf({ product, mapping }, contactId), recent);
  }, [catalog.items, order, product, mapping, contactId, recent]);

  const [needs] = useState(() =>
    coverNeeds(wanted, storefront.targets, (key) => storefront.lastPrices.has(key)),
  );
  const [initialCart] = useState(() => withQuantities(startingCart, needs.quantities));
  const { cart, setQuantities, setNote } = useOrderCart(
    initialCart,
    order ? undefined : orderCartKey(contactId),
  );
  const leave = useLeaveGuard(order !== undefined && cart !== initialCart);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<'scan' | 'order' | undefined>(
    Object.values(needs.quantities).some(Boolean) ? 'order' : undefined,
  );
  const close = (): void => setSheet(undefined);

  const lines = orderCartLines(cart, storefront.listings);
  const gone = Object.keys(cart.quantities).filter((itemKey) => !storefront.listings.has(itemKey));
  const dropGone = (): void =>
    setQuantities(Object.fromEntries(gone.map((itemKey) => [itemKey, 0])));
  const names = needs.missing.flatMap((id) => product.get(id)?.name ?? []);
  const leftOut = (
    <>
      <MissingNotice names={names} />
      {gone.length > 0 && (
        <Notice
          text={t('trade.cart.gone', { count: gone.length })}
          action={{ label: t('trade.understood'), onPress: dropGone }}
        />
      )}
    </>
  );
  const [last] = recent;
  const { fetchedAt } = catalog;
  const when =
    dayOf(fetchedAt) === today ? format.time(fetchedAt) : format.moment(fetchedAt, today);

  async function send(note: string | undefined): Promise<void> {
    const proposalId = await sendOrder(shop, {
      contactId,
      lines,
      note,
      orderId: order?.id,
      opened,
    });
    leave(order ? undefined : StackActions.replace('Proposal', { proposalId }));
  }

  function repeat(bill: Bill): void {
    setQuantities(
      quantitiesOf(bill.items.map(({ partnerItem, qty }) => ({ itemKey: partnerItem, qty }))),
    );
    setSheet('order');
  }

  return (
    <Screen
      title={name}
      subtitle={t('trade.catalog.asOf', { when })}
      actions={
        last &&
        !order && (
          <IconButton
            look="header"
            icon="repeat"
            label={t('trade.catalog.repeat')}
            onPress={() => repeat(last)}
          />
        )
      }
      header={
        <SearchField
          label={t('trade.catalog.search', { count: catalog.items.length })}
          value={query}
          onChangeText={setQuery}
          trailing={
            <IconButton
              icon="barcode-outline"
              label={t('stock.scanner.title')}
              onPress={() => setSheet('scan')}
            />
          }
        />
      }
      footer={
        lines.length > 0 && (
          <>
            <TotalLine
              label={t('ledger.items', { count: lines.length })}
              value={format.money(sumOf(lines, (line) => line.totalPaisa))}
            />
            <Button label={t('trade.cart.review')} onPress={() => setSheet('order')} />
          </>
        )
      }
    >
      <CatalogList storefront={storefront} query={query} cart={cart} setQuantities={setQuantities}>
        {leftOut}
      </CatalogList>
      {sheet === 'scan' && <ScanSheet onCode={setQuery} onClose={close} />}
      {sheet === 'order' && (
        <OrderSheet
          {...{ contactId, lines, storefront, cart, setNote }}
          onSend={send}
          onClose={close}
        >
          {leftOut}
        </OrderSheet>
      )}
    </Screen>
  );
}

const NAMES_SHOWN = 3;

/** The products of a reorder list that the supplier does not offer. */
function MissingNotice({ names }: { names: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  if (names.length === 0) return null;

  const shown = isExpanded ? names : names.slice(0, NAMES_SHOWN);
  const count = names.length - shown.length;
  const more = { label: t('trade.cart.moreMissing', { count }), onPress: () => setExpanded(true) };
  return (
    <Notice
      text={[t('trade.cart.missing'), ...shown].join('\n• ')}
      action={count > 0 ? more : undefined}
    />
  );
}
