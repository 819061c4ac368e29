// SCAFFOLD
import type { Dealing } from '@jorakhata/domain/documents/document';
import type { ReactNode } from 'react';

export function AgreementPanel(_: { dealing: Dealing }): ReactNode {
  return null;
}
