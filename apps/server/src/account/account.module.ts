import { Module } from '@nestjs/common';
import { AccountDeletion } from './account-deletion';
import { AccountController } from './account.controller';

@Module({ controllers: [AccountController], providers: [AccountDeletion] })
export class AccountModule {}
