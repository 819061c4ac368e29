import type { Totals } from '@jorakhata/domain/documents/totals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';

export function TodayCard({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const howMany = (count: number): string =>
    count === 0 ? t('counter.shop.noneToday') : t('counter.shop.countToday', { count });
  return (
    <Card>
      <Row
        leading={<IconTile name="cart-outline" tone="toward" />}
        title={t('counter.sale.list')}
        subtitle={howMany(totals.saleCount)}
        value={format.money(totals.salesPaisa)}
        onPress={() => navigation.navigate('Bills', { kind: 'sale' })}
      />
      <Row
        leading={<IconTile name="bag-handle-outline" />}
        title={t('counter.purchase.list')}
        subtitle={howMany(totals.purchaseCount)}
        value={format.money(totals.purchasesPaisa)}
        onPress={() => navigation.navigate('Bills', { kind: 'purchase' })}
      />
      <Row
        leading={<IconTile name="receipt-outline" tone="away" />}
        title={t('counter.shop.expenses')}
        subtitle={howMany(totals.expenseCount)}
        value={format.money(totals.expensesPaisa)}
        onPress={() => navigation.navigate('Expenses')}
      />
      {totals.lossPaisa > 0 && (
        <Row
          leading={<IconTile name="trash-bin-outline" tone="waiting" />}
          title={t('counter.shop.stockLoss')}
          subtitle={t('counter.shop.notInProfit')}
          value={format.money(totals.lossPaisa)}
        />
      )}
    </Card>
  );
}
