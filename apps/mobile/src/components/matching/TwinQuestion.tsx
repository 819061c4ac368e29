// SCAFFOLD
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';

export function TwinQuestion(_: { proposal: Proposal; twin: Proposal }): ReactNode {
  return null;
}
