import { id as idSchema } from '@jorakhata/domain/fields/stored';
import {
  type MissedRecord,
  missedRecordSchema,
  type TakeIn,
  takeInSchema,
} from '@jorakhata/domain/trade/missed-record';
import { Body, Controller, Param } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { MissedRecords } from './missed-records';

@Controller('links')
export class MissedRecordsController {
  constructor(private readonly missed: MissedRecords) {}

  @Read(
    ':id/missed/:recordId',
    'Show an earlier record that only the partner has',
    missedRecordSchema,
  )
  read(
    @Caller() userId: string,
    @IdParam() id: string,
    @Param('recordId', { schema: idSchema }) recordId: string,
  ): Promise<MissedRecord> {
    return this.missed.read(userId, id, recordId);
  }

  @Command(':id/missed/:recordId', 'Add a record that only the partner has to one’s own books')
  takeIn(
    @Caller() userId: string,
    @IdParam() id: string,
    @Param('recordId', { schema: idSchema }) recordId: string,
    @Body({ schema: takeInSchema }) body: TakeIn,
  ): Promise<void> {
    return this.missed.takeIn(userId, id, recordId, body);
  }
}
