import { DELIVERY_KINDS } from '@jorakhata/domain/documents/order';
import { linesLeft } from '@jorakhata/domain/trade/deliveries/left';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { type ExpectedLine, GoodsCheck } from '@/components/trade/deliveries/GoodsCheck';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useOrder } from '@/hooks/trade/deliveries/useOrder';
import { useSavePartyDocument } from '@/hooks/trade/useSavePartyDocument';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useOpened } from '@/hooks/useOpened';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { hasDeliverySince, prepareDelivery } from '@/services/trade/deliveries/delivering';
import { orderDayText } from '@/services/trade/deliveries/wording';

/** Writes the bill for what is going out on an order, or for what has come in on one. */
export function DeliveryScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirm = useConfirm();
  const save = useSavePartyDocument();
  const products = useBooks((state) => state.product);
  const file = useOpened(useOrder(route.params.orderId));
  const name = useContactName(file?.order.contactId) ?? '';
  if (!file) return <MissingRecord title={t('trade.orders.add')} isLoading={file === undefined} />;

  const { order, partnerGoods } = file;
  const expected = linesLeft(file, products).map((line): ExpectedLine => ({
    line: line.unitPricePaisa === 0 ? { ...line, needsPrice: true } : line,
    goods: partnerGoods.get(line.partnerItem),
    orderedPaisa: line.unitPricePaisa,
    expectedText: t('trade.orders.line.due', { qty: format.quantity(line.qty, line.unit) }),
  }));
  const meanwhile = {
    title: t('trade.orders.meanwhile.title'),
    body: t('trade.orders.meanwhile.body'),
    yes: t('trade.orders.meanwhile.yes'),
  };

  return (
    <GoodsCheck
      kind={DELIVERY_KINDS[order.kind]}
      contactId={order.contactId}
      subtitle={name}
      heading={t('trade.orders.of', { day: orderDayText(format, order) })}
      expected={expected}
      subject={[order.id, order.updatedAt, ...file.leftQtys].join()}
      progress={file}
      onSave={async (counted, leave) => {
        if ((await hasDeliverySince(shop.books, file)) && !(await confirm(meanwhile))) return;
        const documentId = await save(await prepareDelivery(shop, file, counted));
        if (!documentId) return;
        // The partner's record may have taken this one's place, and is not in the books yet.
        const isHeld = await shop.books.read.get('document', documentId);
        leave(isHeld && StackActions.replace('Receipt', { documentId }));
      }}
    />
  );
}
