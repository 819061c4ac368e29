// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ProposalScreen(_: StaticScreenProps<{ proposalId: string }>): ReactNode {
  return <Missing title="" />;
}
