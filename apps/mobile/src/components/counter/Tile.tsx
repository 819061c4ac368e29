import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon, type IconName, IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A way to another screen. Tiles share a line for as long as their labels fit. */
export function Tile({ icon, label, onPress }: TileProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 min-w-[47%] grow flex-row items-center gap-2.5 rounded-2xl bg-card px-3.5 py-2.5 active:bg-line"
    >
      {isNarrow ? <Icon name={icon} ink="primary" /> : <IconTile name={icon} />}
      <Text bold>{label}</Text>
    </Pressable>
  );
}
