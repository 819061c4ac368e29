import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import {
  type Change,
  RECORD_TYPES,
  type Records,
  type RecordType,
} from '@jorakhata/domain/sync/records';
import type { LocalRecord, OutboxItem, QueuedRequest, TableName, Tables } from '../tables';
import { CALL_CONVERSIONS, DRAFT_CONVERSIONS, RECORD_CONVERSIONS } from './conversions';

type RowConversions = {
  [Table in TableName]?: (old: Tables[Table], key: string) => Tables[Table];
};

/** The fields in which a call's body carries a whole record. */
interface CallBody {
  document?: BookDocument;
  base?: BookDocument;
  expense?: GroupExpense;
}

/** Applies the conversions to all that a row of format 1 holds. */
export function rowConversions(deviceId: string): RowConversions {
  return {
    ...Object.fromEntries(RECORD_TYPES.map((type) => [type, localRecordConversion(type)])),
    // The server has counted the writes of format 1 under the device's id.
    outbox: (item) => convertItem('write' in item ? { ...item, runId: deviceId } : item),
    refused: (refused) => ({ ...refused, item: convertItem(refused.item) }),
    local(draft, key) {
      const convert = DRAFT_CONVERSIONS[key.split('/')[0] ?? ''];
      return convert ? convert(draft) : draft;
    },
  };
}

function localRecordConversion<Type extends RecordType>(
  type: Type,
): (old: LocalRecord<Records[Type]>) => LocalRecord<Records[Type]> {
  return (old) => {
    const { version, unsent } = old;
    const server = unsent?.server && {
      ...convertRecord(type, unsent.server),
      version: unsent.server.version,
    };
    return { ...convertRecord(type, old), version, unsent: unsent && { ...unsent, server } };
  };
}

function convertItem(item: OutboxItem): OutboxItem {
  return 'write' in item
    ? { ...item, write: convertChange(item.write) }
    : { request: convertCall(item.request), expected: item.expected.map(convertChange) };
}

function convertCall(old: QueuedRequest): QueuedRequest {
  const { document, base, expense }: CallBody = old.body ?? {};
  const body = old.body && {
    ...old.body,
    document: document && convertRecord('document', document),
    base: base && convertRecord('document', base),
    expense: expense && convertRecord('groupExpense', expense),
  };
  const request = { ...old, body };
  return CALL_CONVERSIONS[old.action]?.(request) ?? request;
}

function convertChange<Type extends RecordType>({ type, record }: Change<Type>): Change<Type> {
  return { type, record: convertRecord(type, record) };
}

function convertRecord<Type extends RecordType>(type: Type, old: Records[Type]): Records[Type] {
  const record = RECORD_CONVERSIONS[type]?.(old) ?? old;
  return 'lost' in record ? { ...record, lost: convertChange(record.lost) } : record;
}
