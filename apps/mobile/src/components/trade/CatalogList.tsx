import type { Day } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { goodQtyOf } from '@jorakhata/domain/stock/batches';
import { NO_STOCK } from '@jorakhata/domain/stock/level';
import { needsRestocking, stockStatusOf } from '@jorakhata/domain/stock/status';
import type { CatalogItem, CatalogOffer } from '@jorakhata/domain/trade/catalog';
import { offersFormSchema } from '@jorakhata/domain/trade/forms';
import type { Inventory } from '@jorakhata/domain/trade/inspection';
import { ownProductId, type Storefront } from '@jorakhata/domain/trade/storefront';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { levelOf } from '@/database/selectors';
import { useInventory } from '@/hooks/trade/useInventory';
import type { OrderCartControl } from '@/hooks/trade/useOrderCart';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { categoryChipOf, type CategoryFilter, inCategory } from '@/services/stock/category-filter';
import { UnitSuffix } from '../forms/UnitSuffix';
import { CardList } from '../layout/CardList';
import { ProductTile } from '../stock/ProductTile';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FilterChips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Icon } from '../ui/Icon';
import { Placeholder } from '../ui/Placeholder';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PriceChange } from './PriceChange';
import { offerText } from './wording';

type Filter = 'all' | 'low' | 'bought' | CategoryFilter;

interface CatalogListProps extends Pick<OrderCartControl, 'cart' | 'setQuantities'> {
  storefront: Storefront;
  query: string;
  /** Notices above the list. */
  children: ReactNode;
}

export function CatalogList({
  storefront,
  query,
  children,
  cart,
  setQuantities,
}: CatalogListProps): ReactNode {
  const cartProps = { cart, setQuantities };
  const { t } = useTranslation();
  const inventory = useInventory();
  const today = useToday();
  const [chosen, setChosen] = useState<Filter>('all');
  const [opened, setOpened] = useState<CatalogItem>();
  // A search looks through the whole catalogue, whichever chip was chosen.
  const filter = query === '' ? chosen : 'all';
  const sections = useMemo(
    () => [
      {
        items: storefront
          .search(query)
          .filter(filterPredicate(filter, storefront, inventory, today)),
      },
    ],
    [storefront, query, filter, inventory, today],
  );
  const options: { value: Filter; label: string }[] = [
    { value: 'all', label: t('kit.all') },
    { value: 'low', label: t('trade.catalog.low') },
    { value: 'bought', label: t('trade.catalog.bought') },
    ...storefront.categories.map(categoryChipOf),
  ];

  return (
    <>
      <CardList
        sections={sections}
        keyOf={(item) => item.productId}
        header={
          <>
            {query === '' && <FilterChips options={options} value={filter} onChange={setChosen} />}
            {children}
          </>
        }
        empty={<Placeholder icon="search-outline" title={t('trade.catalog.noMatch')} />}
        renderItem={(item) => (
          <CatalogRow item={item} storefront={storefront} onOpen={setOpened} {...cartProps} />
        )}
      />
      {opened && <OffersSheet item={opened} onClose={() => setOpened(undefined)} {...cartProps} />}
    </>
  );
}

function filterPredicate(
  filter: Filter,
  storefront: Storefront,
  inventory: Inventory,
  today: Day,
): (item: CatalogItem) => boolean {
  const { categories, lastPrices } = storefront;
  if (filter === 'all') return () => true;
  if (filter === 'bought')
    return ({ offers }) => offers.some(({ itemKey }) => lastPrices.has(itemKey));
  if (filter !== 'low') return inCategory(categories, filter);
  return (item) => {
    const product = inventory.product.get(ownProductId(storefront, item) ?? '');
    return (
      product !== undefined &&
      needsRestocking(product, inventory.stock.get(product.id) ?? NO_STOCK, today)
    );
  };
}

interface CatalogRowProps extends Pick<OrderCartControl, 'cart' | 'setQuantities'> {
  item: CatalogItem;
  storefront: Storefront;
  onOpen: (item: CatalogItem) => void;
}

