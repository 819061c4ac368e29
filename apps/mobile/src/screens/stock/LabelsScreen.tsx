import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { PrintBar } from '@/components/stock/barcode/PrintBar';
import { Card } from '@/components/ui/Card';
import { FilterChips } from '@/components/ui/FilterChips';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { Toggle } from '@/components/ui/Toggle';
import { LABEL_FILTERS, type LabelFilter, useLabelChoice } from '@/hooks/stock/useLabelChoice';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { labelCodeOf, labelPriceOf } from '@/services/stock/barcode/labels';
import { sizeKey } from '@/services/stock/barcode/product-codes';

export function LabelsScreen({
  route,
}: StaticScreenProps<{ productId?: string } | undefined>): ReactNode {
  const productId = route.params?.productId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LabelFilter>('all');
  const areProductsLoaded = useBooks((state) => state.areProductsLoaded);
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
        sections={areProductsLoaded ? [{ items: listed }] : undefined}
        keyOf={sizeKey}
        renderItem={(item) => (
          <Toggle
            role="checkbox"
            label={item.product.name}
            hint={dotted(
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
