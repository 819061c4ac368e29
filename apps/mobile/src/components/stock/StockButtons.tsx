import type { Day } from '@jorakhata/domain/calendar';
import { WRITE_OFF_REASONS, type WriteOff } from '@jorakhata/domain/documents/stock';
import { writeOffDoubts } from '@jorakhata/domain/doubts';
import { positiveQuantity } from '@jorakhata/domain/fields/stored';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { costOf } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useCountQuestions } from '@/hooks/useCountQuestions';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { countProduct, writeOff } from '@/services/stock/counts';
import { SideBySide } from '../forms/SideBySide';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { DayField } from '../ui/DayField';
import { Labelled } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { CountSheet } from './CountSheet';
import { QuantitySheet } from './QuantitySheet';

export function StockButtons({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [sheet, setSheet] = useState<'count' | 'writeOff'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <SideBySide>
        <Button
          look="outline"
          icon="remove-circle-outline"
          label={t('stock.adjust.action')}
          onPress={() => setSheet('writeOff')}
        />
        <Button
          icon="clipboard-outline"
          label={t('stock.count.action')}
          onPress={() => setSheet('count')}
        />
      </SideBySide>
      {sheet === 'writeOff' && <WriteOffSheet product={product} onClose={close} />}
      {sheet === 'count' && (
        <CountSheet
          product={product}
          submitLabel={t('kit.save')}
          onSubmit={(qty, expiresOn) => countProduct(shop, product.id, qty, expiresOn).then(close)}
          onClose={close}
        />
      )}
    </>
  );
}

function WriteOffSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id));
  const [reason, setReason] = useState<WriteOff['reason']>('damaged');
  const today = useToday();
  const [date = today, setDate] = useState<Day>();
  const isToday = date === today;
  const { askAboutStock } = useCountQuestions();

  async function save(qty: Quantity): Promise<void> {
    const items = [{ productId: product.id, qty }];
    const id = shop.clock.newId();
    const timed = await askAboutStock({ kind: 'writeOff', id, date, reason, items });
    if (timed) await writeOff(shop, product.id, qty, reason, timed).then(onClose);
  }

  function outcomeOf(qty: Quantity): ReactNode {
    const leftQty = level.stockQty - qty;
    const lossPaisa = costOf(level, qty);
    return (
      <Notice
        tone={leftQty < 0 ? 'away' : 'primary'}
        text={joinWithDots(
          t('stock.adjust.leaves', { qty: format.quantity(leftQty, product.unit) }),
          lossPaisa !== undefined && t('stock.adjust.loss', { amount: format.money(lossPaisa) }),
        )}
      />
    );
  }

  return (
    <QuantitySheet
      product={product}
      label={t('stock.adjust.howMuch')}
      range={positiveQuantity}
      doubtsOf={(qty) => writeOffDoubts(product, qty, level)}
      submitLabel={t('stock.adjust.save')}
      onSubmit={save}
      onClose={onClose}
    >
      {(qty) => (
        <>
          <Labelled label={t('stock.adjust.reason')}>
            <Chips
              label={t('stock.adjust.reason')}
              value={reason}
              onChange={setReason}
              options={WRITE_OFF_REASONS.map((value) => ({
                value,
                label: t(`stock.reason.${value}`),
              }))}
            />
          </Labelled>
          {qty !== undefined && level.isTracked && isToday && outcomeOf(qty)}
          <DayField label={t('kit.date')} value={date} onChange={setDate} />
        </>
      )}
    </QuantitySheet>
  );
}
