import type { Push, PushReply } from '@jorakhata/domain/sync/protocol';
import { Injectable } from '@nestjs/common';
import { Scribe } from '../books/scribe';
import { World } from '../world';
import { PushBatch } from './push-batch';
import { takeOnce } from './repeats';

@Injectable()
export class Pushes {
  constructor(
    private readonly scribe: Scribe,
    private readonly world: World,
  ) {}

  async take(userId: string, push: Push): Promise<PushReply> {
    const results = await this.scribe.write([userId], (writing) =>
      takeOnce(writing.queries, userId, push, (fresh) =>
        new PushBatch(writing, userId, push.deviceId).take(fresh),
      ),
    );
    return { results, serverTime: this.world.now() };
  }
}
