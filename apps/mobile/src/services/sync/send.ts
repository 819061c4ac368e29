import {
  MAX_PUSH_WRITES,
  type Push,
  pushReplySchema,
  type Write,
} from '@jorakhata/domain/sync/protocol';
import { Refusal, type RefusalCode } from '@jorakhata/domain/sync/refusal';
import { markAnswered, type QueuedItem, readOutbox } from '@/database/outbox';
import { DamagedStore } from '@/database/storage/damage';
import type { QueuedRequest } from '@/database/tables';
import type { SyncContext } from './context';

/** Small enough to get through a weak signal before the timeout. One longer write still goes alone. */
const MAX_PUSH_CHARS = 200_000;

const NOT_ABOUT_THE_CALL: readonly RefusalCode[] = ['signedOut', 'cursorAhead'];

type Refusals = Map<number, RefusalCode>;

/** Sends the next request, or the next batch of writes. Returns how many items were answered. */
export async function sendNext(context: SyncContext, signal?: AbortSignal): Promise<number> {
  const { books, clock } = context;
  const { answeredSeq } = books.state.getState().position;
  const [first] = await readOutbox(books.read, answeredSeq, 1);
  if (!first) throw new DamagedStore('The outbox has lost its next item');

  const { seq, item } = first;
  const batch =
    'request' in item
      ? [first]
      : leadingWrites(await readOutbox(books.read, answeredSeq, MAX_PUSH_WRITES));
  const sending =
    'request' in item
      ? sendRequest(context, item.request, signal)
      : pushWrites(context, batch, signal);
  const refusals = await sending.catch((error: unknown): Refusals => {
    if (!(error instanceof Refusal) || NOT_ABOUT_THE_CALL.includes(error.code)) throw error;
    return new Map(batch.map((queued) => [queued.seq, error.code]));
  });

  const refused = batch.flatMap((queued) => {
    const code = refusals.get(queued.seq);
    return code ? { ...queued, code, at: clock.now() } : [];
  });
  await books.transact((transaction) =>
    markAnswered(transaction, batch.at(-1)?.seq ?? seq, refused),
  );
  return batch.length;
}

function leadingWrites(queue: readonly QueuedItem[]): QueuedItem[] {
  let chars = 0;
  const end = queue.findIndex(({ item }, index) => {
    chars += JSON.stringify(item).length;
    return 'request' in item || (index > 0 && chars > MAX_PUSH_CHARS);
  });
  return queue.slice(0, end < 0 ? undefined : end);
}

async function pushWrites(
  { api, books, clock }: SyncContext,
  batch: readonly QueuedItem[],
  signal?: AbortSignal,
): Promise<Refusals> {
  const writes = batch.flatMap(({ seq, item }): Write[] =>
    'write' in item ? [{ seq, baseVersion: item.baseVersion, ...item.write }] : [],
  );
  const body: Push = { deviceId: books.state.getState().position.deviceId, writes };
  const reply = pushReplySchema.parse(
    await api({ method: 'POST', path: '/sync/push', body, signal }),
  );
  clock.correct(reply.serverTime);
  return new Map(
    reply.results.flatMap(({ seq, refusal }) => (refusal ? [[seq, refusal.code]] : [])),
  );
}

async function sendRequest(
  { api, device }: SyncContext,
  request: QueuedRequest,
  signal?: AbortSignal,
): Promise<Refusals> {
  const body = request.photoKey
    ? { jpeg: await device.photos.read(request.photoKey) }
    : request.body;
  await api({ method: 'POST', path: request.path, body, signal });
  return new Map();
}
