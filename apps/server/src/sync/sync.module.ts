import { Module } from '@nestjs/common';
import { Conflicts } from './conflicts';
import { Pulls } from './pulls';
import { Pushes } from './pushes';
import { SyncController } from './sync.controller';

@Module({ controllers: [SyncController], providers: [Pushes, Pulls, Conflicts] })
export class SyncModule {}
