// SCAFFOLD
import type { ReactNode } from 'react';

export function EarlierEntries(_: { linkId: string }): ReactNode {
  return null;
}
