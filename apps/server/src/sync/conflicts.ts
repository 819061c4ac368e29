import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { BooksWriter } from '../books/books-writer';
import { stores } from '../books/stores';

@Injectable()
export class Conflicts {
  constructor(private readonly writer: BooksWriter) {}

  /** Takes a losing copy off the review list of all the user's phones. */
  resolve(userId: string, id: string): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const conflict = await stores.conflict.find(transaction.queries, userId, id);
      if (!conflict) throw new Refusal('notFound', 'No such conflict');
      await stores.conflict.save(transaction, userId, [
        { ...conflict, resolved: true, updatedAt: transaction.now },
      ]);
    });
  }
}
