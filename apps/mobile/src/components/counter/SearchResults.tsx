import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import type { Product } from '@jorakhata/domain/stock/product';
import { matchKey } from '@jorakhata/domain/text/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ask } from '@/hooks/counter/asked';
import { useOffers } from '@/hooks/counter/useOffers';
import type { Picking } from '@/hooks/counter/usePicking';
import { useFormat } from '@/hooks/useFormat';
import { CardList } from '../layout/CardList';
import { IconTile } from '../ui/Icon';
import type { Choice } from '../ui/Menu';
import { Row } from '../ui/Row';
import { OfferRow } from './OfferRow';

interface SearchResultsProps {
  kind: 'sale' | 'purchase';
  picking: Picking;
  ask: Ask;
}

/** All that the typed text could mean: an amount, a product in the list, or a new one. */
export function SearchResults({ kind, picking, ask }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { query } = picking;
  const products = useOffers(query);
  const amountPaisa = amountIn(query);

  const first: Choice[] = [];
  const last: Choice[] = [];
  if (amountPaisa !== undefined) {
    first.push({
      icon: 'cash-outline',
      label: t('counter.addAmount', { amount: format.money(amountPaisa) }),
      hint: t('counter.addAmountHint'),
      onPress: () => picking.addAmount(amountPaisa),
    });
  }
  if (looksLikeCode(query)) {
    last.push({
      icon: 'barcode-outline',
      label: t('counter.useCode', { code: query }),
      onPress: () => picking.submit(query),
    });
  }
  const isListed = products.some(({ name }) => matchKey(name) === matchKey(query));
  if (amountPaisa === undefined && !isListed && /\p{L}/u.test(query)) {
    last.push({
      icon: 'add',
      label: t('counter.newProduct', { name: query }),
      onPress: () => ask({ about: 'newProduct', name: query }),
    });
  }

  return (
    <CardList<Choice | Product>
      sections={[{ items: first }, { items: products }, { items: last }]}
      keyOf={(item) => ('id' in item ? item.id : item.icon)}
      renderItem={(item) =>
        'id' in item ? (
          <OfferRow kind={kind} product={item} showsPacks onPick={picking.pick} />
        ) : (
          <Row
            leading={<IconTile name={item.icon} />}
            title={item.label}
            subtitle={item.hint}
            onPress={item.onPress}
          />
        )
      }
    />
  );
}
