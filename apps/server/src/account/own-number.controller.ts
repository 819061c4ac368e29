import { type EarlierBooks, earlierBooksSchema } from '@jorakhata/domain/account/access';
import { type NumberChange, numberChangeSchema } from '@jorakhata/domain/account/sign-in';
import { Body, Controller, Header } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, Read } from '../http/routing';
import { OwnNumber } from './own-number';

@Controller('account/number')
export class OwnNumberController {
  constructor(private readonly number: OwnNumber) {}

  @Command('change', 'Move the account to a number, proven by a code from /auth/request-code')
  change(
    @Caller() userId: string,
    @Body({ schema: numberChangeSchema }) body: NumberChange,
  ): Promise<void> {
    return this.number.change(userId, body);
  }

  @Read('earlier', 'Tell whether the number has earlier books to claim', earlierBooksSchema)
  @Header('cache-control', 'no-store')
  async earlier(@Caller() userId: string): Promise<EarlierBooks> {
    return { hasEarlierBooks: await this.number.hasEarlierBooks(userId) };
  }
}
