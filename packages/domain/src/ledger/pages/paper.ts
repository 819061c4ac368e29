import { css, html, type Markup } from './markup';

/** A receipt printer's 58 mm roll, or a sheet. */
export const PAPERS = ['roll', 'a5'] as const;
export type Paper = (typeof PAPERS)[number];

/** In whole points, which is all that Android takes. */
export interface PageSize {
  width: number;
  height: number;
  /** For iOS. Android reads the style sheet's `@page` instead. */
  margins?: Record<'top' | 'bottom' | 'left' | 'right', number>;
}

/** A roll has no length of its own, so a long memo runs on over pages of 210 mm. */
export const PAGE_SIZES: Record<Paper, PageSize> = {
  roll: { width: 164, height: 595, margins: { top: 6, bottom: 6, left: 0, right: 0 } },
  a5: { width: 420, height: 595, margins: { top: 28, bottom: 28, left: 0, right: 0 } },
};

/** Black only, since a thermal printer has no grey. */
const PRINTED = css`
  * {
    margin: 0;
    padding: 0;
  }
  body {
    margin: auto;
    background: #fff;
    color: #000;
    font:
      1rem/1.35 Inter,
      system-ui,
      'Noto Sans Bengali',
      sans-serif;
    overflow-wrap: break-word;
  }
  section + section {
    break-before: page;
  }
  h1,
  address,
  footer {
    font-style: normal;
    text-align: center;
  }
  h1 {
    font-size: 1.5rem;
  }
  small,
  footer {
    display: block;
    font-size: 0.875rem;
  }
  .subject,
  .card {
    margin-top: 0.5rem;
    padding-top: 0.5rem;
    border-top: 1px dashed;
  }
  .subject,
  .warning {
    font-weight: 700;
  }
  li {
    display: flex;
    justify-content: space-between;
    padding: 0.15rem 0;
    break-inside: avoid;
  }
  li > p:first-child {
    flex: 1;
    min-width: 0;
  }
  .figure {
    min-width: min-content;
    max-width: 50%;
    padding-left: 0.5rem;
    text-align: right;
  }
  .sum {
    font-size: 1.125rem;
    font-weight: 700;
  }
  li + .sum {
    margin-top: 0.25rem;
    border-top: 1px solid;
  }
  .signatures {
    display: flex;
    justify-content: space-between;
    padding-top: 3rem;
    break-inside: avoid;
  }
  .signatures small {
    width: 45%;
    border-top: 1px solid;
    text-align: center;
  }
  footer {
    margin-top: 1rem;
  }
`;

/** A 58 mm printer reaches only the middle 48 mm. */
const ROLL = css`
  @page {
    margin: 2mm 0;
  }
  html {
    font-size: 8pt;
  }
  body {
    max-width: 48mm;
  }
`;

const A5 = css`
  @page {
    margin: 10mm 0;
  }
  html {
    font-size: 10pt;
  }
  body {
    max-width: 124mm;
  }
  .goods {
    display: grid;
    grid-template-columns: 55% 45%;
  }
  .goods small {
    font-size: 1rem;
    text-align: right;
  }
  .goods + .figure {
    width: 22%;
  }
  .signatures small {
    width: 30%;
  }
`;

export const PAPER_STYLES: Record<Paper, Markup> = {
  roll: html`${PRINTED}${ROLL}`,
  a5: html`${PRINTED}${A5}`,
};
