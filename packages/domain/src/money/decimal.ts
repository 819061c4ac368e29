import { toLatinDigits } from '../text/language';

export type DecimalProblem = 'notANumber' | 'commaAsPoint' | 'tooManyDecimals';

/** Commas may group by thousands or by lakhs. Anywhere else they might mean a decimal point. */
const DECIMAL = /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

/** Reads typed text as a whole number of hundredths or thousandths, never passing through a float. */
export function parseDecimal(text: string, places: number): number | DecimalProblem {
  const plain = toLatinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace('−', '-')
    .trim();
  const match = DECIMAL.exec(plain);
  if (!match) return /^-?[\d.]*\d,\d+$/.test(plain) ? 'commaAsPoint' : 'notANumber';

  const [, sign, whole = '', fraction = ''] = match;
  if (whole === '' && fraction === '') return 'notANumber';
  if (/[1-9]/.test(fraction.slice(places))) return 'tooManyDecimals';

  const value = Number(whole.replaceAll(',', '') + fraction.slice(0, places).padEnd(places, '0'));
  return sign ? 0 - value : value;
}

/** The size of a value with lakh grouping, such as 1,25,000.00. The caller places the sign. */
export function formatMagnitude(value: number, places: number): string {
  const digits = String(Math.abs(value)).padStart(places + 1, '0');
  const whole = digits.slice(0, -places).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  return `${whole}.${digits.slice(-places)}`;
}
