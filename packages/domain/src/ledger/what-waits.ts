import { formatAmount, type Paisa } from '../money/amount';
import { type Language, toDigitsOf } from '../text/language';
import { balanceIfAccepted } from '../trade/preview';
import type { Proposal } from '../trade/proposal';
import { authorGives, termsTotal } from '../trade/terms';

type Waiting = Pick<Proposal, 'terms' | 'role'>;

/** "You" is the contact who reads it. The app and the server both write to them. */
const en = {
  lead: 'Waiting to be accepted, and not counted yet:',
  youPaid: 'you paid',
  youWerePaid: 'you were paid',
  youGave: 'you gave',
  youGot: 'you got',
  youSold: 'you sold',
  youBought: 'you bought',
  goodsReturn: 'returned goods',
  reversal: 'taking back',
  correction: 'a correction to',
  startingBalance: 'a starting balance of',
  more: (count: string) => `and ${count} more`,
  due: (amount: string) => `If accepted, your due is ${amount}`,
  owed: (amount: string) => `If accepted, you will get ${amount}`,
  settled: 'If accepted, nothing is due',
  stop: '.',
};

const bn: typeof en = {
  lead: 'এখনও জবাব বাকি, তাই হিসাবে ধরা হয়নি:',
  youPaid: 'আপনি জমা দিয়েছেন',
  youWerePaid: 'আপনি পেয়েছেন',
  youGave: 'আপনি দিয়েছেন',
  youGot: 'আপনি নিয়েছেন',
  youSold: 'আপনি বিক্রি করেছেন',
  youBought: 'আপনি কিনেছেন',
  goodsReturn: 'মাল ফেরত',
  reversal: 'বাতিল',
  correction: 'সংশোধন করে',
  startingBalance: 'শুরুর হিসাব',
  more: (count) => `আরও ${count}টি`,
  due: (amount) => `রাজি হলে আপনার বাকি ${amount}`,
  owed: (amount) => `রাজি হলে আপনি পাবেন ${amount}`,
  settled: 'রাজি হলে আর বাকি থাকবে না',
  stop: '।',
};

/** A longer list would not fit an SMS or a narrow memo. */
const MOST_NAMED = 3;

/**
 * Tells a contact what their balance leaves out, and what it would then be. It goes beside the
 * balance wherever they are shown one. Undefined if only orders wait, since those owe nothing yet.
 */
export function whatWaits(
  language: Language,
  figures: Parameters<typeof balanceIfAccepted>[0],
  open: readonly Waiting[],
): string | undefined {
  const waiting = withoutOrders(open);
  if (waiting.length === 0) return undefined;

  const texts = { en, bn }[language];
  const money = (amountPaisa: Paisa): string => formatAmount(Math.abs(amountPaisa), language);
  const named = waiting
    .slice(0, MOST_NAMED)
    .map((each) => `${nameOf(texts, each)} ${money(termsTotal(each.terms))}`);
  if (waiting.length > MOST_NAMED)
    named.push(texts.more(toDigitsOf(language, `${waiting.length - MOST_NAMED}`)));

  const afterPaisa = balanceIfAccepted(figures, waiting);
  const outcome =
    afterPaisa === 0 ? texts.settled : texts[afterPaisa > 0 ? 'due' : 'owed'](money(afterPaisa));
  return `${texts.lead} ${named.join(', ')}${texts.stop} ${outcome}${texts.stop}`;
}

export function withoutOrders<Some extends Waiting>(open: readonly Some[]): Some[] {
  return open.filter(({ terms }) => terms.kind !== 'order');
}

function nameOf(texts: typeof en, { terms, role }: Waiting): string {
  const isToContact = authorGives(terms) === (role === 'author');
  switch (terms.kind) {
    case 'entry':
      if (terms.mode === 'none') return isToContact ? texts.youGot : texts.youGave;
      return isToContact ? texts.youWerePaid : texts.youPaid;
    case 'order':
    case 'sale':
    case 'purchase':
      return isToContact ? texts.youBought : texts.youSold;
    case 'saleReturn':
    case 'purchaseReturn':
      return texts.goodsReturn;
    case 'reversal':
    case 'correction':
    case 'startingBalance':
      return texts[terms.kind];
  }
}
