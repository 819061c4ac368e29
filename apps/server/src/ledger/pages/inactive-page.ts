import { frame } from './frame';
import { html } from './markup';
import { TEXTS } from './texts';
import { WORDING } from './wording';

/** In both languages, so that it tells nothing of whose link it was, or whether there was one. */
export const INACTIVE_PAGE = frame(WORDING.en, {
  title: TEXTS.en.inactive,
  header: html`<p lang="bn"><b>${TEXTS.bn.inactive}</b></p>`,
  main: html`<p class="card">${TEXTS.en.inactiveAdvice}</p>
    <p class="card" lang="bn">${TEXTS.bn.inactiveAdvice}</p>`,
});
