import { photoProgressSchema, pieceOf } from '@jorakhata/domain/sync/photo';
import type { RefusalCode } from '@jorakhata/domain/sync/refusal';
import { markAnswered, readOutbox, unsentCount } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import { DamagedStore } from '@/database/storage/damage';
import { fromSortableKey, type OutboxItem, type QueuedRequest } from '@/database/tables';
import { parseReply } from '../api';
import { reportUnexpected } from '../errors';
import { backOffMs } from './back-off';
import { BatchSize } from './batch-size';
import type { SyncContext } from './context';
import { releaseIfSpare, UPLOAD_PHOTO } from './queue-photos';
import { finalRefusalOf } from './refusals';

/** A save may wait behind one piece, which takes about 6 seconds at 20 kbit/s. */
const MAX_PIECE_BYTES = 16_000;

export function uploadOf(item: OutboxItem): QueuedRequest | undefined {
  return 'request' in item && item.request.action === UPLOAD_PHOTO ? item.request : undefined;
}

/** Whether the outbox has anything to send besides photos. */
export function hasUnsentChanges({ position, requests }: BooksState): boolean {
  const uploads = [...requests].filter(
    ([key, { action }]) => action === UPLOAD_PHOTO && fromSortableKey(key) > position.answeredSeq,
  );
  return unsentCount(position) > uploads.length;
}

/**
 * Uploads the outbox's photos one at a time, beside the rest of sync, since one can take a minute.
 * An upload never writes to the books. Sync records its outcome later, in turn.
 */
export class PhotoUploads {
  /** The uploads that have ended, by photo id, each with its refusal if it got one. */
  private readonly outcomes = new Map<string, RefusalCode | undefined>();
  /** The latest upload. It rejects if it has to be tried again. */
  latest?: Promise<void>;
  private readonly pieceSize: BatchSize;
  private running?: AbortController;
  private failures = 0;
  private retryAt = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly onOutcome: () => void,
  ) {
    this.pieceSize = new BatchSize(context.device, MAX_PIECE_BYTES);
  }

  /** Marks the photos at the front of the outbox as answered, as far as their uploads have ended. */
  async recordOutcomes(): Promise<void> {
    const { books, clock } = this.context;
    for (let first = await this.first(); first; first = await this.first()) {
      const { seq, request } = first;
      const photoId = request.subjectId;
      if (!this.outcomes.has(photoId)) return;
      const code = this.outcomes.get(photoId);
      await books.transact(async (transaction) => {
        const item = { request, expected: [] };
        await markAnswered(transaction, seq, code ? [{ seq, item, code, at: clock.now() }] : []);
        await releaseIfSpare(this.context, transaction, photoId);
      });
      this.outcomes.delete(photoId);
    }
  }

  /** Starts on the photo at the front of the outbox, unless one is on its way or has just failed. */
  async startNext(): Promise<void> {
    const { request } = (await this.first()) ?? {};
    if (!request || this.outcomes.has(request.subjectId)) return;
    if (this.running || this.context.device.awakeMs() < this.retryAt) return;
    this.running = new AbortController();
    this.latest = this.upload(request, this.running.signal);
    this.latest.then(this.onOutcome, (error: unknown) =>
      reportUnexpected(this.context.device.crashes, error),
    );
  }

  /** Ends the pause after a failure. */
  retryNow(): void {
    this.retryAt = 0;
  }

  stop(): void {
    this.running?.abort();
  }

  /** The outbox's next item, if it is a photo. */
  private async first(): Promise<{ seq: number; request: QueuedRequest } | undefined> {
    const { read, state } = this.context.books;
    const { position } = state.getState();
    if (unsentCount(position) === 0) return undefined;
    const [first] = await readOutbox(read, position.answeredSeq, 1);
    if (!first) throw new DamagedStore('The outbox has lost its next item');
    const request = uploadOf(first.item);
    return request && { seq: first.seq, request };
  }

  private async upload(request: QueuedRequest, signal: AbortSignal): Promise<void> {
    try {
      this.outcomes.set(request.subjectId, await this.send(request, signal));
    } catch (error) {
      this.retryAt = this.context.device.awakeMs() + backOffMs(++this.failures);
      throw error;
    } finally {
      this.running = undefined;
    }
  }

  /** A photo that cannot be read goes to review, where the user can try it again. */
  private async send(
    { path, photoKey = '' }: QueuedRequest,
    signal: AbortSignal,
  ): Promise<RefusalCode | undefined> {
    const { device } = this.context;
    const jpeg = await device.photos
      .read(photoKey)
      .catch((error: unknown) => device.crashes.report(error));
    if (!jpeg) return 'notFound';
    return this.sendPieces(path, jpeg, signal).catch(finalRefusalOf);
  }

  /** Each reply says where to carry on, so a second try skips what the first delivered. */
  private async sendPieces(
    path: string,
    jpeg: string,
    signal: AbortSignal,
  ): Promise<RefusalCode | undefined> {
    for (let sent = 0; ;) {
      const body = pieceOf(jpeg, sent, this.pieceSize.current);
      const { offset } = await this.pieceSize.measure(this.pieceSize.current, async () =>
        parseReply(
          photoProgressSchema,
          await this.context.api({ method: 'POST', path, body, signal }),
        ),
      );
      if (offset >= body.size) return undefined;
      // The server took nothing, so the file is no longer the one whose upload was begun.
      if (offset === sent) return 'invalid';
      sent = offset;
      this.failures = 0;
    }
  }
}
