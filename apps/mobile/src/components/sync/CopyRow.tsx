import type { Day } from '@jorakhata/domain/calendar';
import { type BookDocument, contactIdOf } from '@jorakhata/domain/documents/document';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { BooksState } from '@/database/state';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import type { Format } from '@/language/format';
import { useTranslation } from '@/providers/LanguageProvider';
import { ReversedBillTotal } from '../ledger/ReversedBillTotal';
import { typeAndPhone } from '../ledger/wording';
import { mappingText } from '../trade/wording';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

const TONES = { inBooks: 'toward', notInBooks: 'quiet', keptAside: 'waiting' } as const;

/** One copy of a record: the one that counts, which opens, or the one that was kept aside. */
export function CopyRow({
  change,
  isInBooks,
}: {
  change: OwnChange;
  isInBooks?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const context = {
    t,
    format: useFormat(),
    today: useToday(),
    contact: useBooks((state) => state.contact),
    product: useBooks((state) => state.product),
  };
  const { type, record } = change;
  const undoesPaidBill =
    type === 'document' && record.kind === 'reversal' && record.amountPaisa === 0;
  const isDeleted = type === 'document' && record.deleted;
  const current = isDeleted ? 'notInBooks' : 'inBooks';
  const standing = isInBooks ? current : 'keptAside';
  return (
    <Row
      {...describeChange(change, context)}
      onPress={standing === 'inBooks' ? () => open(change) : undefined}
    >
      {undoesPaidBill && <ReversedBillTotal billId={record.correctsId} />}
      <Pill tone={TONES[standing]} label={t(`sync.${standing}`)} />
    </Row>
  );
}

/** Opens the screen that one of the user's own records is read or changed on. */
function useOpenRecord(): (change: OwnChange) => void {
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  return ({ type, record }) => {
    switch (type) {
      case 'document':
        return openDocument(record);
      case 'product':
        return navigation.navigate('Product', { productId: record.id });
      case 'contact':
        return navigation.navigate('ContactLedger', { contactId: record.id });
      case 'mapping':
        return navigation.navigate('ContactLedger', { contactId: record.contactId });
      case 'profile':
        return navigation.navigate('Settings');
    }
  };
}

interface DescriptionContext extends Pick<BooksState, 'contact' | 'product'> {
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
function describeChange({ type, record }: OwnChange, context: DescriptionContext): Description {
  const { t, format, today } = context;
  const archived =
    'archived' in record && record.archived ? t('ledger.filter.archived') : undefined;
  switch (type) {
    case 'document':
      return describeDocument(record, context);
    case 'profile':
      return {
        title: t('sync.profile'),
        subtitle: joinWithDots(record.name, record.businessName, record.address, record.shopPhone),
      };
    case 'contact':
      return {
        title: record.name,
        subtitle: joinWithDots(
          typeAndPhone(t, format, record),
          record.priceList && t(`ledger.buyer.${record.priceList}`),
          record.creditLimitPaisa !== undefined &&
            t('ledger.buyer.limitOf', { limit: format.money(record.creditLimitPaisa) }),
          // The price that was last changed is the last in the list.
          ...(record.ownPrices ?? [])
            .slice(-LINES_SHOWN)
            .map(({ pricePaisa }) => format.money(pricePaisa)),
          record.collectionDate &&
            t('ledger.sharing.collectOn', { day: format.day(record.collectionDate, today) }),
          archived,
        ),
      };
    case 'product':
      return {
        title: record.name,
        subtitle: joinWithDots(
          record.category,
          record.wholesalePricePaisa !== undefined &&
            `${t('stock.form.wholesale')} ${format.money(record.wholesalePricePaisa)}`,
          record.lowStockAt !== undefined &&
            `${t('stock.form.lowStockAt')} ${format.quantity(record.lowStockAt, record.unit)}`,
          record.shelfLifeDays !== undefined &&
            `${t('stock.expiry.shelfLife')} ${format.count(record.shelfLifeDays)} ${t('stock.expiry.days')}`,
          ...record.packs.map(
            (pack) => `${format.unit(pack.name)} ${format.money(pack.pricePaisa)}`,
          ),
          ...record.barcodes,
          archived,
        ),
        value: format.rate(record.salePricePaisa, record.unit),
      };
    case 'mapping':
      return {
        title: joinWithDots(record.partnerName, context.contact.get(record.contactId)?.name),
        subtitle: mappingText(t, format, record, context.product.get(record.productId)),
      };
  }
}

function describeDocument(record: BookDocument, context: DescriptionContext): Description {
  const { t, format, today } = context;
  if (record.kind === 'correction') {
    const right = describeDocument({ ...record.after, note: record.note }, context);
    return { ...right, title: joinWithDots(t('ledger.kind.correction'), right.title) };
  }
  const what =
    record.kind === 'entry' ? t(`ledger.${record.direction}`) : t(`ledger.kind.${record.kind}`);
  const party = context.contact.get(contactIdOf(record) ?? '');
  const { amountPaisa, totalPaisa = amountPaisa } = {
    amountPaisa: undefined,
    totalPaisa: undefined,
    ...record,
  };
  return {
    title: joinWithDots(what, 'receiptNo' in record && record.receiptNo, party?.name),
    subtitle: joinWithDots(
      record.deleted ? t('sync.deleted') : undefined,
      format.day(record.date, today),
      'dueOn' in record &&
        (record.isClosed
          ? t('trade.orders.state.closed')
          : t('trade.orders.dueOn', { day: format.day(record.dueOn, today) })),
      'mode' in record && record.mode && t(`ledger.mode.${record.mode}`),
      'mobilePaisa' in record &&
        record.mobilePaisa !== undefined &&
        format.money(record.mobilePaisa),
      'paidPaisa' in record &&
        record.paidPaisa > 0 &&
        record.paidPaisa !== totalPaisa &&
        `${t('trade.part.paid')} ${format.money(record.paidPaisa)}`,
      'reference' in record && record.reference,
      record.note,
      ...firstLines(record, context),
    ),
    value: totalPaisa ? format.money(totalPaisa) : undefined,
  };
}

function firstLines(record: BookDocument, { product, format }: DescriptionContext): string[] {
  const lines: readonly { productId?: string; name?: string; unit?: string; qty?: number }[] =
    'items' in record ? record.items : [];
  return lines.slice(0, LINES_SHOWN).map((line) => {
    const { name = '', unit, qty } = { ...product.get(line.productId ?? ''), ...line };
    return qty === undefined ? name : `${name} (${format.quantity(qty, unit)})`;
  });
}
