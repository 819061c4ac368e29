import { isInEffect } from '@jorakhata/domain/documents/base';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { addToTotals, type Totals } from '@jorakhata/domain/documents/totals';
import type { TFunction } from 'i18next';
import { type ReactNode, useCallback } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useTranslation } from '@/providers/LanguageProvider';
import { returnsOf } from '@/services/counter/corrections';
import { totalsOfDocument } from '@/services/counter/earnings';
import { toneOfBalance } from '@/theme/colours';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** A bill's profit is less its returns'. Read beside the document, so that its receipt is drawn once. */
export function useDocumentTotals(documentId: string): Totals | undefined {
  return useHistory(
    useCallback(
      async (books) => {
        const document = await books.read.get('document', documentId);
        if (!document) return undefined;
        const totals = await totalsOfDocument(books, document);
        for (const goodsReturn of (await returnsOf(books, documentId)).filter(isInEffect)) {
          const { salesPaisa, marginPaisa, uncostedPaisa } = await totalsOfDocument(
            books,
            goodsReturn,
          );
          addToTotals(totals, { salesPaisa, marginPaisa, uncostedPaisa });
        }
        return totals;
      },
      [documentId],
    ),
  );
}

interface ReceiptEarningsProps {
  kind: BookDocument['kind'];
  totals: Totals;
}

/** What a bill or a return earned. Only its owner sees this: a shared receipt has none of it. */
export function ReceiptEarnings({ kind, totals }: ReceiptEarningsProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { salesPaisa, marginPaisa, uncostedPaisa, gainPaisa, lossPaisa } = totals;
  const hasProfit = marginPaisa !== 0 || uncostedPaisa !== salesPaisa;
  const beside = [
    { title: t('counter.shop.stockGain'), paisa: gainPaisa },
    { title: t('counter.shop.stockLoss'), paisa: lossPaisa },
  ].filter(({ paisa }) => paisa > 0);
  if (!hasProfit && beside.length === 0) return null;

  return (
    <Card>
      {hasProfit && (
        <Row
          title={t('counter.shop.profit')}
          subtitle={
            uncostedPaisa === 0
              ? t('counter.shop.onlyYou')
              : t('counter.shop.uncosted', { amount: money(Math.abs(uncostedPaisa)) })
          }
          value={money(marginPaisa)}
          valueInk={toneOfBalance(marginPaisa)}
        />
      )}
      {beside.map(({ title, paisa }) => (
        <Row key={title} title={title} subtitle={gainCauseText(t, kind)} value={money(paisa)} />
      ))}
    </Card>
  );
}

function gainCauseText(t: TFunction, kind: BookDocument['kind']): string | undefined {
  const hasCause = kind === 'purchase' || kind === 'purchaseReturn' || kind === 'saleReturn';
  return hasCause ? t(`counter.shop.gainCause.${kind}`) : undefined;
}
