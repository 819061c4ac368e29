import { packsAtPrice } from '@jorakhata/domain/stock/packs';
import { MAX_PACKS, type Pack } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useTypedPrices } from '@/hooks/stock/useTypedPrices';
import { useBooks } from '@/hooks/useBooks';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { PackRow } from './PackRow';
import { PackSheet } from './PackSheet';

export function PacksField({
  control,
  productId,
}: {
  control: ProductControl;
  productId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange, onBlur },
    fieldState: { isTouched },
  } = useController({ control, name: 'packs' });
  const single = useTypedPrices(control);
  const salePricePaisa = useBooks(
    (state) => state.product.get(productId ?? '')?.salePricePaisa ?? 0,
  );
  const packs = isTouched
    ? value
    : packsAtPrice({ packs: value, salePricePaisa }, single.pricePaisa);
  /** The place of the pack that is open. The one past the end is a new pack. */
  const [place, setPlace] = useState<number>();

  function replace(index: number, pack: Pack | undefined): void {
    onChange([...packs.slice(0, index), ...(pack ? [pack] : []), ...packs.slice(index + 1)]);
    onBlur();
    setPlace(undefined);
  }

  return (
    <>
      <Card>
        {packs.map((pack, index) => (
          <PackRow key={pack.name} pack={pack} unit={single.unit} onPress={() => setPlace(index)} />
        ))}
        {packs.length < MAX_PACKS && (
          <Row
            leading={<IconTile name="add" />}
            title={t('stock.pack.add')}
            subtitle={packs.length === 0 ? t('stock.pack.hint') : undefined}
            onPress={() => setPlace(packs.length)}
          />
        )}
      </Card>
      {place !== undefined && (
        <PackSheet
          productId={productId}
          pack={packs[place]}
          single={single}
          takenNames={[
            single.unit,
            ...packs.filter((_, index) => index !== place).map(({ name }) => name),
          ]}
          onDone={(pack) => replace(place, pack)}
          onClose={() => setPlace(undefined)}
        />
      )}
    </>
  );
}
