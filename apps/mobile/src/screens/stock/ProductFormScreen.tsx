// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ProductFormScreen(
  _: StaticScreenProps<{ productId?: string; barcode?: string; name?: string } | undefined>,
): ReactNode {
  return <Missing title="" />;
}
