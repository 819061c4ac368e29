import { z } from 'zod';

/** The bytes FF D8 FF, which every JPEG starts with, in base64. */
const JPEG_START = '/9j/';

/** A photo as it travels between a phone and the server. */
export const photoSchema = z.object({ jpeg: z.base64().startsWith(JPEG_START, 'Not a JPEG') });

export type Photo = z.infer<typeof photoSchema>;
