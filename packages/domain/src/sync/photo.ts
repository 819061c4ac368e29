import { z } from 'zod';

/** The bytes FF D8 FF, which every JPEG starts with, in base64. */
const JPEG_START = '/9j/';

export const photoSchema = z.object({ jpeg: z.base64().startsWith(JPEG_START) });

/** A photo is uploaded in pieces, so that other calls can pass and a dropped one loses little. */
export const photoPieceSchema = z
  .object({
    jpeg: z.base64(),
    offset: z.int32().min(0).default(0).describe('How many of the photo’s bytes come before these'),
    size: z.int32().min(1).optional().describe('The whole photo’s bytes, if these are not all'),
  })
  .refine(({ jpeg, offset }) => offset > 0 || jpeg.startsWith(JPEG_START), 'Not a JPEG');

export const photoProgressSchema = z.object({
  offset: z.int().min(0).describe('How many bytes the server has, and so where to carry on'),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoPiece = z.infer<typeof photoPieceSchema>;
export type PhotoProgress = z.infer<typeof photoProgressSchema>;

/** About `length` bytes of a photo from `offset`, cut where base64 has 4 characters for 3 bytes. */
export function pieceOf(jpeg: string, offset: number, length: number): Required<PhotoPiece> {
  const [start, end] = [Math.floor(offset / 3), Math.ceil((offset + length) / 3)];
  const padding = jpeg.endsWith('==') ? 2 : Number(jpeg.endsWith('='));
  return {
    jpeg: jpeg.slice(start * 4, end * 4),
    offset: start * 3,
    size: (jpeg.length / 4) * 3 - padding,
  };
}
