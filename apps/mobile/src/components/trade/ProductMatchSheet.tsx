import type { Product } from '@jorakhata/domain/stock/product';
import { factorFormSchema } from '@jorakhata/domain/trade/forms';
import type { MatchTarget } from '@jorakhata/domain/trade/mapping';
import { factorFor, type PartnerGoods, similarProducts } from '@jorakhata/domain/trade/recognition';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { UnitSuffix } from '../forms/UnitSuffix';
import { ProductPickerSheet } from '../stock/ProductPickerSheet';
import { ProductTile } from '../stock/ProductTile';
import { Button } from '../ui/Button';
import { Card, Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Toggle } from '../ui/Toggle';
import { unitText } from './wording';

interface ProductMatchSheetProps {
  goods: PartnerGoods;
  current: MatchTarget | undefined;
  onMatch: (target: MatchTarget) => unknown;
  onClose: () => void;
}

/** Asks which of the user's products a partner's goods are, and how much one of their units holds. */
export function ProductMatchSheet({
  goods,
  current,
  onMatch,
  onClose,
}: ProductMatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  const [product, setProduct] = useState<Product | undefined>(
    products.get(current?.productId ?? ''),
  );
  const [alike] = useState(() => similarProducts(goods, products));
  const [isSearching, setSearching] = useState(!product && alike.length === 0);
  const { control, handleSubmit, reset, formState } = useSchemaForm(factorFormSchema, {
    factor: current ? format.quantity(current.factor) : '',
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const offered =
    !product || alike.some(({ id }) => id === product.id) ? alike : [product, ...alike];

  function pick(picked: Product): void {
    const factor = factorFor(picked, goods);
    if (picked.id !== product?.id) reset({ factor: factor ? format.quantity(factor) : '' });
    setProduct(picked);
    setSearching(false);
  }

  const save = handleSubmit(async ({ factor }) => {
    if (product) await onMatch({ productId: product.id, factor });
    onClose();
  });

  if (isSearching) {
    const back = offered.length > 0 ? () => setSearching(false) : onClose;
    return (
      <ProductPickerSheet
        title={t('trade.match.whichIs', { name: goods.name })}
        onPick={pick}
        onClose={back}
      />
    );
  }
  return (
    <Sheet
      title={t('trade.match.title')}
      onClose={close}
      footer={<Button label={t('kit.save')} disabled={!product} onPress={save} />}
    >
      <Card>
        <Row
          leading={<ProductTile product={goods} />}
          title={goods.name}
          subtitle={t('trade.match.theirs', { unit: unitText(t, format, goods) })}
        />
      </Card>
      <Card>
        {offered.map((each) => (
          <Toggle
            key={each.id}
            role="checkbox"
            label={each.name}
            hint={t('trade.match.yours', { unit: format.unit(each.unit) })}
            value={each.id === product?.id}
            onChange={() => pick(each)}
          />
        ))}
        <Button
          look="plain"
          icon="search-outline"
          label={t('trade.match.find')}
          onPress={() => setSearching(true)}
        />
      </Card>
      {product && (
        <Panel>
          <FormField
            control={control}
            name="factor"
            kind="quantity"
            label={t('trade.match.factor', { unit: format.unit(goods.unit) })}
            hint={t('trade.match.remembered')}
            trailing={<UnitSuffix unit={product.unit} />}
          />
        </Panel>
      )}
    </Sheet>
  );
}
