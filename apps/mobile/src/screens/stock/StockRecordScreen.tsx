import { lastInstantOf } from '@jorakhata/domain/calendar';
import { quantity } from '@jorakhata/domain/fields/stored';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { CardList } from '@/components/layout/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { CountedRow, DifferenceTotals } from '@/components/stock/CountedLines';
import { QuantitySheet } from '@/components/stock/QuantitySheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { voidDocument } from '@/services/documents';
import { type CountedLine, stockRecordOf } from '@/services/stock/counted-lines';
import { correctCountedQty } from '@/services/stock/counts';

export function StockRecordScreen({ route }: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const found = useHistory(useCallback((books) => stockRecordOf(books, documentId), [documentId]));
  const [opened, open] = useState<CountedLine>();

  if (!found)
    return <MissingRecord title={t('ledger.kind.count')} isLoading={found === undefined} />;
  const { record, lines } = found;
  const isCount = record.kind === 'count';
  return (
    <Screen
      title={t(`ledger.kind.${record.kind}`)}
      subtitle={joinWithDots(
        !isCount && t(`stock.reason.${record.reason}`),
        record.occurredAt === lastInstantOf(record.date)
          ? format.day(record.date, today)
          : format.moment(record.occurredAt, today),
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
        renderItem={(line) => (
          <CountedRow line={line} onPress={line.qty === undefined ? undefined : () => open(line)} />
        )}
        header={
          lines.some(({ qty }) => qty !== undefined) && (
            <Text size="small" ink="quiet">
              {t('stock.record.tapToCorrect')}
            </Text>
          )
        }
      />
      {opened && (
        <MiscountSheet documentId={documentId} line={opened} onClose={() => open(undefined)} />
      )}
    </Screen>
  );
}

interface MiscountSheetProps {
  documentId: string;
  line: CountedLine;
  onClose: () => void;
}

function MiscountSheet({ documentId, line, onClose }: MiscountSheetProps): ReactNode {
  const { productId, qty: writtenQty = 0 } = line;
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const product = useBooks((state) => state.product.get(productId));
  if (!product) return null;
  const written = t('stock.record.written', { qty: format.quantity(writtenQty, product.unit) });
  return (
    <QuantitySheet
      product={product}
      startsWithPacks
      isEarlier
      label={t('stock.record.rightQty')}
      range={quantity}
      submitLabel={t('kit.save')}
      onSubmit={(qty) => correctCountedQty(shop, { documentId, productId }, qty).then(onClose)}
      onClose={onClose}
    >
      {() => <Notice tone="primary" text={written} />}
    </QuantitySheet>
  );
}
