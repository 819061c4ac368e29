// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function PublishCatalogScreen(): ReactNode {
  return <Missing title="" />;
}
