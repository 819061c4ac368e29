import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useExpiringGoods } from '@/hooks/stock/useExpiry';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';

/** Leads to the goods that have expired or will not sell in time, while there are any. */
export function ExpiryNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useExpiringGoods()?.length ?? 0;
  return (
    count > 0 && (
      <Notice
        tone="away"
        icon="calendar-outline"
        text={t('stock.attention.expiring', { count })}
        action={{
          label: t('stock.attention.open'),
          onPress: () => navigation.navigate('NeedsALook', { show: 'expiring' }),
        }}
      />
    )
  );
}
