import { z } from 'zod';

/** Each call names the format of the records and routes that its sender knows. */
export const FORMAT_HEADER = 'x-books-format';
export const API_FORMAT = '2';

/**
 * The content type of a compressed request. `Content-Encoding` cannot say it: with a binary body,
 * React Native drops that header on Android, and compresses a second time on iOS.
 */
export const GZIPPED_JSON = 'application/json+gzip';

/** A shorter body, in either direction, gains less from compression than its headers cost. */
export const COMPRESS_FROM_BYTES = 300;

/** What a command answers when it has nothing else to say, since any proxy can send a bare 200. */
export const doneSchema = z.object({ done: z.literal(true) });

export const healthSchema = z.object({ status: z.literal('ok') });

/** How often an open app checks that the server can still be reached. */
export const HEALTH_PROBE_SECONDS = 300;
