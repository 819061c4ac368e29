import { Module } from '@nestjs/common';
import { Conflicts } from './conflicts';
import { Pulls } from './pulls';
import { PushTurns } from './push-turns';
import { Pushes } from './pushes';
import { SyncController } from './sync.controller';

@Module({ controllers: [SyncController], providers: [Pushes, PushTurns, Pulls, Conflicts] })
export class SyncModule {}
