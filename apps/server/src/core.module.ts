import { type DynamicModule, Module } from '@nestjs/common';
import { BooksWriter } from './books/books-writer';
import { Wakeups } from './books/wakeups';
import { Database } from './database/database';
import { ServerEnvironment } from './environment';
import { RateLimits } from './http/rate-limits';

/** What every area may inject. */
@Module({})
export class CoreModule {
  static in(environment: ServerEnvironment): DynamicModule {
    const services = [Database, BooksWriter, Wakeups, RateLimits];
    return {
      module: CoreModule,
      global: true,
      providers: [{ provide: ServerEnvironment, useValue: environment }, ...services],
      exports: [ServerEnvironment, ...services],
    };
  }
}
