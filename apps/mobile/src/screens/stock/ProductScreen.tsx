// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ProductScreen(_: StaticScreenProps<{ productId: string }>): ReactNode {
  return <Missing title="" />;
}
