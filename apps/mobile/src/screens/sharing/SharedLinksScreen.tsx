// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function SharedLinksScreen(
  _: StaticScreenProps<{ contactId?: string } | undefined>,
): ReactNode {
  return <Missing title="" />;
}
