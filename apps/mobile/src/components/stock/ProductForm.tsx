import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductForm } from '@/hooks/stock/useProductForm';
import { SaveButtons } from '../forms/SaveButtons';
import { Body } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { FurtherFields } from './FurtherFields';
import { MainFields } from './MainFields';

export function ProductForm({ product }: { product: Partial<Product> }): ReactNode {
  const { t } = useTranslation();
  const { control, ...saving } = useProductForm(product);
  const isNew = product.id === undefined;
  const [isUnfolded, setUnfolded] = useState(!isNew);

  return (
    <Screen
      title={t(isNew ? 'stock.form.new' : 'stock.form.edit')}
      footer={<SaveButtons isNew={isNew} {...saving} />}
    >
      <Body>
        <MainFields control={control} productId={product.id} />
        {isUnfolded ? (
          <FurtherFields control={control} productId={product.id} />
        ) : (
          <Card>
            <Row
              title={t('stock.form.more')}
              subtitle={t('stock.form.moreHint')}
              trailing={<Icon name="chevron-down" ink="primary" />}
              onPress={() => setUnfolded(true)}
            />
          </Card>
        )}
      </Body>
    </Screen>
  );
}
