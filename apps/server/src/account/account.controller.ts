import { Controller } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command } from '../http/routing';
import { AccountDeletion } from './account-deletion';

@Controller('account')
export class AccountController {
  constructor(private readonly deletion: AccountDeletion) {}

  @Command('delete', 'Delete the account and its books. Partners keep their own side.')
  delete(@Caller() userId: string): Promise<void> {
    return this.deletion.delete(userId);
  }
}
