import { catalogOf } from '@jorakhata/domain/trade/catalog';
import { type ReactNode, useMemo } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ProductTile } from '@/components/stock/ProductTile';
import { offerText } from '@/components/trade/wording';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ownName, profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { searchProducts } from '@/services/stock/product-search';

/** The user's catalogue as wholesale buyers see it. The server builds it with the same `catalogOf`. */
export function CatalogPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  const isPublished = useBooks((state) => profileOf(state)?.catalogPublished);
  const sections = useMemo(
    () => [{ items: catalogOf(searchProducts(products, ''), { priceList: 'wholesale' }) }],
    [products],
  );
  return (
    <Screen title={useBooks(ownName)} subtitle={t('trade.publish.preview')}>
      <CardList
        sections={sections}
        keyOf={(item) => item.productId}
        header={!isPublished && <Notice icon="eye-off-outline" text={t('trade.publish.off')} />}
        empty={<Placeholder icon="storefront-outline" title={t('trade.publish.nothing')} />}
        renderItem={(item) => (
          <Row leading={<ProductTile product={item} />} title={item.name} caption={item.category}>
            {item.offers.map((offer) => (
              <Text key={offer.itemKey} size="small" ink="quiet">
                {offerText(t, format, offer)}
              </Text>
            ))}
          </Row>
        )}
      />
    </Screen>
  );
}
