import { baseQtyOf, type BillItem } from '@jorakhata/domain/documents/bill';
import type { MatchTarget } from '@jorakhata/domain/trade/mapping';
import { stockChangesOfRematch } from '@jorakhata/domain/trade/matches';
import type { ReactNode } from 'react';
import { useInventory } from '@/hooks/trade/useInventory';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/Row';

export interface MatchedLine extends Pick<BillItem, 'unit' | 'qty' | 'freeQty' | 'freePerUnit'> {
  /** Set once the line is in the user's books, so that a changed match moves stock at once. */
  postedAs?: 'sale' | 'purchase';
}

interface MatchPreviewProps {
  line: MatchedLine;
  from: MatchTarget | undefined;
  to: MatchTarget;
}

/** What a line comes to under a match that is not saved yet, and what that does to stock. */
export function MatchPreview({ line, from, to }: MatchPreviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { product, stock } = useInventory();
  const changes = line.postedAs ? stockChangesOfRematch(line.postedAs, line, from, to) : [];
  return (
    <Card>
      <FigureRow
        label={`${format.quantity(line.qty, line.unit)} =`}
        value={format.quantity(baseQtyOf({ ...line, ...to }), product.get(to.productId)?.unit)}
      />
      {changes.map(([productId, qty]) => {
        const { name, unit } = product.get(productId) ?? {};
        const { stockQty = 0 } = stock.get(productId) ?? {};
        return (
          <FigureRow
            key={productId}
            label={t('trade.match.stock', { name })}
            from={format.quantity(stockQty)}
            value={format.quantity(stockQty + qty, unit)}
            ink={stockQty + qty < 0 ? 'away' : 'ink'}
          />
        );
      })}
    </Card>
  );
}
