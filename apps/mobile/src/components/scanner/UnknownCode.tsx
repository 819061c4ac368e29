// SCAFFOLD
import type { ReactNode } from 'react';
import type { ProductMatch } from '@/services/scanner/product-codes';

export function UnknownCode(_: {
  code: string;
  onPick: (match: ProductMatch) => void;
  onClose: () => void;
}): ReactNode {
  return null;
}
