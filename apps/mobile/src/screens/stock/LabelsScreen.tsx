import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips, FilterChips } from '@/components/ui/Chips';
import { Labelled } from '@/components/ui/Field';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { Toggle } from '@/components/ui/Toggle';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { type ItemSelection, useSelection } from '@/hooks/useSelection';
import { useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { LABELS_PER_PAGE } from '@/services/stock/barcode/label-sheet';
import {
  labelCodeOf,
  labelPriceOf,
  lacksMakersCode,
  MAX_LABELS,
  prepareLabels,
} from '@/services/stock/barcode/labels';
import { type ProductMatch, sizeKey, sizesOf } from '@/services/stock/barcode/product-codes';
import { searchProducts } from '@/services/stock/product-search';

export function LabelsScreen({
  route,
}: StaticScreenProps<{ productId?: string } | undefined>): ReactNode {
  const productId = route.params?.productId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LabelFilter>('all');
  const choice = useLabelChoice(productId, useDeferredValue(query), filter);
  const { listed, isChosen, choose } = choice;

  return (
    <Screen
      title={t('stock.scanner.labels')}
      subtitle={t('stock.scanner.labelsAbout')}
      header={
        !productId && (
          <SearchField label={t('stock.searchProducts')} value={query} onChangeText={setQuery} />
        )
      }
      footer={<PrintBar goods={choice.chosen} />}
    >
      <CardList
        header={
          <>
            {!productId && (
              <FilterChips
                value={filter}
                onChange={setFilter}
                options={LABEL_FILTERS.map((value) => ({
                  value,
                  label: t(`stock.scanner.${value}`),
                }))}
              />
            )}
            {listed.length > 2 && (
              <Card>
                <Toggle
                  role="checkbox"
                  label={t('stock.scanner.chooseAll', { count: listed.length })}
                  value={listed.every(isChosen)}
                  onChange={(isOn) => choose(listed, isOn)}
                />
              </Card>
            )}
          </>
        }
        sections={[{ items: listed }]}
        keyOf={sizeKey}
        renderItem={(item) => (
          <Toggle
            role="checkbox"
            label={item.product.name}
            hint={joinWithDots(
              labelPriceOf(format, item),
              labelCodeOf(item) ?? t('stock.scanner.getsCode'),
            )}
            value={isChosen(item)}
            onChange={(isOn) => choose([item], isOn)}
          />
        )}
        empty={
          <Placeholder
            icon="pricetags-outline"
            title={t('stock.scanner.noProducts')}
            action={{
              label: t('stock.form.new'),
              onPress: () => navigation.navigate('ProductForm'),
            }}
          />
        }
      />
    </Screen>
  );
}

const LABEL_FILTERS = ['all', 'unmarked'] as const;
type LabelFilter = (typeof LABEL_FILTERS)[number];

interface LabelChoice extends ItemSelection<ProductMatch> {
  listed: ProductMatch[];
  /** All that is ticked, including what the current search or filter hides. */
  chosen: ProductMatch[];
}

/** The products and packs to label: those of one product if it is named, and otherwise any. */
function useLabelChoice(
  productId: string | undefined,
  query: string,
  filter: LabelFilter,
): LabelChoice {
  const products = useBooks((state) => state.product);
  const { isChosen, choose } = useSelection(sizeKey, productId ? [productId] : []);

  const all = useMemo(() => searchProducts(products, '').flatMap(sizesOf), [products]);
  const listed = useMemo(() => {
    if (productId) return all.filter(({ product }) => product.id === productId);
    const found = searchProducts(products, query).flatMap(sizesOf);
    return filter === 'all' ? found : found.filter(lacksMakersCode);
  }, [all, products, productId, query, filter]);

  return { listed, chosen: all.filter(isChosen), isChosen, choose };
}

const COPIES = [1, 4, 8, 20, LABELS_PER_PAGE];

function PrintBar({ goods }: { goods: readonly ProductMatch[] }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { sharer } = useDevice();
  const format = useFormat();
  const [copies, setCopies] = useState(1);
  const count = goods.length * copies;
  const isTooMany = count > MAX_LABELS;
  return (
    <>
      <Labelled
        label={t('stock.scanner.copies')}
        hint={t('stock.scanner.paperHint')}
        error={isTooMany ? t('stock.scanner.tooManyLabels', { count: MAX_LABELS }) : undefined}
      >
        <Chips
          label={t('stock.scanner.copies')}
          value={copies}
          onChange={setCopies}
          options={COPIES.map((value) => ({ value, label: format.digits(value) }))}
        />
      </Labelled>
      <Button
        icon="print-outline"
        label={count === 0 ? t('stock.scanner.chooseToPrint') : t('stock.scanner.print', { count })}
        disabled={count === 0 || isTooMany}
        onPress={async () => sharer.print(await prepareLabels(shop, goods, { copies, format }))}
      />
    </>
  );
}
