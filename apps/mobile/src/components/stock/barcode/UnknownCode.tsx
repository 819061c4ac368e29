import { hasBadCheckDigit } from '@jorakhata/domain/stock/barcode/code';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { assignCode, bringBack } from '@/services/stock/barcode/assign-code';
import {
  archivedWithCode,
  type ProductMatch,
  sizesOf,
} from '@/services/stock/barcode/product-codes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ProductPickerSheet } from '../ProductPickerSheet';
import { QuickProductSheet } from '../QuickProductSheet';
import { MatchList } from './MatchList';

interface UnknownCodeProps {
  code: string;
  onPick: (match: ProductMatch) => void;
  onClose: () => void;
}

/** Finds a product for a code without leaving the screen, so that a cart or a count stays as it is. */
export function UnknownCode({ code, onPick, onClose }: UnknownCodeProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [attempt] = useAttempt();
  const [way, setWay] = useState<'create' | 'assign'>();
  const [packed, setPacked] = useState<Product>();
  const products = useBooks((state) => state.product);
  const archived = archivedWithCode(products, code);

  const back = (): void => setWay(undefined);
  const assign = (target: ProductMatch): void =>
    attempt(async () => onPick(await assignCode(shop, target, code)));

  if (packed) {
    return (
      <Sheet title={t('stock.scanner.whichSize')} onClose={() => setPacked(undefined)}>
        <MatchList matches={sizesOf(packed)} onPick={assign} />
      </Sheet>
    );
  }
  if (way === 'create') {
    return (
      <QuickProductSheet barcode={code} onSaved={(product) => onPick({ product })} onClose={back} />
    );
  }
  if (way === 'assign') {
    return (
      <ProductPickerSheet
        title={t('stock.scanner.addToProduct')}
        onPick={(product) => (product.packs.length > 0 ? setPacked(product) : assign({ product }))}
        onClose={back}
      />
    );
  }
  return (
    <Sheet title={t('stock.scanner.unknown')} onClose={onClose}>
      <Text ink="quiet">{t('stock.scanner.unknownCode', { code })}</Text>
      {hasBadCheckDigit(code) && <Notice text={t('stock.scanner.badCheckDigit')} />}
      {archived.length > 0 && (
        <Section title={t('stock.scanner.bringBack')}>
          <MatchList
            matches={archived}
            onPick={(match) => attempt(async () => onPick(await bringBack(shop, match)))}
          />
        </Section>
      )}
      <Button icon="add" label={t('stock.form.new')} onPress={() => setWay('create')} />
      {products.size > 0 && (
        <Button
          look="outline"
          icon="link-outline"
          label={t('stock.scanner.addToProduct')}
          onPress={() => setWay('assign')}
        />
      )}
    </Sheet>
  );
}
