// SCAFFOLD
import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { ReactNode } from 'react';

export function ContactActions(_: { contact: Contact }): ReactNode {
  return null;
}
