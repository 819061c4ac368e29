// SCAFFOLD
import type { ReactNode } from 'react';

export function MatchBadge(_: { contactId: string }): ReactNode {
  return null;
}
