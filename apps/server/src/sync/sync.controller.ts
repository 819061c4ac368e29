import {
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  pullReplySchema,
  type Push,
  type PushReply,
  pushReplySchema,
  pushSchema,
  type ServerTime,
  serverTimeSchema,
} from '@jorakhata/domain/sync/protocol';
import { Body, Controller, Header, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ServerEnvironment } from '../environment';
import { Caller } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { Conflicts } from './conflicts';
import { Pulls } from './pulls';
import { PushTurns } from './push-turns';
import { Pushes } from './pushes';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushes: Pushes,
    private readonly turns: PushTurns,
    private readonly pulls: Pulls,
    private readonly conflicts: Conflicts,
    private readonly environment: ServerEnvironment,
  ) {}

  @Read('time', 'Give the time, for a phone to check its clock before it sends', serverTimeSchema)
  @Header('cache-control', 'no-store')
  time(): ServerTime {
    return { serverTime: this.environment.now() };
  }

  @Command('push', 'Store a phone’s queued writes, each of them once', pushReplySchema)
  async push(
    @Caller() userId: string,
    @Body({ schema: z.compile(pushSchema) }) push: Push,
  ): Promise<PushReply> {
    const reply = await this.turns.run(userId, () => this.pushes.take(userId, push));
    return {
      ...reply,
      page: push.pull && (await this.pulls.page(userId, { ...push.pull, wait: 0 })),
    };
  }

  @Read('pull', 'Give the records changed since a version, or wait for some', pullReplySchema)
  @Header('cache-control', 'no-store')
  pull(
    @Caller() userId: string,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<PullReply> {
    const hangUp = new Promise<void>((resolve) => reply.raw.once('close', resolve));
    return this.pulls.page(userId, query, hangUp);
  }

  @Command('conflicts/:id/resolve', 'Take a losing copy off the review list')
  resolve(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.conflicts.resolve(userId, id);
  }
}
