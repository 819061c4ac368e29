import { MAX_BODY_BYTES } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { GZIPPED_JSON } from '@jorakhata/domain/sync/wire';
import type { FastifyInstance } from 'fastify';
import { gunzipSync } from 'node:zlib';

/** Lets any route take its JSON compressed. The limit on a body also holds once it is unpacked. */
export function acceptGzippedJson(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<Buffer>(
    GZIPPED_JSON,
    { parseAs: 'buffer' },
    (request, body, done) => {
      let json: string;
      try {
        // Unpacking takes less time than parsing, or than a hand-over to another thread.
        json = gunzipSync(body, { maxOutputLength: MAX_BODY_BYTES }).toString();
      } catch (error) {
        if (error instanceof RangeError)
          return done(new Refusal('tooLarge', 'The body is too large'));
        return done(new Refusal('malformed', 'The body is not valid gzip'));
      }
      void parseJson(request, json, done);
    },
  );
}
