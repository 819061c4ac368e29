import type { OwnType } from '@jorakhata/domain/sync/own-records';
import type { Records } from '@jorakhata/domain/sync/records';
import type { OwnedStore } from '../books/owned-store';
import type { Stored } from '../books/record-reader';
import type { Queries } from '../database/database';

/** One type's records in a push: as the database holds them, and as the push leaves them. */
export class Copies<Type extends OwnType> {
  readonly before = new Map<string, Stored<Records[Type]>>();
  readonly taken = new Map<string, Records[Type]>();
  private missing = new Set<string>();

  constructor(readonly store: OwnedStore<Type>) {}

  /** Reads the records that are written. Of those that others name, it only asks which exist. */
  async load(
    queries: Queries,
    ownerId: string,
    writtenIds: string[],
    namedIds: string[],
  ): Promise<void> {
    for (const stored of await this.store.byIds(queries, ownerId, writtenIds)) {
      this.before.set(stored.record.id, stored);
    }
    this.missing = await this.store.missing(queries, ownerId, namedIds);
  }

  lacks(namedId: string): boolean {
    return this.missing.has(namedId) && !this.taken.has(namedId);
  }
}
