import { html, type Markup } from './markup';
import { STYLE } from './style';
import type { Wording } from './wording';

/** Whose page it is, for whom, and in which language. */
export interface Letterhead {
  shopName: string;
  contactName?: string;
  wording: Wording;
}

interface Content {
  title: string;
  header: Markup;
  main: Markup;
}

/** The empty icon keeps browsers from asking for one. */
export function frame({ language, texts }: Wording, { title, header, main }: Content): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          ${header}
        </header>
        <main>${main}</main>
        <footer>${texts.credit}</footer>
      </body>
    </html>`.source;
}
