import type { Doubt } from '@jorakhata/domain/doubts';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';
import { useConfirm } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { useFormat } from './useFormat';

const DOUBTS_SHOWN = 4;

/** Asks once about all of a form's unusual figures. True if there are none, or they are meant. */
export function useConfirmFigures(): (doubts: readonly Doubt[]) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();

  return async (doubts) => {
    if (doubts.length === 0) return true;
    const texts = doubts.slice(0, DOUBTS_SHOWN).map((doubt) => doubtText(t, format, doubt));
    const count = doubts.length - DOUBTS_SHOWN;
    if (count > 0) texts.push(t('kit.doubts.more', { count }));
    return confirm({
      title: t('kit.doubts.title'),
      body: texts.join('\n\n'),
      yes: t('kit.doubts.yes'),
      no: t('kit.doubts.no'),
    });
  };
}

export function doubtText(t: TFunction, format: Format, doubt: Doubt): string {
  switch (doubt.about) {
    case 'fraction':
      return t('kit.doubts.fraction', {
        name: doubt.name,
        qty: format.quantity(doubt.qty, doubt.unit),
      });
    case 'overStock':
      return t('kit.doubts.overStock', {
        name: doubt.name,
        qty: format.quantity(doubt.qty, doubt.unit),
        held: format.quantity(doubt.heldQty, doubt.unit),
      });
    case 'underCost':
    case 'farPrice':
      return t(`kit.doubts.${doubt.about}`, {
        name: doubt.name,
        price: format.rate(doubt.pricePaisa, doubt.unit),
        usual: format.money(doubt.usualPaisa),
      });
    case 'overLimit':
      return t(doubt.waitingPaisa ? 'ledger.buyer.overLimitWaiting' : 'ledger.buyer.overLimit', {
        name: doubt.name,
        due: format.money(doubt.duePaisa),
        after: format.money(doubt.duePaisa + doubt.waitingPaisa + doubt.addedPaisa),
        limit: format.money(doubt.limitPaisa),
      });
    case 'endsOwnPrice':
      return t('ledger.buyer.priceEnds', {
        name: doubt.name,
        price: format.rate(doubt.pricePaisa, doubt.unit),
      });
    case 'farCount':
      return t('kit.doubts.farCount', {
        amount: format.money(doubt.countedPaisa),
        held: format.money(doubt.heldPaisa),
      });
    case 'overdrawn':
      return t(`kit.doubts.overdrawn.${doubt.mode}`, {
        amount: format.money(doubt.amountPaisa),
        held: format.money(doubt.heldPaisa),
      });
  }
}
