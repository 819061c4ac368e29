import type { Day } from '@jorakhata/domain/calendar';
import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { measuresOf } from '@jorakhata/domain/counter/line';
import { quickQuantities } from '@jorakhata/domain/counter/line-figures';
import { expiryDateOf } from '@jorakhata/domain/documents/expiry';
import { toLatinDigits } from '@jorakhata/domain/text/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLineForm } from '@/hooks/counter/useLineForm';
import { useProductWithStock } from '@/hooks/counter/useProductWithStock';
import { useHasExpiryDates } from '@/hooks/stock/useExpiry';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { AmountField } from '../forms/AmountField';
import { UnitSuffix } from '../forms/UnitSuffix';
import { ExpiryField } from '../stock/ExpiryField';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

interface LineSheetProps {
  kind: Cart['kind'];
  contactId?: string;
  line: CartLine;
  /** The bill's date, unless that is today. */
  day?: Cart['date'];
  /** A quantity of zero removes the line. */
  onDone: (line: CartLine) => void;
  onClose: () => void;
}

export function LineSheet({
  kind,
  contactId,
  line,
  day,
  onDone,
  onClose,
}: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stocked = useProductWithStock(line.productId, contactId);
  const form = useLineForm(kind, line, stocked, onDone);
  const { control, unit, figures, enter } = form;
  const close = useCloseGuard(form.isDirty, onClose);
  const measures = stocked ? measuresOf(stocked.product) : [];
  const place = measures.findIndex(({ name, factor }) => name === unit && factor === form.factor);
  const { pricePaisa, wholesalePricePaisa } = measures[place] ?? {};

  return (
    <Sheet
      title={line.name}
      onClose={close}
      footer={
        <View className="flex-row gap-3">
          <Button
            look="danger"
            className="flex-1"
            label={t('counter.remove')}
            onPress={() => onDone({ ...line, qty: 0 })}
          />
          <Button className="flex-1" label={t('kit.done')} onPress={form.submit} />
        </View>
      }
    >
      {form.isAmountOnly ? (
        <>
          <AmountField {...form.figureField('totalPaisa')} large={false} label={t('kit.amount')} />
          <FormField control={control} name="name" selectTextOnFocus label={t('counter.what')} />
        </>
      ) : (
        <>
          {stocked && measures.length > 1 && (
            <Chips
              label={t('counter.unit')}
              options={measures.map(({ name, factor }, value) => ({
                value,
                label:
                  format.unit(name) +
                  (value > 0 ? ` (${format.quantity(factor, stocked.product.unit)})` : ''),
              }))}
              value={place}
              onChange={(chosen) => measures[chosen] && form.measureIn(measures[chosen])}
            />
          )}
          <View className="flex-row gap-3">
            <View className="flex-1">
              <FormField {...form.figureField('qty')} kind="quantity" label={t('kit.quantity')} />
            </View>
            <View className="flex-1">
              <FormField
                {...form.figureField('unitPricePaisa')}
                kind="amount"
                autoFocus={line.needsPrice}
                label={t('counter.price', { unit: format.unit(unit) })}
              />
            </View>
          </View>
          {kind === 'sale' && unit === 'kg' && (
            <Field
              kind="digits"
              selectTextOnFocus
              label={t('counter.inGrams')}
              // A quantity is in thousandths, which of a kg are grams.
              value={format.digits(figures.qty ?? '')}
              onChangeText={(grams) =>
                enter('qty', format.quantity(parseInt(toLatinDigits(grams), 10) || 0))
              }
              onSubmitEditing={() => void form.submit()}
            />
          )}
          <Chips
            scrolls
            label={t('counter.quick')}
            options={quickQuantities(unit).map((value) => ({
              value,
              label: format.quantity(value),
            }))}
            value={figures.qty}
            onChange={(qty) => enter('qty', format.quantity(qty))}
          />
          {kind === 'sale' &&
          pricePaisa &&
          wholesalePricePaisa &&
          wholesalePricePaisa !== pricePaisa ? (
            <Chips
              label={t('counter.whichPrice')}
              options={[
                {
                  value: pricePaisa,
                  label: t('counter.retail', { price: format.money(pricePaisa) }),
                },
                {
                  value: wholesalePricePaisa,
                  label: t('counter.wholesale', { price: format.money(wholesalePricePaisa) }),
                },
              ]}
              value={figures.unitPricePaisa}
              onChange={(price) => enter('unitPricePaisa', format.moneyAsTyped(price))}
            />
          ) : null}
          <AmountField
            {...form.figureField('totalPaisa')}
            large={false}
            label={t('counter.total')}
            hint={t(form.sellsByAmount ? 'counter.lineTotal.sale' : 'counter.lineTotal.purchase')}
          />
          {kind === 'purchase' && <LineExpiryField line={line} day={day} form={form} />}
          <FormField
            control={control}
            name="freeQty"
            kind="quantity"
            label={t('counter.freeQty')}
            trailing={<UnitSuffix unit={form.freeUnit} />}
          />
          {form.freeUnits.length > 1 && (
            <Chips
              label={t('counter.money.freeUnit')}
              options={form.freeUnits.map((value) => ({
                value,
                label: t('counter.free', { qty: format.quantity(form.freeQty, value) }),
              }))}
              value={form.freeUnit}
              onChange={form.setFreeUnit}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

interface LineExpiryFieldProps {
  line: CartLine;
  /** The purchase's date, unless that is today. */
  day?: Day;
  form: { expiresOn: Day | undefined; setExpiresOn: (day: Day | undefined) => void };
}

/** The date of a purchase line's goods, in a shop that keeps dates. */
function LineExpiryField({
  line: { productId, shelfLifeDays },
  day,
  form,
}: LineExpiryFieldProps): ReactNode {
  const today = useToday();
  const hasDates = useHasExpiryDates();
  if (!productId || !(hasDates || form.expiresOn)) return null;
  return (
    <ExpiryField
      value={form.expiresOn}
      usual={expiryDateOf({ shelfLifeDays }, day ?? today)}
      onChange={form.setExpiresOn}
    />
  );
}
