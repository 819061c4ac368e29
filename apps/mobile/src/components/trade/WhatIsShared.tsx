import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

const SIDES = [
  { side: 'shared', name: 'eye-outline', tone: 'primary' },
  { side: 'private', name: 'lock-closed-outline', tone: 'toward' },
] as const;

export function WhatIsShared(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {SIDES.map(({ side, ...tile }) => (
        <View key={side} className="flex-row gap-3 px-3.5 py-3">
          <IconTile {...tile} />
          <View className="flex-1 gap-0.5">
            <Text bold>{t(`trade.link.${side}`)}</Text>
            <Text size="small" ink="quiet">
              {t(`trade.link.${side}Body`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
