import type { Contact } from '@jorakhata/domain/ledger/contact';
import { useTranslation } from 'react-i18next';
import { ownName } from '@/database/selectors';
import { useDevice, useShop } from '@/providers/contexts';
import type { ReorderLine } from '@/services/stock/reorder';
import { orderFromReorder } from '@/services/trade/deliveries/orders';
import { orderMessage } from '@/services/trade/deliveries/wording';
import { toast } from '../../toast';
import { useFormat } from '../../useFormat';

/** Shares a list from Reorder. With a supplier, it is first saved as an order with them. */
export function useShareOrder(): (
  lines: readonly ReorderLine[],
  supplier?: Contact,
) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { sharer } = useDevice();
  return async (lines, supplier) => {
    if (supplier) {
      await orderFromReorder(shop, supplier.id, lines);
      toast.done(t('trade.orders.share.saved', { name: supplier.name }));
    }
    const goods = lines.map((line) => ({ ...line, name: line.product.name }));
    const text = orderMessage(t, format, ownName(shop.books.state.getState()), goods);
    await sharer.shareText(text);
  };
}
