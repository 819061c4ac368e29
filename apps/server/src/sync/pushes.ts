import type { Push, PushReply } from '@jorakhata/domain/sync/protocol';
import { Injectable } from '@nestjs/common';
import { BooksWriter } from '../books/books-writer';
import { ServerEnvironment } from '../environment';
import { PushBatch } from './push-batch';
import { takeOnce } from './repeats';

@Injectable()
export class Pushes {
  constructor(
    private readonly writer: BooksWriter,
    private readonly environment: ServerEnvironment,
  ) {}

  async take(userId: string, push: Push): Promise<PushReply> {
    const results = await this.writer.write([userId], (transaction) =>
      takeOnce(transaction.queries, userId, push, (fresh) =>
        new PushBatch(transaction, userId, push.deviceId).take(fresh),
      ),
    );
    return { results, serverTime: this.environment.now() };
  }
}
