import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { nameOrBarcode } from '@jorakhata/domain/stock/forms';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useKeyedScans } from '@/hooks/stock/useKeyedScans';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { scannedGoods } from '@/services/stock/barcode/product-codes';
import { searchAllProducts } from '@/services/stock/product-search';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { CodeResolver } from './barcode/CodeResolver';
import { ScanSheet } from './barcode/ScanSheet';

interface ProductSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onScanned: (product: Product) => void;
  /** For a screen that keeps a camera of its own open. Otherwise a sheet reads one code. */
  camera?: { isOn: boolean; toggle: () => void };
  trailing?: ReactNode;
}

/** A search box that also takes a barcode, from the camera or from a scanner that types it. */
export function ProductSearchField({
  query,
  onChange,
  onScanned,
  camera,
  trailing,
}: ProductSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const products = useBooks((state) => state.product);
  const [isScanning, setScanning] = useState(false);
  const [unclearCode, setUnclearCode] = useState<string>();

  function lookUp(code: string): void {
    const [match, ...others] = scannedGoods(products, code);
    onChange('');
    if (match && others.every(({ product }) => product === match.product)) onScanned(match.product);
    else setUnclearCode(code);
  }

  function submit({ text, codes }: KeyedEntry): void {
    const { barcode } = nameOrBarcode(text);
    const code = codes.at(-1);
    if (code !== undefined) lookUp(code);
    else if (barcode && searchAllProducts(products, text).length === 0) lookUp(barcode);
  }

  const keys = useKeyedScans(onChange, submit);

  return (
    <>
      <SearchField
        label={t('stock.search')}
        value={query}
        {...keys}
        trailing={
          <>
            <IconButton
              icon={camera?.isOn ? 'videocam-off-outline' : 'barcode-outline'}
              label={t(camera?.isOn ? 'counter.stopScan' : 'stock.scanner.title')}
              onPress={camera?.toggle ?? (() => setScanning(true))}
            />
            {trailing}
          </>
        }
      />
      {isScanning && <ScanSheet onCode={lookUp} onClose={() => setScanning(false)} />}
      {unclearCode !== undefined && (
        <CodeResolver
          code={unclearCode}
          onPick={onScanned}
          onClose={() => setUnclearCode(undefined)}
        />
      )}
    </>
  );
}
