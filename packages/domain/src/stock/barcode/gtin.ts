/** The digit that ends an EAN, UPC or ITF-14 number, given those before it. */
export function checkDigitOf(digits: string): string {
  let sum = 0;
  for (let place = 1; place <= digits.length; place++) {
    sum += Number(digits[digits.length - place]) * (place % 2 === 1 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

export function hasGtinLength(code: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(code);
}

/** A product number as EAN-8, UPC-A, EAN-13 or ITF-14 writes it, with the right check digit. */
export function isGtin(code: string): boolean {
  return hasGtinLength(code) && code.endsWith(checkDigitOf(code.slice(0, -1)));
}

/** The UPC-A number that a UPC-E code is short for. Its seventh digit says where the zeros go. */
export function expandUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) return undefined;
  const layout = Number(code[6]);
  const digits = code.slice(0, 6);
  const body =
    layout <= 2
      ? `${digits.slice(0, 3)}${layout}0000${digits.slice(3)}`
      : layout <= 4
        ? `${digits.slice(0, layout + 1)}00000${digits.slice(layout + 1)}`
        : `${digits}0000${layout}`;
  const expanded = body + code.slice(-1);
  return isGtin(expanded) ? expanded : undefined;
}
