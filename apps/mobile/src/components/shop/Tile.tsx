import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { type IconName, IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A way to another screen. Tiles share a line for as long as their labels fit. */
export function Tile({ icon, label, onPress }: TileProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-w-[47%] grow flex-row items-center gap-2.5 rounded-2xl bg-card py-2.5 pl-3.5 pr-1 active:bg-line"
    >
      <IconTile name={icon} />
      <Text bold>{label}</Text>
    </Pressable>
  );
}
