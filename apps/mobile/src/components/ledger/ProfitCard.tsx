import { profitOf } from '@jorakhata/domain/documents/totals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { totalsOn } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ProfitCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const totals = useBooks((state) => totalsOn(state, today));
  const profitPaisa = profitOf(totals);
  const tone = profitPaisa < 0 ? 'away' : 'toward';
  return (
    <Card>
      <Row
        leading={<IconTile name={profitPaisa < 0 ? 'trending-down' : 'trending-up'} tone={tone} />}
        title={t('ledger.todaysProfit')}
        subtitle={t('ledger.saleCount', { count: totals.saleCount })}
        trailing={
          <Text size="lead" bold ink={tone}>
            {format.money(profitPaisa)}
          </Text>
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Shop' })}
      >
        {totals.uncostedPaisa > 0 && (
          <Text size="small" ink="waiting">
            {t('ledger.soldWithoutCost', { amount: format.money(totals.uncostedPaisa) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}
