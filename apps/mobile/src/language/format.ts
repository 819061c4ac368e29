import { dateOf, type Day, dayOf, type Instant, shiftDay } from '@jorakhata/domain/calendar';
import { amountAsTyped, formatAmount, type Paisa } from '@jorakhata/domain/money/amount';
import { formatCount, formatQuantity, ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { unitName } from '@jorakhata/domain/stock/units';
import { type Language, toDigitsOf } from '@jorakhata/domain/text/language';
import { formatPhone } from '@jorakhata/domain/text/phone';
import { format } from 'date-fns/format';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { translatorFor } from './i18n';

/** Figures and dates as one language writes them. */
export interface Format {
  language: Language;
  digits: (value: number | string) => string;
  /** With commas, which `digits` leaves out: "20,000". */
  count: (count: number) => string;
  money: (amountPaisa: Paisa) => string;
  /** "+৳75.00" or "−৳75.00". */
  signedMoney: (amountPaisa: Paisa) => string;
  /** "৳75.00 / kg", which never breaks across lines. */
  rate: (pricePaisa: Paisa, unit: string) => string;
  /** An amount as the initial text of a field. `undefined` gives an empty string. */
  moneyAsTyped: (amountPaisa: Paisa | undefined) => string;
  /** A number, with its unit if one is given: "2.5 kg", "3 sacks". */
  quantity: (qty: Quantity, unit?: string) => string;
  /** One of the usual units is translated. A user's own word stays as typed. */
  unit: (unit: string, qty?: Quantity) => string;
  phone: (phone: string) => string;
  /** "Today", "Yesterday", "2 Jan", or with the year when it is not this one. */
  day: (day: Day, today: Day) => string;
  /** By a date-fns pattern. */
  date: (day: Day, pattern: string) => string;
  /** "1:35 pm", or "দুপুর ১:৩৫". */
  time: (instant: Instant) => string;
  moment: (instant: Instant, today: Day) => string;
}

/** Each with the hour at which it starts. date-fns has no দুপুর, and calls 1 pm বিকাল. */
const BANGLA_PARTS_OF_DAY = [
  [4, 'ভোর'],
  [6, 'সকাল'],
  [12, 'দুপুর'],
  [15, 'বিকাল'],
  [18, 'সন্ধ্যা'],
  [20, 'রাত'],
] as const;

function banglaPartOfDay(instant: Instant): string {
  const hour = new Date(instant).getHours();
  return BANGLA_PARTS_OF_DAY.findLast(([from]) => hour >= from)?.[1] ?? 'রাত';
}

function create(language: Language): Format {
  const t = translatorFor(language);
  const digits: Format['digits'] = (value) => toDigitsOf(language, String(value));
  // date-fns ends its Bangla word for Thursday with a space.
  const date: Format['date'] = (day, pattern) =>
    digits(
      format(dateOf(day), pattern, { locale: language === 'bn' ? bn : enUS }).replace(' ,', ','),
    );
  const time: Format['time'] = (instant) =>
    language === 'bn'
      ? `${banglaPartOfDay(instant)}\u00a0${digits(format(instant, 'h:mm'))}`
      : format(instant, 'h:mm\u00a0aaa');

  const money: Format['money'] = (amountPaisa) => formatAmount(amountPaisa, language);
  const unit: Format['unit'] = (name, qty = ONE) => unitName(name, qty, language);

  const day: Format['day'] = (shown, today) => {
    if (shown === today) return t('kit.today');
    if (shown === shiftDay(today, -1)) return t('kit.yesterday');
    if (shown === shiftDay(today, 1)) return t('kit.tomorrow');
    return date(shown, shown.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM y');
  };

  return {
    language,
    digits,
    unit,
    day,
    date,
    time,
    money,
    count: (count) => formatCount(count, language),
    signedMoney: (amountPaisa) => (amountPaisa > 0 ? '+' : '') + money(amountPaisa),
    rate: (pricePaisa, name) => `${money(pricePaisa)}\u00a0/\u00a0${unit(name)}`,
    moneyAsTyped: (amountPaisa) =>
      amountPaisa === undefined ? '' : amountAsTyped(amountPaisa, language),
    quantity: (qty, name) => formatQuantity(qty, language) + (name ? ` ${unit(name, qty)}` : ''),
    phone: (phone) => digits(formatPhone(phone)),
    moment: (instant, today) => `${day(dayOf(instant), today)} ${time(instant)}`,
  };
}

const FORMATS = { bn: create('bn'), en: create('en') };

export function formatFor(language: Language): Format {
  return FORMATS[language];
}
