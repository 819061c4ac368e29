import type { Bill } from '@jorakhata/domain/documents/bill';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { linesLeftAfter } from '@jorakhata/domain/trade/deliveries/left';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import type { ReactNode } from 'react';
import { activeLinkOf, balanceOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { goodsText } from '@/services/trade/deliveries/wording';
import { toneOfBalance } from '@/theme/colours';
import { balanceLabel } from '../../ledger/wording';
import { Card, Section } from '../../ui/Card';
import { FigureRow } from '../../ui/Row';

interface DeliveryOutcomeProps {
  bill: Required<Pick<Bill, 'kind' | 'contactId' | 'items' | 'totalPaisa' | 'paidPaisa'>>;
  /** The total that the partner sent. */
  sentPaisa?: Paisa;
  /** By default, whether the contact is linked. */
  needsAgreeing?: boolean;
  progress?: OrderProgress;
}

/** What a delivery comes to, and what it leaves of the balance and of its order. */
export function DeliveryOutcome({
  bill,
  sentPaisa,
  needsAgreeing,
  progress,
}: DeliveryOutcomeProps): ReactNode {
  const { contactId, totalPaisa } = bill;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(contactId);
  const products = useBooks((state) => state.product);
  const isLinked = useBooks((state) => activeLinkOf(state, contactId) !== undefined);
  const beforePaisa = useBooks((state) => balanceOf(state, contactId));
  const afterPaisa = beforePaisa + balanceChangeOf(bill);
  const before = format.money(Math.abs(beforePaisa));
  const left = progress && linesLeftAfter(progress, bill.items, products);

  return (
    <Section
      title={
        (needsAgreeing ?? isLinked)
          ? t('trade.orders.door.onceAgreed', { name })
          : t('trade.orders.door.after')
      }
    >
      <Card>
        <FigureRow
          label={t('trade.orders.door.bill')}
          from={sentPaisa && sentPaisa !== totalPaisa ? format.money(sentPaisa) : undefined}
          value={format.money(totalPaisa)}
        />
        <FigureRow
          label={balanceLabel(t, afterPaisa)}
          from={beforePaisa * afterPaisa < 0 ? `${balanceLabel(t, beforePaisa)} ${before}` : before}
          value={format.money(Math.abs(afterPaisa))}
          ink={toneOfBalance(afterPaisa)}
        />
        {left && (
          <FigureRow
            label={t(`trade.orders.${progress.order.kind}.left`)}
            value={goodsText(t, format, left) || t('trade.orders.door.nothing')}
          />
        )}
      </Card>
    </Section>
  );
}
