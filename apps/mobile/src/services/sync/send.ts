import {
  MAX_PUSH_WRITES,
  type Push,
  pushReplySchema,
  type PullReply,
  type Write,
} from '@jorakhata/domain/sync/protocol';
import type { RefusalCode } from '@jorakhata/domain/sync/refusal';
import { doneSchema } from '@jorakhata/domain/sync/wire';
import { acceptManyReplySchema, MAX_ACCEPTANCES } from '@jorakhata/domain/trade/accept-many';
import { z } from 'zod';
import { markAnswered, type QueuedItem, queueRequest, readOutbox } from '@/database/outbox';
import { DamagedStore } from '@/database/storage/damage';
import type { QueuedRequest } from '@/database/tables';
import { parseReply, Unreachable } from '../api';
import { BatchSize } from './batch-size';
import { checkClock } from './check-clock';
import type { SyncContext } from './context';
import { uploadOf } from './photo-uploads';
import { pullEnvelopeSchema } from './receive';
import { finalRefusalOf, isRefusal } from './refusals';

/** Before compression. One longer write still goes alone. */
const MAX_PUSH_CHARS = 200_000;

const pushEnvelopeSchema = pushReplySchema.extend({ page: pullEnvelopeSchema.optional() });
/** A queued call is answered with "done", or with the record that it changed. */
const callReplySchema = z.union([doneSchema, z.object({ id: z.string(), updatedAt: z.int() })]);

interface Answer {
  /** The last item that was answered. */
  seq: number;
  refusals: ReadonlyMap<number, RefusalCode | undefined>;
  page?: PullReply;
}

interface SendOptions {
  /** A pull to make within the push, if that push empties the outbox. */
  pull?: Push['pull'];
  signal?: AbortSignal;
}

/** Sends the outbox in order, except that everything else goes ahead of photos. */
export class Sender {
  private readonly chars: BatchSize;

  constructor(private readonly context: SyncContext) {
    this.chars = new BatchSize(context.device, MAX_PUSH_CHARS);
  }

  /** Sends the next call or batch. Gives the pulled page, if it got one. */
  async sendNext(options: SendOptions): Promise<PullReply | undefined> {
    await checkClock(this.context, options.signal);
    const { books, clock } = this.context;
    const { answeredSeq } = books.state.getState().position;
    const [first] = await readOutbox(books.read, answeredSeq, 1);
    if (!first) throw new DamagedStore('The outbox has lost its next item');

    const batch = await this.batchFrom(first);
    const { seq, refusals, page } = await this.send(batch, options);

    const answered = batch.filter((queued) => queued.seq <= seq);
    const refused = answered.flatMap((queued) => {
      const code = refusals.get(queued.seq);
      return code ? { ...queued, code, at: clock.now() } : [];
    });
    await books.transact(async (transaction) => {
      await markAnswered(transaction, seq, refused);
      for (const { item } of answered) {
        const upload = uploadOf(item);
        if (upload) await queueRequest(transaction, upload, []);
      }
    });
    return page;
  }

  /**
   * What goes in one request: a call, a run of acceptances, or a run of writes. Photos among the
   * writes then move to the back of the outbox.
   */
  private async batchFrom(first: QueuedItem): Promise<QueuedItem[]> {
    const kind = kindOf(first);
    if (kind === 'call') return [first];
    const limit = kind === 'write' ? MAX_PUSH_WRITES : MAX_ACCEPTANCES;
    const queue = await readOutbox(this.context.books.read, first.seq - 1, limit);
    let chars = 0;
    const end = queue.findIndex((queued, index) => {
      chars += JSON.stringify(queued.item).length;
      return kindOf(queued) !== kind || (index > 0 && chars > this.chars.current);
    });
    return queue.slice(0, end < 0 ? undefined : end);
  }

  private async send(batch: readonly QueuedItem[], options: SendOptions): Promise<Answer> {
    const seq = Math.max(...batch.map((queued) => queued.seq));
    const [call, ...more] = batch.flatMap((queued) => callOf(queued) ?? []);
    if (call && more.length === 0) return this.sendCall(seq, call, options);
    try {
      return await (call ? this.acceptMany(seq, batch, options) : this.push(seq, batch, options));
    } catch (error) {
      // Only these two refusals are caused by the batch's contents, so only they call for splitting it.
      if (!isRefusal(error, 'invalid', 'tooLarge')) throw error;
      if (batch.length > 1) return this.send(batch.slice(0, batch.length / 2), options);
      return { seq, refusals: new Map([[seq, error.code]]) };
    }
  }

  private async push(
    seq: number,
    batch: readonly QueuedItem[],
    options: SendOptions,
  ): Promise<Answer> {
    const { deviceId, queuedSeq } = this.context.books.state.getState().position;
    const writes = batch.flatMap(writeOf);
    if (writes.length === 0) return { seq, refusals: new Map() };

    const body: Push = { deviceId, writes, pull: seq === queuedSeq ? options.pull : undefined };
    return this.chars.measure(JSON.stringify(writes).length, () =>
      this.sendPush(seq, body, options),
    );
  }

  private async acceptMany(
    seq: number,
    batch: readonly QueuedItem[],
    { signal }: SendOptions,
  ): Promise<Answer> {
    const acceptances = batch.map(callOf).map((call) => ({ ...call?.body, id: call?.subjectId }));
    const body = { acceptances };
    const reply = await this.chars.measure(JSON.stringify(body).length, () =>
      this.context.api({ method: 'POST', path: '/links/orders/accept', body, signal }),
    );
    const { results } = parseReply(acceptManyReplySchema, reply);
    if (results.length !== batch.length) throw new Unreachable('An acceptance was not answered');
    const codes = batch.map(
      (queued, index) => [queued.seq, results[index]?.refusal?.code] as const,
    );
    return { seq, refusals: new Map(codes) };
  }

  private async sendPush(seq: number, body: Push, { signal }: SendOptions): Promise<Answer> {
    const { api } = this.context;
    const reply = await api({ method: 'POST', path: '/sync/push', body, signal });
    const { answered, untaken, page } = parseReply(pushEnvelopeSchema, reply);
    if (answered !== body.writes.length) throw new Unreachable('A write was not answered');
    const refusals = new Map(untaken.map((write) => [write.seq, write.refusal?.code]));
    return { seq, refusals, page };
  }

  private async sendCall(
    seq: number,
    { path, body }: QueuedRequest,
    { signal }: SendOptions,
  ): Promise<Answer> {
    try {
      parseReply(callReplySchema, await this.context.api({ method: 'POST', path, body, signal }));
      return { seq, refusals: new Map() };
    } catch (error) {
      return { seq, refusals: new Map([[seq, finalRefusalOf(error)]]) };
    }
  }
}

function kindOf(queued: QueuedItem): 'write' | 'acceptance' | 'call' {
  const call = callOf(queued);
  if (!call) return 'write';
  return call.path === `/links/orders/${call.subjectId}/accept` ? 'acceptance' : 'call';
}

/** The item's request, if it is a queued call other than a photo's upload. */
function callOf({ item }: QueuedItem): QueuedRequest | undefined {
  return 'request' in item && !uploadOf(item) ? item.request : undefined;
}

function writeOf({ seq, item }: QueuedItem): Write[] {
  if (!('write' in item)) return [];
  const { write, ...basis } = item;
  return [{ seq, ...basis, ...write }];
}
