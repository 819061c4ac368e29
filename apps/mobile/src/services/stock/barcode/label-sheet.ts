import type { Language } from '@jorakhata/domain/text/language';
import { barcodeSvg } from './bars';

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
