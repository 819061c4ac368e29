// SCAFFOLD
import type { ReactNode } from 'react';

export function Scanner(_: { onCode: (code: string) => void; status?: string }): ReactNode {
  return null;
}
