import { cleanCode, hasBadCheckDigit } from '@jorakhata/domain/stock/barcode/code';
import { type LabelReading, mayBeScaleLabel } from '@jorakhata/domain/stock/barcode/scale-label';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { assignCode, unarchiveProduct } from '@/services/stock/barcode/assign-code';
import {
  archivedWithCode,
  type ProductMatch,
  type ScannedGoods,
  scannedGoods,
  sizeKey,
  sizesOf,
} from '@/services/stock/barcode/product-codes';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ProductPickerSheet } from '../ProductPickerSheet';
import { ProductTile } from '../ProductTile';
import { QuickProductSheet } from '../QuickProductSheet';
import { ScaleLabelSheets } from './ScaleLabelSheets';

interface CodeResolverProps {
  /** As it was scanned or typed. */
  code: string;
  onPick: (product: Product, pack?: Pack, reading?: LabelReading) => void;
  /** A button for something else that an unknown code could be. */
  otherChoice?: ReactNode;
  /** Also called just before `onPick`. */
  onClose: () => void;
}

/** Asks which product a code means, when it is on several or on none. */
export function CodeResolver({
  code: given,
  onPick,
  otherChoice,
  onClose,
}: CodeResolverProps): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  // A snapshot, so that assigning an unknown code to a product does not switch the open sheet.
  const [products] = useState(() => books.state.getState().product);
  const code = cleanCode(given);
  const matches = scannedGoods(products, code);

  function pick({ product, pack, reading }: ScannedGoods): void {
    onClose();
    onPick(product, pack, reading);
  }

  if (matches.length === 0)
    return <UnknownCode code={code} onPick={pick} otherChoice={otherChoice} onClose={onClose} />;
  return (
    <Sheet title={t('stock.scanner.whichProduct')} onClose={onClose}>
      <Text ink="quiet">{t('stock.scanner.sharedCode', { code })}</Text>
      <MatchList matches={matches} onPick={pick} />
    </Sheet>
  );
}

interface UnknownCodeProps {
  code: string;
  onPick: (goods: ScannedGoods) => void;
  otherChoice: ReactNode;
  onClose: () => void;
}

/** Finds a product for a code without leaving the screen, so that a cart or a count stays as it is. */
function UnknownCode({ code, onPick, otherChoice, onClose }: UnknownCodeProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [attempt] = useAttempt();
  const [way, setWay] = useState<'create' | 'assign' | 'scale'>();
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
  if (way === 'scale') return <ScaleLabelSheets code={code} onPick={onPick} onClose={back} />;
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
            onPick={(match) => attempt(async () => onPick(await unarchiveProduct(shop, match)))}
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
      {archived.length === 0 && mayBeScaleLabel(code) && (
        <Button
          look="outline"
          icon="pricetag-outline"
          label={t('stock.scanner.scale.title')}
          onPress={() => setWay('scale')}
        />
      )}
      {otherChoice}
    </Sheet>
  );
}

interface MatchListProps {
  matches: readonly ScannedGoods[];
  onPick: (match: ScannedGoods) => void;
}

/** Products and packs to choose between, told apart by size and price. */
function MatchList({ matches, onPick }: MatchListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {matches.map(({ product, pack, reading }) => (
        <Row
          key={sizeKey({ product, pack })}
          leading={<ProductTile product={product} />}
          title={product.name}
          subtitle={
            pack
              ? t('stock.scanner.packOf', {
                  pack: format.unit(pack.name),
                  contents: format.quantity(pack.factor, product.unit),
                })
              : t('stock.scanner.single', { unit: format.unit(product.unit) })
          }
          value={format.money(pack?.pricePaisa ?? product.salePricePaisa)}
          onPress={() => onPick({ product, pack, reading })}
        />
      ))}
    </Card>
  );
}
