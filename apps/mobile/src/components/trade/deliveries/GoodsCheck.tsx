import { type Line, withQty } from '@jorakhata/domain/counter/line';
import { baseQtyOf, type Bill, billTotal } from '@jorakhata/domain/documents/bill';
import { NOTHING_PAID, type Payment } from '@jorakhata/domain/documents/payment';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { unsavedCountSchema } from '@jorakhata/domain/trade/deliveries/forms';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { lineScanned } from '@jorakhata/domain/trade/deliveries/scanning';
import { targetIn } from '@jorakhata/domain/trade/mapping';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import { isPlainMatch } from '@jorakhata/domain/trade/plain-match';
import { recogniseGoods } from '@jorakhata/domain/trade/recognition';
import type { TradeLine } from '@jorakhata/domain/trade/terms';
import type { NavigationAction } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { toast } from '@/hooks/toast';
import { useGoodsList } from '@/hooks/trade/deliveries/useGoodsList';
import { useInventory } from '@/hooks/trade/useInventory';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useKeptInput } from '@/hooks/useKeptInput';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import type { CountedGoods } from '@/services/trade/deliveries/delivering';
import { LineExpiryNote } from '../../counter/LineExpiryNote';
import { freeUnitsText } from '../../counter/wording';
import { Body } from '../../layout/Page';
import { Screen } from '../../layout/Screen';
import { Scanner } from '../../stock/barcode/Scanner';
import { stockText } from '../../stock/wording';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { LongCard } from '../../ui/LongCard';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { MatchTargetButton } from '../MatchTargetButton';
import { DeliveryOutcome } from './DeliveryOutcome';
import { AddGoodsButton, GoodsRow } from './GoodsRows';
import { PaidRow } from './PaidRow';

export interface ExpectedLine {
  line: Line;
  /** Shown while the count is as expected. */
  hint?: string;
  /** Shown once it is not. */
  expectedText: string;
  /** The price on the order. */
  orderedPaisa?: Paisa;
  /** A partner's goods, which are matched to one of the user's products. */
  goods?: TradeLine;
}

interface GoodsCheckProps {
  kind: Bill['kind'];
  contactId: string;
  subtitle: string;
  heading: string;
  expected: readonly ExpectedLine[];
  /** Names exactly what is expected, so that a count from before a restart fits it. */
  subject: string;
  /** The figures of a partner's bill. Any change to it waits for them to agree. */
  sent?: Payment & Pick<Bill, 'discountPaisa'>;
  progress?: OrderProgress;
  /** `leave` closes the screen without asking about the changes. */
  onSave: (counted: CountedGoods, leave: (exit?: NavigationAction) => void) => Promise<void>;
  /** A button beside the main one. */
  otherAnswer?: ReactNode;
  /** Notices above the goods. */
  children?: ReactNode;
}

/** Counts goods against what was expected, by hand or by scanning, with what was paid. */
export function GoodsCheck(props: GoodsCheckProps): ReactNode {
  const { kind, contactId, sent, progress } = props;
  const { t } = useTranslation();
  const inventory = useInventory();
  const [expected] = useState(props.expected);
  const [paid, setPaid] = useState<Payment>();
  const [scanned, setScanned] = useState<number[]>([]);
  const payment = paid ?? sent ?? NOTHING_PAID;
  const list = useGoodsList(() => expected.map(({ line }) => line));
  const isChanged = list.isChanged || paid !== undefined;
  const leave = useLeaveGuard(isChanged);
  useKeptInput({
    key: 'goods-count',
    subject: props.subject,
    schema: unsavedCountSchema,
    input: isChanged ? { edits: list.edits, paid, scanned } : undefined,
    onRestore(kept) {
      list.restore(kept.edits);
      setPaid(kept.paid);
      setScanned(kept.scanned);
    },
  });

  const own = ownGoodsOf(inventory, contactId);
  const lines = list.lines.map((line, index) => {
    const goods = expected[index]?.goods;
    if (!goods) return line;
    const target = recogniseGoods(goods, own);
    return {
      ...line,
      ...ratioIn(target ?? goods),
      productId: target?.productId,
      barcode: goods.barcode,
    };
  });
  const totalPaisa = Math.max(0, billTotal({ discountPaisa: 0, ...sent, items: lines }));
  const scanning = useScanning(lines, scanned, (index, line) => {
    list.set(index, line);
    setScanned([...new Set([...scanned, index])]);
  });

  async function save(): Promise<void> {
    const unpriced = lines.find(({ qty, needsPrice }) => qty > 0 && needsPrice);
    if (unpriced) return toast.problem(t('trade.orders.line.needsPrice', { name: unpriced.name }));
    return props.onSave({ items: lines, payment }, leave);
  }

  const renderLine = (line: Line, index: number): ReactElement => (
    <CheckedRow
      key={index}
      {...{ kind, contactId, line }}
      expected={expected[index]}
      isUnscanned={scanned.length > 0 && !scanned.includes(index) && line.qty > 0}
      onChange={(changed) => list.set(index, changed)}
    />
  );

  return (
    <Screen
      title={t(`trade.orders.${kind}Order.check`)}
      subtitle={props.subtitle}
      actions={
        <IconButton
          look="header"
          icon="barcode-outline"
          label={t('stock.scanner.title')}
          onPress={scanning.toggle}
        />
      }
      footer={
        <View className="flex-row gap-3">
          {props.otherAnswer}
          <Button
            icon={kind === 'sale' ? 'paper-plane-outline' : 'checkmark'}
            className="shrink grow"
            label={t(`trade.orders.${kind}Order.save`)}
            disabled={totalPaisa === 0 && !lines.some(({ needsPrice }) => needsPrice)}
            onPress={save}
          />
        </View>
      }
    >
      {scanning.isOn && (
        <View className="px-4 pt-3">
          <Scanner onCode={scanning.count} status={scanning.status} />
        </View>
      )}
      <Body>
        {props.children}
        <Section title={props.heading}>
          <LongCard items={lines.slice(0, expected.length)} renderItem={renderLine}>
            {lines
              .slice(expected.length)
              .map((line, index) => renderLine(line, expected.length + index))}
            <AddGoodsButton kind={kind} contactId={contactId} onAdd={list.add} />
            <PaidRow
              label={t('trade.orders.door.paid')}
              {...{ payment, totalPaisa }}
              onChange={setPaid}
            />
          </LongCard>
        </Section>
        <DeliveryOutcome
          bill={{ kind, contactId, items: lines, totalPaisa, paidPaisa: payment.paidPaisa }}
          sentPaisa={sent && billTotal({ ...sent, items: expected.map(({ line }) => line) })}
          needsAgreeing={sent ? isChanged : undefined}
          progress={progress}
        />
      </Body>
    </Screen>
  );
}

