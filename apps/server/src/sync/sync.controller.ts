import {
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  type Push,
  type PushReply,
  pushSchema,
} from '@jorakhata/domain/sync/protocol';
import { Body, Controller, Get, Header, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Caller } from '../http/access';
import { Command, IdParam } from '../http/routing';
import { Conflicts } from './conflicts';
import { Pulls } from './pulls';
import { Pushes } from './pushes';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushes: Pushes,
    private readonly pulls: Pulls,
    private readonly conflicts: Conflicts,
  ) {}

  @Command('push')
  push(@Caller() userId: string, @Body({ schema: pushSchema }) push: Push): Promise<PushReply> {
    return this.pushes.take(userId, push);
  }

  @Get('pull')
  @Header('cache-control', 'no-store')
  pull(
    @Caller() userId: string,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<PullReply> {
    const hangUp = new Promise<void>((resolve) => reply.raw.once('close', resolve));
    return this.pulls.page(userId, query, hangUp);
  }

  @Command('conflicts/:id/resolve')
  resolve(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.conflicts.resolve(userId, id);
  }
}
