import type { Day } from '@jorakhata/domain/calendar';
import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { IDLE_DAYS, isIdle } from '@jorakhata/domain/stock/attention';
import { NO_STOCK, stockValueOf } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ExpiringList } from '@/components/stock/ExpiringList';
import { ProductRow } from '@/components/stock/ProductRow';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { useExpiringGoods, useHasExpiryDates } from '@/hooks/stock/useExpiry';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { searchProducts } from '@/services/stock/product-search';

const CONCERNS = ['low', 'expiring', 'idle'] as const;
type Concern = (typeof CONCERNS)[number];

type IdleGoods = ProductWithStock & { valuePaisa?: Paisa };

export function NeedsALookScreen({
  route,
}: StaticScreenProps<{ show?: Concern } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const hasDates = useHasExpiryDates();
  const expiring = useExpiringGoods();
  const { low, idle } = useLowAndIdle(today);
  const counts = { low: low.length, expiring: expiring?.length ?? 0, idle: idle.length };

  // The first list with anything in it is chosen once, so that emptying it does not switch lists.
  const [show, setShow] = useState(CONCERNS.find((concern) => concern === route.params?.show));
  if (!show && expiring) setShow(CONCERNS.find((concern) => counts[concern] > 0) ?? 'low');

  const open = ({ id }: Product): void => navigation.navigate('Product', { productId: id });
  const chips = (
    <FilterChips
      options={CONCERNS.filter((value) => value !== 'expiring' || hasDates || value === show).map(
        (value) => ({
          value,
          label: `${t(`stock.attention.filter.${value}`)} ${format.count(counts[value])}`,
        }),
      )}
      value={show}
      onChange={setShow}
    />
  );
  const tiedUp = format.money(sumOf(idle, ({ valuePaisa = 0 }) => valuePaisa));

  return (
    <Screen
      title={t('stock.attention.title')}
      subtitle={t('kit.tabs.products')}
      footer={
        show === 'low' &&
        low.length > 0 && (
          <Button label={t('stock.reorder.title')} onPress={() => navigation.navigate('Reorder')} />
        )
      }
    >
      {!expiring && <Spinner />}
      {expiring && show === 'low' && (
        <CardList
          sections={[{ items: low }]}
          keyOf={({ product }) => product.id}
          renderItem={({ product }) => <ProductRow product={product} onPress={open} />}
          header={chips}
          empty={<Placeholder icon="checkmark-done-outline" title={t('stock.reorder.empty')} />}
        />
      )}
      {expiring && show === 'expiring' && (
        <ExpiringList goods={expiring} today={today} header={chips} />
      )}
      {expiring && show === 'idle' && (
        <CardList
          sections={[
            {
              title: t('stock.attention.tiedUp', { days: IDLE_DAYS, amount: tiedUp }),
              items: idle,
            },
          ]}
          keyOf={({ product }) => product.id}
          renderItem={({ product, level: { stockQty, idleSince = today }, valuePaisa }) => (
            <Row
              title={product.name}
              subtitle={t('stock.attention.idleSince', { day: format.day(idleSince, today) })}
              value={format.quantity(stockQty, product.unit)}
              caption={valuePaisa === undefined ? undefined : format.money(valuePaisa)}
              onPress={() => open(product)}
            />
          )}
          header={chips}
          empty={
            <Placeholder
              icon="checkmark-done-outline"
              title={t('stock.attention.noneIdle', { days: IDLE_DAYS })}
            />
          }
        />
      )}
    </Screen>
  );
}

/** Low goods by name, and idle ones by the money that they tie up. */
function useLowAndIdle(today: Day): { low: ProductWithStock[]; idle: IdleGoods[] } {
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  return useMemo(() => {
    const all = searchProducts(products, '').map((product) => ({
      product,
      level: stock.get(product.id) ?? NO_STOCK,
    }));
    return {
      low: all.filter(({ product, level }) => needsRestocking(product, level, today)),
      idle: all
        .filter(({ level }) => isIdle(level, today))
        .map((each) => ({ ...each, valuePaisa: stockValueOf(each.level) }))
        .sort((a, b) => (b.valuePaisa ?? 0) - (a.valuePaisa ?? 0)),
    };
  }, [products, stock, today]);
}
