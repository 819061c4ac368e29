import { pageOf } from '@jorakhata/domain/ledger/pages/frame';
import { html } from '@jorakhata/domain/ledger/pages/markup';
import { TEXTS } from '@jorakhata/domain/ledger/pages/texts';
import { WORDING } from '@jorakhata/domain/ledger/pages/wording';
import { Controller, HttpStatus, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Public } from '../http/access';
import { NeedsNoFormat } from '../http/format-check';
import { Read } from '../http/routing';
import { PublicPages } from './public-pages';

/** In both languages, so that it tells nothing of whose link it was, or whether there was one. */
const INACTIVE_PAGE = pageOf(WORDING.en, { name: TEXTS.en.inactive }, [
  {
    header: html`<p lang="bn"><b>${TEXTS.bn.inactive}</b></p>`,
    main: html`<p class="card">${TEXTS.en.inactiveAdvice}</p>
      <p class="card" lang="bn">${TEXTS.bn.inactiveAdvice}</p>`,
  },
]);

const querySchema = z.object({ page: z.coerce.number().int().min(1).default(1).catch(1) });

/** Drops what messaging apps and people add after a token, such as a slash or a full stop. */
export function tidyPublicUrl(url: string): string {
  return url.replace(/^\/s(?:\/+|$)([\w-]{0,64})[^?]*/, (_, token: string) => `/s/${token || '-'}`);
}

/** A revoked link must not live on in a cache or an index, and a page may load nothing. */
const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
};

@Public()
@Controller('s')
export class PublicPagesController {
  constructor(private readonly pages: PublicPages) {}

  @Read(
    ':token',
    'Show a shared statement or receipt. An inactive link gets a page with 404.',
    'page',
  )
  @NeedsNoFormat()
  async show(
    @Param('token') token: string,
    @Query({ schema: querySchema }) query: z.infer<typeof querySchema>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const page = await this.pages.find(token, query.page);
    reply.status(page ? HttpStatus.OK : HttpStatus.NOT_FOUND).headers(HEADERS);
    return page ?? INACTIVE_PAGE;
  }
}
