import { isGtin } from '@jorakhata/domain/stock/barcode/gtin';
import JsBarcode from 'jsbarcode';

const RETAIL_FORMATS: Partial<Record<number, string>> = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };

/** The blank that a reader needs on each side, in modules. */
const QUIET_ZONE = 11;
const MODULE_MM = 0.36;

/** Code 128 has only ASCII. Longer codes would need bars under 0.2 mm to fit a label. */
export function isPrintable(code: string): boolean {
  return /^([ -~]{1,15}|\d{1,26})$/.test(code);
}

export function barcodeSvg(code: string): string {
  const format = (isGtin(code) && RETAIL_FORMATS[code.length]) || 'CODE128';
  const drawn: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(drawn, code, { format, flat: true });

  const modules = drawn.encodings.map(({ data }) => data).join('');
  const path = [...modules.matchAll(/1+/g)]
    .map(({ 0: bar, index }) => `M${QUIET_ZONE + index} 0h${bar.length}v1h-${bar.length}z`)
    .join('');
  const width = modules.length + 2 * QUIET_ZONE;
  const size = `viewBox="0 0 ${width} 1" width="${(width * MODULE_MM).toFixed(2)}mm"`;
  return `<svg ${size} preserveAspectRatio="none"><path d="${path}"/></svg>`;
}
