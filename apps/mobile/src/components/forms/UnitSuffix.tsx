import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../ui/Text';

/** The unit at the end of a quantity's box. */
export function UnitSuffix({ unit }: { unit: string }): ReactNode {
  return (
    <Text size="small" ink="quiet" numberOfLines={1} className="max-w-[50%]">
      {useFormat().unit(unit, 0)}
    </Text>
  );
}
