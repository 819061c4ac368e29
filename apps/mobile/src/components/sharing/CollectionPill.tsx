// SCAFFOLD
import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { ReactNode } from 'react';

export function CollectionPill(_: { contact: Contact; today: string }): ReactNode {
  return null;
}
