import { type Cart, type CartLine, putLine, subtotalOf } from '@jorakhata/domain/counter/cart';
import { billDetailsFormSchema, discountFormSchema } from '@jorakhata/domain/counter/forms';
import { roundingDiscounts } from '@jorakhata/domain/counter/settlement';
import { scale } from '@jorakhata/domain/money/arithmetic';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BillSheet } from '@/hooks/counter/bill-sheet';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { AmountField } from '../forms/AmountField';
import { PartySheet } from '../ledger/PartySheet';
import { CodeResolver } from '../stock/barcode/CodeResolver';
import { QuickProductSheet } from '../stock/QuickProductSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FormDay, FormField } from '../ui/FormField';
import { FigureRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { LineSheet } from './LineSheet';
import { EditedPaymentSheet, TenderSheet } from './PaymentSheets';
import { SalePriceSheet } from './SalePriceSheet';

interface CartSheetsProps {
  sheet: BillSheet;
  cart: Cart;
  onChange: (change: Partial<Cart>) => void;
  onPick: (product: Product, pack?: Pack) => void;
  /** Goes on with the save that a question held up. */
  onSave: () => void;
  onClose: () => void;
}

/** Draws whichever sheet the bill form has open. */
export function CartSheets({
  sheet,
  cart,
  onChange,
  onPick,
  onSave,
  onClose,
}: CartSheetsProps): ReactNode {
  const { t } = useTranslation();

  function onDone(change: Partial<Cart>): void {
    onClose();
    onChange(change);
  }
  const put = (line: CartLine): void => onDone(putLine(cart, line));

  switch (sheet.about) {
    case 'line':
      return <LineSheet kind={cart.kind} line={sheet.line} onDone={put} onClose={onClose} />;
    case 'salePrice':
      return (
        <SalePriceSheet
          product={sheet.product}
          change={sheet.change}
          onSaved={() => put({ ...sheet.line, isRepriced: true })}
          onClose={onClose}
        />
      );
    case 'discount':
      return <DiscountSheet cart={cart} onDone={onDone} onClose={onClose} />;
    case 'tender':
      return <TenderSheet cart={cart} onDone={onDone} onClose={onClose} />;
    case 'editedPayment':
      return (
        <EditedPaymentSheet
          cart={cart}
          onDone={(paid) => {
            onDone(paid);
            onSave();
          }}
          onClose={onClose}
        />
      );
    case 'details':
      return <DetailsSheet cart={cart} onDone={onDone} onClose={onClose} />;
    case 'party':
    case 'debtor':
      return (
        <PartySheet
          type={cart.kind === 'sale' ? 'customer' : 'supplier'}
          title={sheet.about === 'debtor' ? t('counter.partyNeeded') : undefined}
          onPick={({ id }) => onChange({ contactId: id })}
          onClear={cart.contactId ? () => onChange({ contactId: undefined }) : undefined}
          onClose={onClose}
        />
      );
    case 'code':
      return <CodeResolver code={sheet.code} onPick={onPick} onClose={onClose} />;
    case 'newProduct':
      return (
        <QuickProductSheet
          name={sheet.name}
          onSaved={(product) => {
            onClose();
            onPick(product);
          }}
          onClose={onClose}
        />
      );
  }
}

const PERCENTS = [2, 5, 10];

interface DiscountSheetProps {
  cart: Cart;
  onDone: (change: Pick<Cart, 'discountPaisa'>) => void;
  onClose: () => void;
}

function DiscountSheet({ cart, onDone, onClose }: DiscountSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const subtotalPaisa = subtotalOf(cart);
  const schema = discountFormSchema(subtotalPaisa);
  const { control, setValue, handleSubmit, formState } = useSchemaForm(schema, {
    discountPaisa: format.moneyAsTyped(cart.discountPaisa || undefined),
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const typedPaisa = schema.safeParse(useWatch({ control })).data?.discountPaisa;
  const done = handleSubmit(({ discountPaisa = 0 }) => onDone({ discountPaisa }));

  const suggestions = new Map<number, string>();
  for (const paisa of roundingDiscounts(subtotalPaisa)) {
    suggestions.set(paisa, t('counter.roundTo', { amount: format.money(subtotalPaisa - paisa) }));
  }
  for (const count of PERCENTS) {
    suggestions.set(scale(subtotalPaisa, count, 100), t('counter.percent', { count }));
  }

  return (
    <Sheet
      title={t('counter.discount')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <AmountField
        control={control}
        name="discountPaisa"
        autoFocus
        selectTextOnFocus

        onSubmitEditing={() => void done()}
      />
      <Chips
        label={t('counter.quick')}
        options={[...suggestions].map(([value, label]) => ({ value, label }))}
        value={typedPaisa}
        onChange={(paisa) =>
          setValue('discountPaisa', format.moneyAsTyped(paisa), {
            shouldValidate: true,
            shouldDirty: true,
          })
        }
      />
      <Card>
        <FigureRow
          label={t('counter.total')}
          from={typedPaisa ? format.money(subtotalPaisa) : undefined}
          value={format.money(subtotalPaisa - (typedPaisa ?? 0))}
        />
      </Card>
    </Sheet>
  );
}

type Details = Pick<Cart, 'date' | 'note' | 'reference'>;

interface DetailsSheetProps {
  cart: Details;
  onDone: (details: Details) => void;
  onClose: () => void;
}

function DetailsSheet({ cart, onDone, onClose }: DetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today, note = '', reference = '' } = cart;
  const { control, handleSubmit, formState } = useSchemaForm(billDetailsFormSchema, {
    date,
    note,
    reference,
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const done = handleSubmit((details) =>
    onDone({ ...details, date: details.date === today ? undefined : details.date }),
  );
  return (
    <Sheet
      title={t('counter.details')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={done} />}
    >
      <FormDay control={control} name="date" label={t('kit.date')} />
      <FormField
        control={control}
        name="reference"
        autoCapitalize="characters"
        label={t('ledger.entry.reference')}
        hint={t('ledger.entry.referenceHint')}
      />
      <FormField control={control} name="note" label={t('kit.note')} />
    </Sheet>
  );
}
