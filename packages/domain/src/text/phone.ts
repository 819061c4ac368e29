import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { toLatinDigits } from './language';

/** A mobile number in E.164. One with no country code is read as Bangladeshi. */
export function parsePhone(text: string): string | undefined {
  const typed = toLatinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'BD', extract: false });
  return phone?.isValid() ? phone.number : undefined;
}

/** Writes a Bangladeshi number the local way: 01700-000001. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+88(0\d{4})(\d{6})$/, '$1-$2');
}
