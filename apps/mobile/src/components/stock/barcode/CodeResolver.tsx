import { cleanCode } from '@jorakhata/domain/stock/barcode/code';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/providers/contexts';
import { type ProductMatch, productsWithCode } from '@/services/stock/barcode/product-codes';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { MatchList } from './MatchList';
import { UnknownCode } from './UnknownCode';

interface CodeResolverProps {
  /** As it was scanned or typed. */
  code: string;
  onPick: (product: Product, pack?: Pack) => void;
  /** Also called just before `onPick`. */
  onClose: () => void;
}

/** Asks which product a code means, when it is on several or on none. */
export function CodeResolver({ code: given, onPick, onClose }: CodeResolverProps): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  // Held as they were, so that giving an unknown code to a product does not change the question.
  const [products] = useState(() => books.state.getState().product);
  const code = cleanCode(given);
  const matches = productsWithCode(products, code);

  function pick({ product, pack }: ProductMatch): void {
    onClose();
    onPick(product, pack);
  }

  if (matches.length === 0) return <UnknownCode code={code} onPick={pick} onClose={onClose} />;
  return (
    <Sheet title={t('stock.scanner.whichProduct')} onClose={onClose}>
      <Text ink="quiet">{t('stock.scanner.sharedCode', { code })}</Text>
      <MatchList matches={matches} onPick={pick} />
    </Sheet>
  );
}
