import { editDoubts, quantityDoubts } from '@jorakhata/domain/doubts';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { mirrorBill, PREVIEW_PLACEMENT } from '@jorakhata/domain/trade/mirror';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { BillTerms } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useInventory } from '@/hooks/trade/useInventory';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { rejectProposal } from '@/services/trade/answers';
import { type CountedGoods, receiveDelivery } from '@/services/trade/deliveries/delivering';
import { orderDayText } from '@/services/trade/deliveries/wording';
import { Button } from '../../ui/Button';
import { RejectedRequestNotices } from '../RequestNotices';
import { type ExpectedLine, GoodsCheck } from './GoodsCheck';

interface ArrivalPageProps {
  delivery: Proposal & { terms: BillTerms };
  /** The user's own record of the order, if they have one that is open. */
  progress: OrderProgress | undefined;
}

/** The buyer's answer to a delivery that a linked supplier has sent. */
export function ArrivalPage({ delivery, progress }: ArrivalPageProps): ReactNode {
  const { id, contactId, terms } = delivery;
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirm = useConfirm();
  const confirmFigures = useConfirmFigures();
  const name = useContactName(contactId);
  const bill = mirrorBill(terms, matchesFor(useInventory(), delivery), PREVIEW_PLACEMENT);

  const expected = bill.items.map((line, index): ExpectedLine => {
    const ordered = progress?.order.items.find(
      ({ partnerItem, productId, unit }) =>
        unit === line.unit &&
        (partnerItem ? partnerItem === line.partnerItem : productId === line.productId),
    );
    const qty = format.quantity(line.qty, line.unit);
    const isPart = ordered && ordered.qty !== line.qty;
    return {
      line,
      goods: terms.items[index],
      orderedPaisa: ordered?.unitPricePaisa,
      hint: isPart
        ? t('trade.orders.line.sentOf', { qty, ordered: format.quantity(ordered.qty) })
        : undefined,
      expectedText: t('trade.orders.line.sent', { qty }),
    };
  });

  async function receive(counted: CountedGoods): Promise<void> {
    const edits = counted.items.map((line, itemIndex) => ({ ...line, itemIndex }));
    const added = counted.items.slice(terms.items.length);
    const doubts = [...editDoubts(terms.items, edits), ...added.flatMap(quantityDoubts)];
    if (await confirmFigures(doubts)) await receiveDelivery(shop, delivery, counted);
  }

  async function refuse(): Promise<void> {
    const isSure = await confirm({
      title: t('trade.orders.door.nothingTitle'),
      body: t('trade.orders.door.nothingBody', { name }),
      yes: t('trade.orders.door.nothingCame'),
      isDestructive: true,
    });
    if (isSure) await rejectProposal(shop, delivery, t('trade.orders.door.nothingCame'));
  }

  return (
    <GoodsCheck
      kind="purchase"
      {...{ contactId, expected, progress }}
      subtitle={joinWithDots(name, t('trade.orders.memo', { number: terms.receiptNo }))}
      heading={
        progress
          ? t('trade.orders.door.from', { day: orderDayText(format, progress.order) })
          : t('trade.orders.sent.receiver')
      }
      subject={`${id}/${delivery.revision}`}
      sent={terms}
      onSave={receive}
      otherAnswer={
        <Button look="outline" label={t('trade.orders.door.nothingCame')} onPress={refuse} />
      }
    >
      <RejectedRequestNotices subjectId={id} />
    </GoodsCheck>
  );
}
