import {
  type DeletionAnswer,
  deletionAnswerSchema,
  type DeletionQuestion,
  deletionQuestionSchema,
} from '@jorakhata/domain/account/deletion';
import { Body, Controller } from '@nestjs/common';
import { Caller, Public } from '../http/access';
import { Command } from '../http/routing';
import { AccountDeletion } from './account-deletion';

@Controller('account')
export class AccountController {
  constructor(private readonly deletion: AccountDeletion) {}

  @Command('delete', 'Delete the account and its books. Partners keep their own side.')
  delete(@Caller() userId: string): Promise<void> {
    return this.deletion.delete(userId);
  }

  @Public()
  @Command(
    'was-deleted',
    'Tell a signed-out phone whether to erase the books that it kept',
    deletionAnswerSchema,
  )
  wasDeleted(
    @Body({ schema: deletionQuestionSchema }) body: DeletionQuestion,
  ): Promise<DeletionAnswer> {
    return this.deletion.confirm(body.userId);
  }
}
