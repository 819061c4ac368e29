import { escapeUTF8 } from 'entities/escape';

export interface Markup {
  readonly source: string;
}

type Part = Markup | readonly Markup[] | string | false | null | undefined;

/** Every string put into the template is escaped, so users' text can only ever be text. */
export function html(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: String.raw({ raw: fixed }, ...parts.map(sourceOf)) };
}

/** It takes no values, since nothing escapes them inside a style sheet. */
export function css(fixed: TemplateStringsArray): Markup {
  return html(fixed);
}

function sourceOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return escapeUTF8(part);
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}
