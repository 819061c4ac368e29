import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { Scribe } from '../books/scribe';
import { stores } from '../books/stores';

@Injectable()
export class Conflicts {
  constructor(private readonly scribe: Scribe) {}

  /** Takes a losing copy off the review list of all the user's phones. */
  resolve(userId: string, id: string): Promise<void> {
    return this.scribe.write([userId], async (writing) => {
      const conflict = await stores.conflict.find(writing.queries, userId, id);
      if (!conflict) throw new Refusal('notFound', 'No such conflict');
      await stores.conflict.save(writing, userId, [
        { ...conflict, resolved: true, updatedAt: writing.now },
      ]);
    });
  }
}
