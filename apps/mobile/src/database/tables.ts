import type { AccountNews } from '@jorakhata/domain/account/access';
import type { Instant } from '@jorakhata/domain/calendar';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import type { ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { Totals } from '@jorakhata/domain/documents/totals';
import type { GroupTally } from '@jorakhata/domain/groups/tally';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { PurchaseMove } from '@jorakhata/domain/stock/move';
import type { RunSummary } from '@jorakhata/domain/stock/run-summary';
import type { ClockLog } from '@jorakhata/domain/sync/clock-log';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { WriteBasis } from '@jorakhata/domain/sync/protocol';
import type { Change, Records, RecordType } from '@jorakhata/domain/sync/records';
import type { RefusalCode } from '@jorakhata/domain/sync/refusal';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import type { PairedParts } from '@jorakhata/domain/trade/duplicates';
import type { LinkCheck } from '@jorakhata/domain/trade/match-check';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Template } from './packing-templates';
import type { PackedMoves } from './stock/move-rows';

/** A record as the phone stores it, with its sync state. */
export type LocalRecord<Value> = Value & {
  /** The server version that this copy has or was edited from. 0 if it was never synced. */
  version: number;
  /** Set from a local write until a pull has shown what the server made of it. */
  unsent?: {
    /** The sequence number of the last outbox item that changes this record. */
    seq: number;
    /** The server's latest copy. It replaces this one when the write is settled. */
    server?: Value & { version: number };
  };
};

/** The part of a document that a contact's ledger shows, so the list need not read documents. */
export interface LedgerRow
  extends
    Pick<
      PartyDocument,
      'kind' | 'note' | 'reference' | 'linkId' | 'linkState' | 'recordedBy' | 'reversedById'
    >,
    Partial<Pick<Entry, 'source' | 'photoId' | 'correctsId'>> {
  changePaisa: Paisa;
  /** The right amount or total, where a later line corrects this one. */
  correctedPaisa?: Paisa;
  /** Left out when no money moved. */
  mode?: 'cash' | 'mobile';
  goods?: {
    /** The names of the goods on the first few lines. */
    names: string[];
    firstQty: Quantity;
    firstUnit: string;
    itemCount: number;
    totalPaisa: Paisa;
    reason?: ReturnItem['reason'];
  };
  isUnsent?: true;
}

export interface Balance {
  balancePaisa: Paisa;
  /** The part of the balance that is agreed with a partner, by link id. */
  agreedPaisa?: Record<string, Paisa>;
  /** The sum of the linked entries' versions. The match check compares it with the server's. */
  versionSum?: number;
  /** The `date/id` of the ledger's last row. */
  lastEntryKey: string;
}

export interface Stock extends StockLevel {
  lastMovedAt: Instant;
  /** How many of the product's moves are in its open run. */
  looseMoveCount: number;
}

/** A call to the server that waits in the outbox like any write. Every one is safe to repeat. */
export interface QueuedRequest {
  /** The name of the user's action, so that screens can show it as pending or refused. */
  action: string;
  /** The id of the record that the request is about. */
  subjectId: string;
  /** The proposal's revision after this request. The next queued request must name it. */
  revision?: number;
  /** The records that a "same" or "separate" is about. "Separate" has no parts. */
  pair?: PairedParts;
  path: string;
  body?: object;
  /** When the body's `date` was read from the clock, so that it moves if the clock was wrong. */
  datedAt?: Instant;
  /** Sends this photo from the phone's photo store as the body. */
  photoKey?: string;
}

export interface QueuedCall {
  request: QueuedRequest;
  /** The records that the phone shows until the server has answered. */
  expected: Change[];
}

export type OutboxItem = (WriteBasis & { write: OwnChange }) | QueuedCall;

export interface RefusedItem {
  item: OutboxItem;
  code: RefusalCode;
  at: Instant;
}

export interface SyncPosition {
  deviceId: string;
  /** The device number of the sign-in that last opened these books. */
  seat?: number;
  cursor: number;
  /** Whether a pull has ever reached the server's head. */
  isRestored: boolean;
  /** Set while the phone pulls again what it has seen before. */
  isRefetching?: boolean;
  /** The server's checkpoint from the last pull. */
  mark?: string;
  /** The last news of the account's number, and of a new phone that waits for approval. */
  account?: AccountNews;
  clockOffsetMs: number;
  clockLog?: Omit<ClockLog, 'offsetMs'>;
  /** Outbox items are queued, then answered, and settled once a pull has shown their result. */
  queuedSeq: number;
  answeredSeq: number;
  settledSeq: number;

  /** What damage has cost, until the books are fetched again: synced records, or unsent saves too. */
  lost?: 'records' | 'unsent';
  /** What to tell the user about damage, until they dismiss it. */
  damageNotice?: 'repaired' | 'unsentLost';
  /** Set while a repair rebuilds the indexes. */
  isReindexing?: boolean;
  /** Set from the end of an upgrade until the store of the old format is deleted. */
  hasOldStore?: boolean;
}

export type RecordTables = { [Type in RecordType]: LocalRecord<Records[Type]> };

/** Every table on the phone. A record's table is named after its type and keyed by its id. */
export interface Tables extends RecordTables {
  /** By contact, date and document. */
  ledger: LedgerRow;
  /** By kind of credit, month and contact: a sum for each day. */
  credit: Paisa[];
  /** By product and the event time of the row's first move. */
  moves: PackedMoves;
  /** By product and the event time of the run's last move. */
  moveRuns: RunSummary;
  /** The purchases and the typed costs among the moves, by product, event time and move. */
  deliveries: PurchaseMove;
  typedCosts: Paisa;
  /** By date and document: its loss, which is below zero, and then its gain. */
  gains: Paisa[];
  /** By year and product: what its sales brought in over their cost, in each month. */
  productMargins: Paisa[];
  /** By list, date and document. */
  daybook: true;
  /** By original and correcting document. */
  corrections: true;
  /** By order and the bill that names it. */
  orderBills: true;
  /** The orders that have goods still to come. */
  openOrders: OrderProgress;
  openProposals: LocalRecord<Proposal>;
  /** By the time of its last change, and proposal. */
  closedProposals: true;
  /** The proposals on which the server has noted an unanswered "same or separate?". */
  questionedProposals: LocalRecord<Proposal>;
  /** By group, date and expense. */
  groupBook: true;
  /** By group. */
  groupTallies: GroupTally;
  /** By link: what the server last found in both books. */
  matchChecks: LinkCheck;

  balances: Balance;
  stock: Stock;
  /** By product: the event time from which its moves have yet to be folded again. */
  staleStock: Instant;
  /** By day, and under `ALL_TIME`. */
  totals: Totals;

  position: SyncPosition;
  /** `outbox`, `requests` and `refused` are keyed by the outbox item's sequence number. */
  outbox: OutboxItem;
  requests: Pick<QueuedRequest, 'action' | 'subjectId' | 'revision' | 'pair'>;
  refused: RefusedItem;

  /** What packed documents share. A row is never changed or removed. */
  templates: Template;
  /** What stays on this phone, such as a cart in progress. */
  local: unknown;
}

export type TableName = keyof Tables;

export const ALL_TIME = 'all';
export const POSITION_KEY = 'position';

/** A number as text that sorts the way the number does. */
export function toSortableKey(value: number): string {
  return value.toString(36).padStart(9, '0');
}

/** The number that a key starts with. */
export function fromSortableKey(text: string): number {
  return parseInt(text, 36);
}

/** The id part of a `date/id` key. */
export function idAfterDay(key: string): string {
  return key.slice(key.indexOf('/') + 1);
}