/** One row per unit in the cart. With none there, shows the unit bought before, or the largest. */
function CatalogRow({ item, storefront, cart, setQuantities, onOpen }: CatalogRowProps): ReactNode {
  const largestFirst = [...item.offers].sort((a, b) => b.factor - a.factor);
  const picked = largestFirst.filter(({ itemKey }) => cart.quantities[itemKey]);
  const bought = largestFirst.filter(({ itemKey }) => storefront.lastPrices.has(itemKey));
  const shown = picked.length > 0 ? picked : [...bought, ...largestFirst].slice(0, 1);

  return shown.map((offer, index) => (
    <OfferRow
      key={index}
      {...{ item, offer, onOpen, setQuantities }}
      qty={cart.quantities[offer.itemKey] ?? 0}
      lastPaisa={storefront.lastPrices.get(offer.itemKey)}
      isOnlyUnit={shown.length === 1}
      showsStock={index === 0}
      ownId={ownProductId(storefront, item)}
    />
  ));
}

interface OfferRowProps extends Pick<CatalogRowProps, 'item' | 'onOpen' | 'setQuantities'> {
  offer: CatalogOffer;
  qty: Quantity;
  lastPaisa: Paisa | undefined;
  isOnlyUnit: boolean;
  showsStock: boolean;
  /** The buyer's own product for the item. */
  ownId: string | undefined;
}

/** It does not take the cart, so that a step redraws only its own row. */
function OfferRow(props: OfferRowProps): ReactNode {
  const { item, offer, qty, lastPaisa, isOnlyUnit, showsStock, ownId, onOpen, setQuantities } =
    props;
  const { t } = useTranslation();
  const format = useFormat();
  const hasTile = !useIsNarrow();
  return (
    <View className="flex-row items-center gap-1 px-3">
      <Tappable
        role="button"
        onPress={() => onOpen(item)}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
      >
        {hasTile && <ProductTile product={item} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1">
            <Text bold numberOfLines={2} className="shrink">
              {item.name}
            </Text>
            {item.offers.length > 1 && <Icon name="chevron-down" size={14} />}
          </View>
          <Text size="small" ink="quiet">
            {offerText(t, format, offer)}
          </Text>
          <PriceChange pricePaisa={offer.pricePaisa} lastPaisa={lastPaisa} />
          {showsStock && <OwnStock productId={ownId} />}
        </View>
      </Tappable>
      <Stepper
        name={isOnlyUnit ? item.name : `${item.name} (${format.unit(offer.unit)})`}
        qty={qty}
        onChange={(stepped) => setQuantities({ [offer.itemKey]: stepped })}
      />
    </View>
  );
}

const STOCK_INKS = {
  uncounted: 'quiet',
  enough: 'quiet',
  low: 'waiting',
  expired: 'away',
  out: 'away',
  negative: 'away',
} as const;

function OwnStock({ productId = '' }: { productId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const product = useBooks((state) => state.product.get(productId));
  const level = useBooks((state) => levelOf(state, productId));
  const today = useToday();
  const status = stockStatusOf(product ?? {}, level, today);
  const goodQty = goodQtyOf(level, today);

  let text: string = t('trade.catalog.have', {
    qty: format.quantity(goodQty, product?.unit),
  });
  if (goodQty <= 0) text = t('trade.catalog.haveNone');
  if (status === 'uncounted') text = t(product ? 'trade.catalog.uncounted' : 'trade.catalog.new');
  return (
    <Text size="small" ink={STOCK_INKS[status]}>
      {text}
    </Text>
  );
}

interface OffersSheetProps extends Pick<OrderCartControl, 'cart' | 'setQuantities'> {
  item: CatalogItem;
  onClose: () => void;
}

/** Asks how many of a product to order, in each unit that it is sold in. */
function OffersSheet({ item, cart, setQuantities, onClose }: OffersSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseUnit } = item;
  const offers = [...item.offers].sort((a, b) => b.factor - a.factor);
  const { control, handleSubmit, formState } = useSchemaForm(offersFormSchema, {
    offers: offers.map(({ itemKey }) => {
      const qty = cart.quantities[itemKey];
      return { qty: qty ? format.quantity(qty) : '' };
    }),
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const save = handleSubmit((form) => {
    const typed = offers.map(
      ({ itemKey }, index) => [itemKey, form.offers[index]?.qty ?? 0] as const,
    );
    setQuantities(Object.fromEntries(typed));
    onClose();
  });

  return (
    <Sheet
      title={item.name}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={save} />}
    >
      <Panel>
        {offers.map((offer, index) => (
          <FormField
            key={offer.itemKey}
            control={control}
            name={`offers.${index}.qty`}
            kind="quantity"
            selectTextOnFocus
            placeholder={format.quantity(0)}
            label={offerText(t, format, { ...offer, baseUnit })}
            trailing={<UnitSuffix unit={offer.unit} />}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
