import type { BookDocument } from '@jorakhata/domain/documents/document';
import {
  type Change,
  RECORD_TYPES,
  type Records,
  type RecordType,
} from '@jorakhata/domain/sync/records';
import type { LocalRecord, OutboxItem, QueuedRequest, TableName, Tables } from '../tables';

// What changed shape between format 1 and format 2. Everything else is copied as it is.

/** Each is applied wherever such a record is stored. */
const RECORD_CONVERSIONS: {
  [Type in RecordType]?: (old: Records[Type]) => Records[Type];
} = { document: withoutLineCosts };

/** Only a count sets a cost. Format 1 also copied one onto each line that left the stock. */
function withoutLineCosts<Document extends BookDocument>(old: Document): Document {
  if (!('items' in old) || old.kind === 'count') return old;
  const lines: readonly { qty: number; unitCostPaisa?: number; costPaisa?: number }[] = old.items;
  return { ...old, items: lines.map(({ unitCostPaisa, costPaisa, ...line }) => line) };
}

type RowConversions = { [Table in TableName]?: (old: Tables[Table]) => Tables[Table] };

export function rowConversions(deviceId: string): RowConversions {
  return {
    ...Object.fromEntries(RECORD_TYPES.map((type) => [type, localRecordConversion(type)])),
    // The server has counted the writes of format 1 under the device's id.
    outbox: (item) => convertItem('write' in item ? { ...item, runId: deviceId } : item),
    refused: (refused) => ({ ...refused, item: convertItem(refused.item) }),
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
  const { document, base }: { document?: BookDocument; base?: BookDocument } = old.body ?? {};
  if (!document) return old;
  const documents = { document: withoutLineCosts(document), base: base && withoutLineCosts(base) };
  return { ...old, body: { ...old.body, ...documents } };
}

function convertChange<Type extends RecordType>({ type, record }: Change<Type>): Change<Type> {
  return { type, record: convertRecord(type, record) };
}

function convertRecord<Type extends RecordType>(type: Type, old: Records[Type]): Records[Type] {
  const record = RECORD_CONVERSIONS[type]?.(old) ?? old;
  return 'lost' in record ? { ...record, lost: convertChange(record.lost) } : record;
}
