import { type DynamicModule, Module } from '@nestjs/common';
import { Scribe } from './books/scribe';
import { Wakeups } from './books/wakeups';
import { Database } from './database/database';
import { RateLimits } from './limits/rate-limits';
import { World } from './world';

/** What every area may inject. */
@Module({})
export class CoreModule {
  static in(world: World): DynamicModule {
    const services = [Database, Scribe, Wakeups, RateLimits];
    return {
      module: CoreModule,
      global: true,
      providers: [{ provide: World, useValue: world }, ...services],
      exports: [World, ...services],
    };
  }
}
