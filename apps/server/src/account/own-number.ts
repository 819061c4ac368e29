import type { NumberChange } from '@jorakhata/domain/account/sign-in';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { BooksWriter } from '../books/books-writer';
import { phoneOfUser, userWithPhone } from '../books/phone-owner';
import { Database } from '../database/database';
import { ServerEnvironment } from '../environment';
import { formerHolders, leaveNumber, undoLeaving } from './former-numbers';
import { giveNumber } from './number-moves';
import { SignInCodes } from './sign-in-codes';

@Injectable()
export class OwnNumber {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
    private readonly codes: SignInCodes,
    private readonly environment: ServerEnvironment,
  ) {}

  async change(userId: string, change: NumberChange): Promise<void> {
    const refusal = await this.writer.write([userId], async (transaction) => {
      const wrongCode = await this.codes.spend(transaction.queries, change);
      const holderId = await userWithPhone(transaction.queries, change.phone);
      // A repeat finds its code spent, and the number already changed.
      if (wrongCode) return holderId === userId ? undefined : wrongCode;
      // Throwing rolls back, which leaves the code good for the user's answer.
      if (holderId && holderId !== userId && !change.takesOver)
        throw new Refusal('numberInUse', 'Other books have that number');
      const oldPhone = await phoneOfUser(transaction.queries, userId);
      const isReturn =
        holderId === userId || (await undoLeaving(transaction, userId, change.phone));
      if (oldPhone && !isReturn) await leaveNumber(transaction, userId, oldPhone);
      await giveNumber(transaction, userId, change.phone);
      return undefined;
    });
    if (refusal) throw refusal;
  }

  /** Whether books that once had this user's number can still be claimed with it. */
  async hasEarlierBooks(userId: string): Promise<boolean> {
    const { queries } = this.database;
    const phone = await phoneOfUser(queries, userId);
    const earlier = phone ? await formerHolders(queries, phone, this.environment.now()) : [];
    return earlier.some(({ id }) => id !== userId);
  }
}
