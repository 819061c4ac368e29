// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function CatalogScreen(
  _: StaticScreenProps<{ contactId: string; wanted?: { productId: string; baseQty: number }[] }>,
): ReactNode {
  return <Missing title="" />;
}
