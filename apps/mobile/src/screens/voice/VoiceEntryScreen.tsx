// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function VoiceEntryScreen(): ReactNode {
  return <Missing title="" />;
}
