import { format } from 'date-fns/format';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { dateOf, type Day } from '../../calendar';
import type { PartyDocument } from '../../documents/document';
import { formatAmount, type Paisa } from '../../money/amount';
import { formatQuantity, type Quantity } from '../../money/quantity';
import { unitName } from '../../stock/units';
import { type Language, toDigitsOf } from '../../text/language';
import { TEXTS, type Texts } from './texts';

/** Words, figures and dates as one language writes them. */
export interface Wording {
  language: Language;
  texts: Texts;
  money: (amountPaisa: Paisa) => string;
  quantity: (qty: Quantity, unit: string) => string;
  day: (day: Day) => string;
  /** What happened, as the contact would say it. */
  event: (document: { kind: PartyDocument['kind']; changePaisa: Paisa }) => string;
}

function create(language: Language): Wording {
  const texts = TEXTS[language];
  const locale = language === 'bn' ? bn : enUS;
  return {
    language,
    texts,
    money: (amountPaisa) => formatAmount(amountPaisa, language),
    quantity: (qty, unit) => `${formatQuantity(qty, language)} ${unitName(unit, qty, language)}`,
    day: (day) => toDigitsOf(language, format(dateOf(day), 'd MMM y', { locale })),
    event({ kind, changePaisa }) {
      if (kind !== 'entry') return texts[kind];
      return changePaisa > 0 ? texts.youGot : texts.youGave;
    },
  };
}

export const WORDING: Record<Language, Wording> = {
  bn: create('bn'),
  en: create('en'),
};

export function paidLabel(texts: Texts, { kind }: Pick<PartyDocument, 'kind'>): string {
  return kind === 'saleReturn' || kind === 'purchaseReturn' ? texts.refunded : texts.paid;
}
