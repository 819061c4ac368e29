import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { and, eq, ne, notExists, type SQL } from 'drizzle-orm';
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

  /** A photo never changes, so a repeated upload keeps the first. */
  async save(ownerId: string, id: string, jpeg: Buffer): Promise<void> {
    if (jpeg.length > MAX_PHOTO_BYTES) throw new Refusal('tooLarge', 'A photo is at most 1 MB');
    const { queries } = this.database;
    const others = and(eq(photos.ownerId, ownerId), ne(photos.id, id));
    if ((await queries.$count(photos, others)) >= MAX_PHOTOS) {
      throw new Refusal('limitReached', `An account holds at most ${MAX_PHOTOS} photos`);
    }
    await queries.insert(photos).values({ ownerId, id, jpeg }).onConflictDoNothing();
  }

  async read(ownerId: string, id: string): Promise<Buffer> {
    const [photo] = await this.database.queries.select().from(photos).where(isPhoto(ownerId, id));
    if (!photo) throw new Refusal('notFound', 'No such photo');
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
