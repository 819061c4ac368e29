import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { CountedRow, DifferenceTotals } from '@/components/stock/CountedLines';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { toast } from '@/hooks/toast';
import { useHistory } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { stockTakeLines } from '@/services/stock/counted-lines';
import { saveStockTake } from '@/services/stock/stock-take';

export function StockTakeReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const lines = useHistory(stockTakeLines);
  const differing = lines?.filter(({ difference }) => difference?.qty) ?? [];
  const uncosted = differing.filter(({ difference }) => difference?.valuePaisa === undefined);

  async function save(): Promise<void> {
    await saveStockTake(shop);
    toast.done(t('stock.take.saved'));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Products' }));
  }

  return (
    <Screen
      title={t('stock.take.title')}
      subtitle={t('stock.take.atCost')}
      header={lines && <DifferenceTotals lines={lines} />}
      footer={<Button label={t('stock.take.save')} disabled={!lines?.length} onPress={save} />}
    >
      <CardList
        sections={
          lines && [
            { title: t('stock.take.differences'), items: differing },
            { title: t('stock.take.first'), items: lines.filter(({ difference }) => !difference) },
            {
              title: t('stock.take.matching'),
              items: lines.filter(({ difference }) => difference?.qty === 0),
            },
          ]
        }
        keyOf={(line) => line.productId}
        renderItem={(line) => <CountedRow line={line} />}
        header={
          uncosted.length > 0 && (
            <Notice text={t('stock.take.uncosted', { count: uncosted.length })} />
          )
        }
        empty={<Placeholder icon="clipboard-outline" title={t('stock.take.none')} />}
      />
    </Screen>
  );
}
