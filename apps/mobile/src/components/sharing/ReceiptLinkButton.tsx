// SCAFFOLD
import type { Dealing } from '@jorakhata/domain/documents/document';
import type { ReactNode } from 'react';

export function ReceiptLinkButton(_: { dealing: Dealing }): ReactNode {
  return null;
}
