// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function BillFormScreen(
  _: StaticScreenProps<{
    kind: 'sale' | 'purchase';
    contactId?: string;
    documentId?: string;
    copyOfId?: string;
    wanted?: { productId: string; baseQty: number }[];
  }>,
): ReactNode {
  return <Missing title="" />;
}
