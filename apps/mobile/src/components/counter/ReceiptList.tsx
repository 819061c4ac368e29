import { isAmountOnly } from '@jorakhata/domain/counter/line';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { isAgreed } from '@jorakhata/domain/documents/document';
import type { GoodsReturn, ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import type { Slip } from '@/services/counter/bill-days';
import { CardList } from '../layout/CardList';
import { AgreementHistory } from '../trade/AgreementHistory';
import { Row } from '../ui/Row';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptFigures } from './ReceiptFigures';
import { SlipRow } from './SlipRow';
import { freeUnits, lineSum } from './wording';

type Part = { key: string; item?: BillItem | ReturnItem; goodsReturn?: GoodsReturn };

export function ReceiptList({ slip, returns }: { slip: Slip; returns: GoodsReturn[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  function describe(item: BillItem | ReturnItem): string | undefined {
    if ('reason' in item) {
      const qty = item.productId && format.quantity(item.qty, item.unit);
      return dotted(qty, t(`counter.reason.${item.reason}`));
    }
    return isAmountOnly(item)
      ? undefined
      : dotted(lineSum(format, item), freeUnits(t, format, item));
  }

  function renderPart({ item, goodsReturn }: Part): ReactNode {
    if (goodsReturn)
      return <SlipRow slip={goodsReturn} day={format.day(goodsReturn.date, today)} />;
    if (!item) return <ReceiptFigures slip={slip} />;
    return (
      <Row title={item.name} subtitle={describe(item)} value={format.money(item.totalPaisa)} />
    );
  }

  return (
    <CardList<Part>
      sections={[
        { items: slip.items.map((item, index) => ({ key: String(index), item })) },
        { items: [{ key: 'figures' }] },
        {
          title: t('counter.returns'),
          // A shared bill's returns are among its corrections.
          items: slip.linkState
            ? []
            : returns.map((goodsReturn) => ({ key: goodsReturn.id, goodsReturn })),
        },
      ]}
      keyOf={({ key }) => key}
      renderItem={renderPart}
      header={<ReceiptActions slip={slip} hasReturns={returns.length > 0} />}
      footer={isAgreed(slip) && <AgreementHistory dealing={slip} />}
    />
  );
}
