import type { Day } from '@jorakhata/domain/calendar';
import type { Totals } from '@jorakhata/domain/documents/totals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasCostsToAdd } from '@/hooks/counter/useHasCostsToAdd';
import { useRestockCount } from '@/hooks/counter/useRestockCount';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from '../ui/Notice';

/** What today's profit leaves out, and what is running low. */
export function ShopNotices({ today, totals }: { today: Day; totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lowCount = useRestockCount();
  const hasCostsToAdd = useHasCostsToAdd(today);
  const addCosts = {
    label: t('counter.shop.addCosts'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Products', params: { show: 'noCost' } }),
  };
  return (
    <>
      {totals.uncostedPaisa > 0 && (
        <Notice
          tone="primary"
          icon="pricetag-outline"
          text={t('counter.shop.uncosted', { amount: format.money(totals.uncostedPaisa) })}
          action={hasCostsToAdd ? addCosts : undefined}
        />
      )}
      {lowCount > 0 && (
        <Notice
          text={t('stock.needRestocking', { count: lowCount })}
          action={{
            label: t('stock.reorder.title'),
            onPress: () => navigation.navigate('Reorder'),
          }}
        />
      )}
    </>
  );
}