interface Scanning {
  isOn: boolean;
  toggle: () => void;
  count: (code: string) => void;
  status?: string;
}

/** A line's first scan starts its count afresh. */
function useScanning(
  lines: readonly Line[],
  scanned: readonly number[],
  onCount: (index: number, line: Line) => void,
): Scanning {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  const [isOn, setOn] = useState(false);
  const [status, setStatus] = useState<string>();

  function count(code: string): void {
    const { index = -1, qty = 0 } =
      lineScanned(lines, code, productsWithCode(products, code)) ?? {};
    const line = lines[index];
    if (!line) return toast.problem(t('trade.orders.door.notListed'));
    const changed = withQty(line, qty + (scanned.includes(index) ? line.qty : 0));
    onCount(index, changed);
    setStatus(`${line.name}: ${format.quantity(changed.qty, line.unit)}`);
  }

  return { isOn, toggle: () => setOn(!isOn), count, status };
}

interface CheckedRowProps extends Pick<GoodsCheckProps, 'kind' | 'contactId'> {
  line: Line;
  expected: ExpectedLine | undefined;
  isUnscanned: boolean;
  onChange: (line: Line) => void;
}

function CheckedRow(props: CheckedRowProps): ReactNode {
  const { kind, contactId, line, expected, isUnscanned, onChange } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const product = useBooks((state) => state.product.get(line.productId ?? ''));
  const level = useBooks((state) => state.stock.get(line.productId ?? ''));
  const today = useToday();
  const { goods, orderedPaisa, hint } = expected ?? {};
  const isExpected = expected?.line.qty === line.qty;
  const isShort =
    kind === 'sale' && level?.isTracked && baseQtyOf(line) > Math.max(0, level.stockQty);
  const remarks = [
    !isExpected && (expected?.expectedText ?? t('trade.orders.line.added')),
    orderedPaisa && orderedPaisa !== line.unitPricePaisa
      ? t('trade.orders.line.orderedAt', { price: format.money(orderedPaisa) })
      : false,
    isUnscanned && t('trade.orders.door.notScanned'),
  ].filter((remark) => typeof remark === 'string');
  const small = joinWithDots(freeUnitsText(t, format, line), isExpected && hint);

  return (
    <View role="group" aria-label={line.name}>
      <GoodsRow line={line} onChange={onChange}>
        {small !== '' && (
          <Text size="small" ink="quiet">
            {small}
          </Text>
        )}
        <LineExpiryNote
          kind={kind}
          line={line}
          stocked={{ product, level }}
          movedQty={baseQtyOf(line)}
          day={today}
        />
        {remarks.map((label) => (
          <Pill key={label} tone="waiting" label={label} />
        ))}
        {isShort && product && (
          <Pill
            tone="away"
            label={t('trade.line.short', {
              qty: stockText(format, product, Math.max(0, level.stockQty)),
            })}
          />
        )}
      </GoodsRow>
      {goods?.itemKey !== undefined && !isPlainMatch(line, product, line) && (
        <MatchTargetButton
          contactId={contactId}
          goods={{ ...goods, qty: line.qty }}
          target={targetIn(line)}
          makesProduct
        />
      )}
    </View>
  );
}
