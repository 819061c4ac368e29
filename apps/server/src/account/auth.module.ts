import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthController } from './auth.controller';
import { SessionGuard } from './session.guard';
import { Sessions } from './sessions';
import { SignIn } from './sign-in';

@Module({
  controllers: [AuthController],
  providers: [SignIn, Sessions, { provide: APP_GUARD, useClass: SessionGuard }],
})
export class AuthModule {}
