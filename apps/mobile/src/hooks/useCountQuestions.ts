import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DocumentInput } from '@/services/action';
import {
  lessenMoneyCount,
  moneyCountExplainedBy,
  noteCaughtUp,
  stockCountExplainedBy,
} from '@/services/late-records';
import { useAttempt } from './useAttempt';
import { useFormat } from './useFormat';

interface CountQuestions {
  /**
   * Asks whether a stock count already included the document's goods, and if so puts its event
   * time before that count. Undefined if the user backs out.
   */
  askAboutStock: <Input extends DocumentInput>(input: Input) => Promise<Input | undefined>;
  /** Saves or voids a document, and then offers to take its money out of a count's difference. */
  askingAboutMoney: <Result>(documentId: string, save: () => Promise<Result>) => Promise<Result>;
}

/** Asks "before the count?" of a record that would explain what a count found. */
export function useCountQuestions(): CountQuestions {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const confirm = useConfirm();
  const [attempt] = useAttempt();
  const { books, clock } = shop;

  /** "It did not" is the main button, which is where a second tap on Save would land. */
  async function countSaw(
    record: DocumentInput,
    counted: 'stock' | 'money',
    body: string,
  ): Promise<boolean | undefined> {
    let otherwise: boolean | undefined = true;
    const cameAfter = await confirm({
      title: t(`counter.late.${counted}.title`),
      body,
      yes: t(`counter.late.${counted}.after`),
      no: t(`counter.late.${counted}.before`),
      onDismiss: () => (otherwise = undefined),
    });
    if (!cameAfter) return otherwise;
    await noteCaughtUp(shop, record);
    return false;
  }

  return {
    async askAboutStock(input) {
      const count = await stockCountExplainedBy(shop, input);
      if (!count) return input;
      const { productId, countedAt, countedQty, differenceQty } = count;
      const { name, unit } = books.state.getState().product.get(productId) ?? {};
      const qty = format.quantity(Math.abs(differenceQty ?? countedQty), unit);
      const found = differenceQty
        ? t(`stock.count.${differenceQty < 0 ? 'short' : 'over'}`, { qty })
        : qty;
      const when = format.moment(countedAt, clock.today());
      const body = t('counter.late.stock.body', { name, found, when });
      const isBefore = await countSaw(input, 'stock', body);
      if (isBefore === undefined) return undefined;
      return isBefore ? { ...input, timedAt: countedAt - 1 } : input;
    },

    async askingAboutMoney(documentId, save) {
      const previous = await books.read.get('document', documentId);
      const result = await save();
      // The save stands whatever is answered, so its form does not wait.
      attempt(async () => {
        const saved = await books.read.get('document', documentId);
        const count = saved && (await moneyCountExplainedBy(shop, saved, previous));
        if (!count) return;
        const { mode, countedAt, differencePaisa } = count;
        const body = t(`counter.late.money.${differencePaisa < 0 ? 'short' : 'over'}`, {
          name: t(`ledger.mode.${mode}`),
          amount: format.money(Math.abs(differencePaisa)),
          when: format.moment(countedAt, clock.today()),
        });
        if (await countSaw(saved, 'money', body)) await lessenMoneyCount(shop, count);
      });
      return result;
    },
  };
}
