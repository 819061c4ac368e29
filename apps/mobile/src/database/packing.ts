import type { BillItem } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import { timeOfId } from '@jorakhata/domain/sync/ids';
import type { Packed, Packer, Unpacker } from './packing-templates';
import type { LocalRecord } from './tables';

type LocalDocument = LocalRecord<BookDocument>;

/**
 * Documents are most of the books, and most of each is the names of its fields and its goods, so
 * those go into templates. An unsent one stays whole: it must be readable whatever else is lost.
 */
export type StoredDocument = LocalDocument | PackedDocument;

type PackedDocument = [document: Packed, ...billLines: Packed[]];

// Fields that take few values. Any choice reads back the same, so these lists may change freely.
const SHARED_BY_DOCUMENTS = new Set([
  'kind',
  'mode',
  'deleted',
  'direction',
  'source',
  'linkState',
  'recordedBy',
]);
const SHARED_BY_LINES = new Set(['unit', 'factor']);
const SHARED_BY_PRODUCT_LINES = new Set([...SHARED_BY_LINES, 'productId', 'name', 'partnerItem']);

/** A document whose template is lost reads as absent. By then the books are known to be damaged. */
export async function unpackDocuments(
  unpacker: Unpacker,
  ids: readonly string[],
  stored: readonly (StoredDocument | undefined)[],
): Promise<(LocalDocument | undefined)[]> {
  await unpacker.loadTemplates(stored.filter((row) => Array.isArray(row)).flat());
  return stored.map((row, index) =>
    Array.isArray(row) ? unpack(unpacker, ids[index] ?? '', row) : row,
  );
}

/** The id is the row's key, and the times are kept as differences from the time in it. */
export function packDocument(packer: Packer, document: LocalDocument): StoredDocument {
  if (document.unsent) return document;
  const { id, occurredAt, updatedAt } = document;
  const head: Record<string, unknown> = { ...document };
  head.id = undefined;
  head.occurredAt = occurredAt - timeOfId(id);
  head.updatedAt = updatedAt - occurredAt;
  if (!isBill(document)) return [packer.pack(head, document.kind, SHARED_BY_DOCUMENTS)];

  head.items = undefined;
  const lines = document.items.map((item) =>
    item.productId
      ? packer.pack(item, item.name, SHARED_BY_PRODUCT_LINES)
      : packer.pack(item, item.unit, SHARED_BY_LINES),
  );
  return [packer.pack(head, document.kind, SHARED_BY_DOCUMENTS), ...lines];
}

function unpack(unpacker: Unpacker, id: string, row: PackedDocument): LocalDocument | undefined {
  const parts = row.map((packed) => unpacker.unpack(packed));
  if (parts.includes(undefined)) return undefined;
  const document = parts.shift() as LocalDocument;
  document.id = id;
  document.occurredAt += timeOfId(id);
  document.updatedAt += document.occurredAt;
  if (isBill(document)) document.items = parts as BillItem[];
  return document;
}
