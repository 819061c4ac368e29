import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { ordersAwaiting } from '@jorakhata/domain/trade/deliveries/finding';
import { linesLeft } from '@jorakhata/domain/trade/deliveries/left';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DocumentInput } from '@/services/action';
import { goodsText, orderDayText } from '@/services/trade/deliveries/wording';
import { useFormat } from '../../useFormat';

type Input = DocumentInput<PartyDocument>;

/**
 * Asks whether a new bill delivers an open order of the same goods, and names the order if it does.
 * Gives nothing if the user backs out.
 */
export function useAskAboutOrder(): (input: Input) => Promise<Input | undefined> {
  const { t } = useTranslation();
  const format = useFormat();
  const { books } = useShop();
  const confirm = useConfirm();

  return async (input) => {
    if ((input.kind !== 'sale' && input.kind !== 'purchase') || input.orderId) return input;
    const state = books.state.getState();
    const [open] = ordersAwaiting(state, input);
    if (!open || (await books.read.get('document', input.id))) return input;

    const goods = goodsText(t, format, linesLeft(open, state.product));
    let otherwise: Input | undefined = input;
    const isDelivery = await confirm({
      title: t('trade.orders.ask.title', { day: orderDayText(format, open.order) }),
      body: t('trade.orders.ask.body', { goods }),
      yes: t('trade.orders.ask.yes'),
      no: t('trade.orders.ask.no'),
      onDismiss: () => (otherwise = undefined),
    });
    return isDelivery ? { ...input, orderId: open.order.id } : otherwise;
  };
}
