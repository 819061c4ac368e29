import type { Day } from '@jorakhata/domain/calendar';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { formatAmount, type Paisa } from '@jorakhata/domain/money/amount';
import { formatQuantity, type Quantity } from '@jorakhata/domain/money/quantity';
import { unitName } from '@jorakhata/domain/stock/units';
import type { Language } from '@jorakhata/domain/text/language';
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

function create(language: Language, locale: string): Wording {
  const texts = TEXTS[language];
  // A bare day parses as midnight UTC, whatever the server's zone.
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return {
    language,
    texts,
    money: (amountPaisa) => formatAmount(amountPaisa, language),
    quantity: (qty, unit) => `${formatQuantity(qty, language)} ${unitName(unit, qty, language)}`,
    day: (day) => days.format(new Date(day)),
    event({ kind, changePaisa }) {
      if (kind !== 'entry') return texts[kind];
      return changePaisa > 0 ? texts.youGot : texts.youGave;
    },
  };
}

export const WORDING: Record<Language, Wording> = {
  bn: create('bn', 'bn-BD'),
  en: create('en', 'en-GB'),
};

export function joinWithDots(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function paidLabel(texts: Texts, { kind }: Pick<PartyDocument, 'kind'>): string {
  return kind === 'saleReturn' || kind === 'purchaseReturn' ? texts.refunded : texts.paid;
}
