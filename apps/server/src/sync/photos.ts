import type { PhotoPiece, PhotoProgress } from '@jorakhata/domain/sync/photo';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { and, between, eq, gte, ne, notExists, type SQL, sql } from 'drizzle-orm';
import { documents } from '../books/documents.table';
import { products } from '../books/records.table';
import { Database } from '../database/database';
import { photos } from './photos.table';

export const MAX_PHOTO_BYTES = 1024 * 1024;
export const MAX_PHOTOS = 10_000;

function isPhoto(ownerId: string, id: string): SQL | undefined {
  return and(eq(photos.ownerId, ownerId), eq(photos.id, id));
}

/** A photo is found by its owner and its id together, so an id alone opens nothing. */
@Injectable()
export class Photos {
  constructor(private readonly database: Database) {}

  /** A photo never changes: a piece adds only the bytes that follow those already stored. */
  async save(
    ownerId: string,
    id: string,
    { jpeg, offset, size }: PhotoPiece,
  ): Promise<PhotoProgress> {
    const bytes = Buffer.from(jpeg, 'base64');
    const end = offset + bytes.length;
    if (Math.max(end, size ?? 0) > MAX_PHOTO_BYTES)
      throw new Refusal('tooLarge', 'A photo is at most 1 MB');
    const { queries } = this.database;
    if (offset === 0) {
      const others = and(eq(photos.ownerId, ownerId), ne(photos.id, id));
      if ((await queries.$count(photos, others)) >= MAX_PHOTOS)
        throw new Refusal('limitReached', `An account holds at most ${MAX_PHOTOS} photos`);
      await queries.insert(photos).values({ ownerId, id, jpeg: bytes, size }).onConflictDoNothing();
    }

    const stored = sql<number>`length(${photos.jpeg})`;
    await queries
      .update(photos)
      .set({ jpeg: sql`${photos.jpeg} || substr(${bytes}::bytea, ${stored} - ${offset} + 1)` })
      .where(and(isPhoto(ownerId, id), between(stored, offset, end - 1), gte(photos.size, end)));
    const [progress] = await queries
      .select({ offset: stored })
      .from(photos)
      .where(isPhoto(ownerId, id));
    return progress ?? { offset: 0 };
  }

  async read(ownerId: string, id: string): Promise<Buffer> {
    const [photo] = await this.database.queries.select().from(photos).where(isPhoto(ownerId, id));
    if (!photo || photo.jpeg.length < (photo.size ?? 0))
      throw new Refusal('notFound', 'No such photo');
    return photo.jpeg;
  }

  /** Deletes a photo unless a record still uses it, as when its removal lost a conflict. */
  async release(ownerId: string, id: string): Promise<void> {
    const { queries } = this.database;
    const isUnused = [products, documents].map((table) =>
      notExists(
        queries
          .select({ id: table.id })
          .from(table)
          .where(and(eq(table.ownerId, ownerId), eq(table.photoId, id))),
      ),
    );
    await queries.delete(photos).where(and(isPhoto(ownerId, id), ...isUnused));
  }
}
