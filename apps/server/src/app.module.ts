import { type DynamicModule, Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AuthModule } from './account/auth.module';
import { BooksWriter } from './books/books-writer';
import { Wakeups } from './books/wakeups';
import { Database } from './database/database';
import { ServerEnvironment } from './environment';
import { GroupsModule } from './groups/groups.module';
import { HealthController } from './http/health.controller';
import { RateLimits } from './http/rate-limits';
import { LedgerModule } from './ledger/ledger.module';
import { PhotosModule } from './sync/photos.module';
import { SyncModule } from './sync/sync.module';
import { TradeModule } from './trade/trade.module';

/** What every area may inject. */
@Module({})
class CoreModule {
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

@Module({
  imports: [
    AuthModule,
    SyncModule,
    TradeModule,
    LedgerModule,
    GroupsModule,
    PhotosModule,
    AccountModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static in(environment: ServerEnvironment): DynamicModule {
    return { module: AppModule, imports: [CoreModule.in(environment)] };
  }
}
