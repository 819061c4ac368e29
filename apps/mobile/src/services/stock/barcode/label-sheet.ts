import { isGtin } from '@jorakhata/domain/stock/barcode/gtin';
import type { Language } from '@jorakhata/domain/text/language';
import JsBarcode from 'jsbarcode';

export interface Label {
  name: string;
  price: string;
  code: string;
}

export const LABELS_PER_PAGE = 40;

/** Four across and ten down fill A4. Labels flow, so other paper only changes how many fit. */
const STYLE = `
@page { margin: 8mm }
body { margin: 0; font: 0/0 sans-serif, 'Noto Sans Bengali'; color: black; background: white }
figure { display: inline-block; box-sizing: border-box; width: 48mm; height: 27.5mm; margin: 0;
  padding: 0.8mm; border: 0.1mm dashed silver; text-align: center; vertical-align: top;
  break-inside: avoid; overflow: hidden }
p { margin: 0; font-size: 8pt; line-height: 4.2mm; white-space: nowrap; overflow: hidden;
  text-overflow: ellipsis }
.price { font-size: 10pt; line-height: 5mm; font-weight: bold }
svg { display: block; max-width: 100%; height: 11.5mm; margin: 0.6mm auto 0 }`;

/** A page that needs no network, script or font of its own. */
export function labelSheet(labels: readonly Label[], copies: number, language: Language): string {
  const figures = labels.map((label) => figureOf(label).repeat(copies)).join('');
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${STYLE}</style>`;
  return `<!doctype html><html lang="${language}"><head>${head}</head><body>${figures}</body></html>`;
}

function figureOf({ name, price, code }: Label): string {
  const heading = `<p>${asText(name)}</p><p class="price">${asText(price)}</p>`;
  return `<figure>${heading}${barcodeSvg(code)}<p>${asText(code)}</p></figure>`;
}

function asText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

const RETAIL_FORMATS: Partial<Record<number, string>> = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };

/** The blank that a reader needs on each side, in modules. */
const QUIET_ZONE = 11;
const MODULE_MM = 0.36;

/** Code 128 has only ASCII. Longer codes would need bars under 0.2 mm to fit a label. */
export function isPrintable(code: string): boolean {
  return /^([ -~]{1,15}|\d{1,26})$/.test(code);
}

function barcodeSvg(code: string): string {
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
