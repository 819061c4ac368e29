import { type Letterhead, tradingName } from '../../account/profile';
import { toDigitsOf, toLatinDigits } from '../../text/language';
import { html, type Markup } from './markup';
import { type Paper, PAPER_STYLES } from './paper';
import { SCREEN_STYLE } from './screen-style';
import type { Wording } from './wording';

/** What stands under one letterhead: a receipt, a statement or a list. */
export interface Content {
  header: Markup;
  main: Markup;
}

/**
 * A web page, or on paper a page for each content. It loads nothing, so it also prints offline.
 * The empty icon keeps browsers from asking for one.
 */
export function pageOf(
  { language, texts }: Wording,
  letterhead: Letterhead,
  contents: readonly Content[],
  paper?: Paper,
): string {
  const { address, shopPhone } = letterhead;
  const title = tradingName(letterhead);
  const phone = shopPhone && toDigitsOf(language, toLatinDigits(shopPhone));
  const sections = contents.map(
    ({ header, main }) =>
      html`<header>
          <h1>${title}</h1>
          ${
            (address ?? phone) &&
            html`<address>
              <p>${address}</p>
              <p>${phone}</p>
            </address>`
          }
          <div class="subject">${header}</div>
        </header>
        <main>${main}</main>
        <footer>${texts.credit}</footer>`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${paper ? PAPER_STYLES[paper] : SCREEN_STYLE}
        </style>
      </head>
      <body>
        ${paper ? sections.map((section) => html`<section>${section}</section>`) : sections}
      </body>
    </html>`.source;
}
