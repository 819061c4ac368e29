import { type BookDocument, itemsOf } from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { toneOfBalance } from '@/theme/colours';

interface PastStockTake {
  document: BookDocument;
  /** What was extra less what was short, at cost. */
  gainPaisa: Paisa;
}

async function stockTakesOf(books: Books, limit: number): Promise<PastStockTake[]> {
  const documents = await daybookOf(books, 'stockTakes', { limit });
  return Promise.all(
    documents.map(async (document) => {
      const gains = await books.read.get('gains', `${document.date}/${document.id}`);
      return { document, gainPaisa: sumOf(gains ?? [], Number) };
    }),
  );
}

export function StockTakesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const open = useOpenDocument();
  const { items, loadMore } = usePagedHistory(stockTakesOf);

  return (
    <Screen title={t('stock.take.past')} subtitle={t('stock.take.atCost')}>
      <CardList
        sections={items && [{ items }]}
        keyOf={({ document }) => document.id}
        renderItem={({ document, gainPaisa }) => (
          <Row
            title={format.moment(document.occurredAt, today)}
            subtitle={t('stock.take.products', { count: itemsOf(document).length })}
            value={format.signedMoney(gainPaisa)}
            valueInk={toneOfBalance(gainPaisa)}
            onPress={() => open(document)}
          />
        )}
        empty={<Placeholder icon="clipboard-outline" title={t('stock.take.noPast')} />}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
