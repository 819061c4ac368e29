import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { CardList } from '@/components/layout/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { CountedRow, DifferenceTotals } from '@/components/stock/CountedLines';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { joinWithDots } from '@/language/join-with-dots';
import { useShop } from '@/providers/contexts';
import { voidDocument } from '@/services/documents';
import { stockRecordOf } from '@/services/stock/counted-lines';

export function StockRecordScreen({ route }: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const found = useHistory(useCallback((books) => stockRecordOf(books, documentId), [documentId]));

  if (!found)
    return <MissingRecord title={t('ledger.kind.count')} isLoading={found === undefined} />;
  const { record, lines } = found;
  const isCount = record.kind === 'count';
  return (
    <Screen
      title={t(`ledger.kind.${record.kind}`)}
      subtitle={joinWithDots(
        !isCount && t(`stock.reason.${record.reason}`),
        format.moment(record.occurredAt, today),
        record.note,
      )}
      actions={
        <DeleteButton
          label={t('stock.record.delete')}
          question={t('stock.record.deleteAsk')}
          consequence={t('stock.record.deleteBody', { count: lines.length })}
          onDelete={() => voidDocument(shop, documentId).then(() => navigation.goBack())}
        />
      }
      header={
        isCount &&
        lines.some(({ difference }) => difference?.valuePaisa) && <DifferenceTotals lines={lines} />
      }
    >
      <CardList
        sections={[{ items: lines }]}
        keyOf={(line) => line.productId}
        renderItem={(line) => <CountedRow line={line} />}
      />
    </Screen>
  );
}
