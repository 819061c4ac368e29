import type { Push, PushReply, Write, WriteResult } from '@jorakhata/domain/sync/protocol';
import { Injectable } from '@nestjs/common';
import { and, between, eq } from 'drizzle-orm';
import { BooksWriter } from '../books/books-writer';
import { bulkUpsert } from '../database/bulk-upsert';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { devices, untakenWrites } from './devices.table';
import { PushBatch } from './push-batch';

const upsertDevices = bulkUpsert(devices, ['ownerId', 'id']);

const findDevice = prepared((queries, param: Param<{ ownerId: string; deviceId: string }>) =>
  queries
    .select({ lastSeq: devices.lastSeq })
    .from(devices)
    .where(and(eq(devices.ownerId, param('ownerId')), eq(devices.id, param('deviceId')))),
);

@Injectable()
export class Pushes {
  constructor(private readonly writer: BooksWriter) {}

  async take(userId: string, push: Push): Promise<PushReply> {
    const results = await this.writer.write([userId], (transaction) =>
      applyOnce(transaction.queries, userId, push, (fresh) =>
        new PushBatch(transaction, userId, push.deviceId).take(fresh),
      ),
    );
    return { results };
  }
}

/** Applies only the writes that this phone has not sent before. Repeats get their first answer. */
async function applyOnce(
  queries: Queries,
  ownerId: string,
  { deviceId, writes }: Push,
  take: (fresh: Write[]) => Promise<WriteResult[]>,
): Promise<WriteResult[]> {
  const [device] = await findDevice(queries, { ownerId, deviceId });
  const takenSeq = device?.lastSeq ?? 0;
  const repeated = writes.filter(({ seq }) => seq <= takenSeq).map(({ seq }) => seq);
  const earlier = await firstAnswers(queries, ownerId, deviceId, repeated);

  const fresh = writes.slice(repeated.length);
  const lastSeq = fresh.at(-1)?.seq;
  if (lastSeq === undefined) return earlier;

  const results = await take(fresh);
  await upsertDevices(queries, [{ ownerId, id: deviceId, lastSeq }]);
  const untaken = results
    .filter(({ status }) => status !== 200)
    .map(({ seq, status, refusal }) => ({ ...refusal, ownerId, deviceId, seq, status }));
  if (untaken.length > 0) await queries.insert(untakenWrites).values(untaken);
  return [...earlier, ...results];
}

async function firstAnswers(
  queries: Queries,
  ownerId: string,
  deviceId: string,
  seqs: number[],
): Promise<WriteResult[]> {
  if (seqs.length === 0) return [];
  const untaken = await queries
    .select()
    .from(untakenWrites)
    .where(
      and(
        eq(untakenWrites.ownerId, ownerId),
        eq(untakenWrites.deviceId, deviceId),
        between(untakenWrites.seq, Math.min(...seqs), Math.max(...seqs)),
      ),
    );
  return seqs.map((seq) => {
    const { status = 200, code, message } = untaken.find((write) => write.seq === seq) ?? {};
    return code ? { seq, status, refusal: { code, message: message ?? '' } } : { seq, status };
  });
}
