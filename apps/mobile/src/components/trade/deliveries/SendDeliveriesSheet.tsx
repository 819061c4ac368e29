import { isBill } from '@jorakhata/domain/documents/document';
import { valueLeft } from '@jorakhata/domain/trade/deliveries/left';
import { loadFor } from '@jorakhata/domain/trade/deliveries/load';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { type ReactNode, useState } from 'react';
import { documentsById } from '@/database/history';
import { useInventory } from '@/hooks/trade/useInventory';
import { useBooks } from '@/hooks/useBooks';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useSelection } from '@/hooks/useSelection';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { memoOf } from '@/services/ledger/printing';
import { doubtsAboutSending, sendDeliveries } from '@/services/trade/deliveries/delivering';
import { PrintSheet } from '../../ledger/PrintSheet';
import { stockText } from '../../stock/wording';
import { Button } from '../../ui/Button';
import { LongCard } from '../../ui/LongCard';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Toggle } from '../../ui/Toggle';

interface SendDeliveriesSheetProps {
  orders: readonly OrderProgress[];
  onClose: () => void;
}

const idOf = ({ order }: OrderProgress): string => order.id;

/** Sends all that is left of the chosen orders, and then offers to print their memos. */
export function SendDeliveriesSheet({ orders, onClose }: SendDeliveriesSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirmFigures = useConfirmFigures();
  const inventory = useInventory();
  const contacts = useBooks((state) => state.contact);
  const { isChosen, choose } = useSelection(idOf, orders.map(idOf));
  const [sentIds, setSentIds] = useState<string[]>();
  if (sentIds) return <MemosSheet billIds={sentIds} onClose={onClose} />;

  const chosen = orders.filter(isChosen);
  const short = loadFor(inventory, chosen)
    .filter(({ shortQty }) => shortQty > 0)
    .map(({ product, shortQty }) => `${stockText(format, product, shortQty)} ${product.name}`);

  async function send(): Promise<void> {
    if (await confirmFigures(await doubtsAboutSending(shop.books, chosen)))
      setSentIds(await sendDeliveries(shop, chosen.map(idOf)));
  }

  return (
    <Sheet
      title={t('trade.orders.load.which')}
      onClose={onClose}
      footer={
        <Button
          icon="bus-outline"
          label={t('trade.orders.load.send', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={send}
        />
      }
    >
      {short.length > 0 && (
        <Notice tone="away" text={t('trade.orders.load.notEnough', { goods: short.join(', ') })} />
      )}
      <LongCard
        items={orders}
        renderItem={(each) => (
          <Toggle
            key={idOf(each)}
            role="checkbox"
            label={contacts.get(each.order.contactId)?.name ?? ''}
            hint={format.money(valueLeft([each]))}
            value={isChosen(each)}
            onChange={(value) => choose([each], value)}
          />
        )}
      />
    </Sheet>
  );
}

function MemosSheet({ billIds, onClose }: { billIds: string[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { books, clock } = useShop();
  return (
    <PrintSheet
      title={t('trade.orders.load.printMemos')}
      fileName={`memos-${clock.today()}`}
      onClose={onClose}
      contents={async (wording) => {
        const bills = await documentsById(books, billIds);
        return Promise.all(
          bills.flatMap((bill) => (isBill(bill) ? memoOf(books, bill, wording) : [])),
        );
      }}
    >
      <Notice
        tone="toward"
        icon="checkmark"
        text={t('trade.orders.load.sent', { count: billIds.length })}
      />
    </PrintSheet>
  );
}
