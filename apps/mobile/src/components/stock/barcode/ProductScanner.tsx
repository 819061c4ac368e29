import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useBooks } from '@/hooks/useBooks';
import { scannedGoods } from '@/services/stock/barcode/product-codes';
import { CodeResolver } from './CodeResolver';
import { Scanner } from './Scanner';

interface ProductScannerProps {
  onPick: (product: Product, pack?: Pack) => void;
  status?: string;
  isPaused?: boolean;
}

/** Scans product after product, and stops to ask only when a code is on none or on several. */
export function ProductScanner({ onPick, status, isPaused }: ProductScannerProps): ReactNode {
  const products = useBooks((state) => state.product);
  const [unclearCode, setUnclearCode] = useState<string>();

  function lookUp(code: string): void {
    const [match, another] = scannedGoods(products, code);
    if (match && !another) onPick(match.product, match.pack);
    else setUnclearCode(code);
  }

  return (
    <>
      <Scanner onCode={lookUp} status={status} isPaused={isPaused || unclearCode !== undefined} />
      {unclearCode !== undefined && (
        <CodeResolver
          code={unclearCode}
          onPick={onPick}
          onClose={() => setUnclearCode(undefined)}
        />
      )}
    </>
  );
}
