import { type DynamicModule, Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AuthModule } from './account/auth.module';
import { CoreModule } from './core.module';
import type { ServerEnvironment } from './environment';
import { GroupsModule } from './groups/groups.module';
import { HealthController } from './http/health.controller';
import { LedgerModule } from './ledger/ledger.module';
import { PhotosModule } from './sync/photos.module';
import { SyncModule } from './sync/sync.module';
import { TradeModule } from './trade/trade.module';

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
