import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShop } from '@/providers/contexts';
import { Notice } from '../ui/Notice';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useStore(useShop().sync.status, ({ connection }) => connection === 'offline');
  if (!isOffline) return null;
  return (
    <View role="status" className="px-4 pb-1 pt-3">
      <Notice icon="cloud-offline-outline" text={t('kit.offline')} />
    </View>
  );
}
