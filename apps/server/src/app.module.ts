import { type DynamicModule, Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { CoreModule } from './core.module';
import { GroupsModule } from './groups/groups.module';
import { HealthController } from './http/health.controller';
import { LinksModule } from './links/links.module';
import { PhotosModule } from './photos/photos.module';
import { StatementsModule } from './statements/statements.module';
import { SyncModule } from './sync/sync.module';
import type { World } from './world';

@Module({
  imports: [
    AuthModule,
    SyncModule,
    LinksModule,
    StatementsModule,
    GroupsModule,
    PhotosModule,
    AccountModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static in(world: World): DynamicModule {
    return { module: AppModule, imports: [CoreModule.in(world)] };
  }
}
