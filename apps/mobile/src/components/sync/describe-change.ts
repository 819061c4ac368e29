import type { Day } from '@jorakhata/domain/calendar';
import { type BookDocument, isPartyDocument } from '@jorakhata/domain/documents/document';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { TFunction } from 'i18next';
import type { BooksState } from '@/database/state';
import { dotted } from '@/language/dotted';
import type { Format } from '@/language/format';
import { typeAndPhone } from '../ledger/wording';
import { mappingText } from '../trade/wording';

interface Reading extends Pick<BooksState, 'contact' | 'product'> {
  t: TFunction;
  format: Format;
  today: Day;
}

interface Description {
  title: string;
  subtitle: string;
  value?: string;
}

const LINES_SHOWN = 3;

/** Says enough of a record to tell two copies of it apart. */
export function describeChange({ type, record }: OwnChange, reading: Reading): Description {
  const { t, format, today } = reading;
  const archived =
    'archived' in record && record.archived ? t('ledger.filter.archived') : undefined;
  switch (type) {
    case 'document':
      return describeDocument(record, reading);
    case 'profile':
      return { title: t('sync.profile'), subtitle: dotted(record.name, record.businessName) };
    case 'contact':
      return {
        title: record.name,
        subtitle: dotted(
          typeAndPhone(t, format, record),
          record.collectionDate &&
            t('ledger.sharing.collectOn', { day: format.day(record.collectionDate, today) }),
          archived,
        ),
      };
    case 'product':
      return {
        title: record.name,
        subtitle: dotted(
          record.category,
          ...record.packs.map(
            (pack) => `${format.unit(pack.name)} ${format.money(pack.pricePaisa)}`,
          ),
          ...record.barcodes,
          archived,
        ),
        value: format.money(record.salePricePaisa),
      };
    case 'mapping':
      return {
        title: dotted(record.partnerName, reading.contact.get(record.contactId)?.name),
        subtitle: mappingText(t, format, record, reading.product.get(record.productId)),
      };
  }
}

function describeDocument(record: BookDocument, reading: Reading): Description {
  const { t, format, today } = reading;
  const what =
    record.kind === 'entry' ? t(`ledger.${record.direction}`) : t(`ledger.kind.${record.kind}`);
  const party = isPartyDocument(record) ? reading.contact.get(record.contactId ?? '') : undefined;
  const { amountPaisa, totalPaisa = amountPaisa } = {
    amountPaisa: undefined,
    totalPaisa: undefined,
    ...record,
  };
  return {
    title: dotted(what, 'receiptNo' in record && record.receiptNo, party?.name),
    subtitle: dotted(
      record.deleted ? t('sync.deleted') : undefined,
      format.day(record.date, today),
      'mode' in record ? t(`ledger.mode.${record.mode}`) : undefined,
      record.note,
      ...firstLines(record, reading),
    ),
    value: totalPaisa === undefined ? undefined : format.money(totalPaisa),
  };
}

function firstLines(record: BookDocument, { product, format }: Reading): string[] {
  const lines: readonly { productId?: string; name?: string; unit?: string; qty?: number }[] =
    'items' in record ? record.items : [];
  return lines.slice(0, LINES_SHOWN).map((line) => {
    const { name = '', unit, qty } = { ...product.get(line.productId ?? ''), ...line };
    return qty === undefined ? name : `${name} (${format.quantity(qty, unit)})`;
  });
}
