import type { Push, PushReply, Write, UntakenWrite } from '@jorakhata/domain/sync/protocol';
import { Injectable } from '@nestjs/common';
import { and, between, eq } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { bulkUpsert } from '../database/bulk-upsert';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';
import { inOneStatement } from '../database/one-statement';
import { type Param, prepared } from '../database/prepared';
import { devices, untakenWrites } from './devices.table';
import { PushBatch } from './push-batch';

const upsertDevices = bulkUpsert(devices, ['ownerId', 'id']);

const findRuns = prepared((queries, param: Param<{ ownerId: string; runIds: string[] }>) =>
  queries
    .select({ id: devices.id, lastSeq: devices.lastSeq })
    .from(devices)
    .where(and(eq(devices.ownerId, param('ownerId')), isAnyOf(devices.id, param('runIds')))),
);

@Injectable()
export class Pushes {
  constructor(private readonly writer: BooksWriter) {}

  async take(userId: string, push: Push): Promise<PushReply> {
    const untaken = await this.writer.write([userId], (transaction) =>
      applyOnce(transaction, userId, push, (fresh) =>
        new PushBatch(transaction, userId, push.deviceId).take(fresh),
      ),
    );
    return { answered: push.writes.length, untaken };
  }
}

/** Applies only the writes that have not been sent before. Repeats get their first answer. */
async function applyOnce(
  transaction: BooksTransaction,
  ownerId: string,
  { deviceId, writes }: Push,
  take: (fresh: Write[]) => Promise<UntakenWrite[]>,
): Promise<UntakenWrite[]> {
  const { queries } = transaction;
  const runIdBySeq = new Map(writes.map(({ seq, runId = deviceId }) => [seq, runId]));
  const runOf = (seq: number): string => runIdBySeq.get(seq) ?? deviceId;
  const runs = await findRuns(queries, { ownerId, runIds: [...new Set(runIdBySeq.values())] });
  const takenSeqs = new Map(runs.map(({ id, lastSeq }) => [id, lastSeq]));
  const isRepeat = (seq: number): boolean => seq <= (takenSeqs.get(runOf(seq)) ?? 0);

  const earlier = await firstAnswers(
    queries,
    ownerId,
    [...runIdBySeq.keys()].filter(isRepeat),
    runOf,
  );
  const fresh = writes.filter(({ seq }) => !isRepeat(seq));
  if (fresh.length === 0) return earlier;

  const untaken = await take(fresh);
  const lastSeqs = new Map(fresh.map(({ seq }) => [runOf(seq), seq]));
  const ends = [...lastSeqs].map(([id, lastSeq]) => ({ ownerId, id, lastSeq }));
  await inOneStatement(queries, () => [upsertDevices(queries, ends), transaction.saveVersions()]);
  const rows = untaken.map(({ refusal, ...write }) => ({
    ownerId,
    deviceId: runOf(write.seq),
    ...write,
    ...refusal,
  }));
  if (rows.length > 0) await queries.insert(untakenWrites).values(rows);
  return [...earlier, ...untaken];
}

async function firstAnswers(
  queries: Queries,
  ownerId: string,
  seqs: number[],
  runOf: (seq: number) => string,
): Promise<UntakenWrite[]> {
  if (seqs.length === 0) return [];
  const untaken = await queries
    .select()
    .from(untakenWrites)
    .where(
      and(
        eq(untakenWrites.ownerId, ownerId),
        isAnyOf(untakenWrites.deviceId, [...new Set(seqs.map(runOf))]),
        between(untakenWrites.seq, Math.min(...seqs), Math.max(...seqs)),
      ),
    );
  return untaken
    .filter(({ seq, deviceId }) => seqs.includes(seq) && deviceId === runOf(seq))
    .map(({ seq, status, code, message }) =>
      code ? { seq, status, refusal: { code, message: message ?? '' } } : { seq, status },
    );
}
