import { MAX_BODY_BYTES } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { GZIPPED_JSON } from '@jorakhata/domain/sync/wire';
import type { FastifyInstance } from 'fastify';
import { gunzip } from 'node:zlib';

/** Lets any route take its JSON compressed. The limit on a body also holds once it is unpacked. */
export function acceptGzippedJson(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<Buffer>(GZIPPED_JSON, { parseAs: 'buffer' }, (request, body, done) =>
    gunzip(body, { maxOutputLength: MAX_BODY_BYTES }, (error, json) => {
      if (error instanceof RangeError) done(new Refusal('tooLarge', 'The body is too large'));
      else if (error) done(new Refusal('malformed', 'The body is not valid gzip'));
      else void parseJson(request, json.toString(), done);
    }),
  );
}
