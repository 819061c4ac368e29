import { type Cart, type CartLine, percentOff, subtotalOf } from '@jorakhata/domain/counter/cart';
import { discountFormSchema } from '@jorakhata/domain/counter/forms';
import { amountIn } from '@jorakhata/domain/counter/search-text';
import { roundingDiscounts } from '@jorakhata/domain/counter/settlement';
import { billTotal } from '@jorakhata/domain/documents/bill';
import { isAgreed } from '@jorakhata/domain/documents/document';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import type { BillSheet } from '@/hooks/counter/bill-sheet';
import { useBillParty } from '@/hooks/counter/useBillParty';
import type { ProductPicker } from '@/hooks/counter/useProductPicker';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { AmountField } from '../forms/AmountField';
import { PartySheet } from '../ledger/PartySheet';
import { StatementLinkSheet } from '../ledger/StatementLinkSheet';
import { CodeResolver } from '../stock/barcode/CodeResolver';
import { QuickProductSheet } from '../stock/QuickProductSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FigureRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { BillDetailsSheet } from './BillDetailsSheet';
import { LineSheet } from './LineSheet';
import { EditedPaymentSheet, TenderSheet } from './PaymentSheets';
import { SalePriceSheet } from './SalePriceSheet';

interface CartSheetsProps {
  sheet: BillSheet;
  till: Till;
  picker: ProductPicker;
  /** Goes on with the save that a question held up. */
  onSave: () => void;
  onClose: () => void;
}

/** Draws whichever sheet the bill form has open. */
export function CartSheets({ sheet, till, picker, onSave, onClose }: CartSheetsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cart = useStore(till.cart);
  const { goesToPartner } = useBillParty(till);

  function onDone(change: Partial<Cart>): void {
    onClose();
    till.set(change);
  }

  function saveWith(change: Partial<Cart>): void {
    onDone(change);
    onSave();
  }

  /** A save that waited for the party goes on, unless their prices have changed the total. */
  function chooseParty({ id, name }: Pick<Contact, 'id' | 'name'>): void {
    onDone({ contactId: id });
    const totalPaisa = billTotal(till.cart.getState());
    if (totalPaisa !== billTotal(cart))
      toast.done(t('ledger.buyer.repriced', { name, total: format.money(totalPaisa) }));
    else if (sheet.about === 'debtor') onSave();
  }

  function put(line: CartLine): void {
    onClose();
    till.put(line);
  }

  switch (sheet.about) {
    case 'line':
      return (
        <LineSheet
          kind={cart.kind}
          contactId={cart.contactId}
          line={sheet.line}
          day={cart.date}
          onDone={put}
          onClose={onClose}
        />
      );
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
      return till.hasEarlierPayment ? (
        <TenderSheet cart={cart} doneLabel={t('kit.done')} onDone={onDone} onClose={onClose} />
      ) : (
        <TenderSheet
          cart={cart}
          doneLabel={t(goesToPartner ? 'ledger.entry.send' : `counter.${cart.kind}.save`)}
          onDone={saveWith}
          onClose={onClose}
        />
      );
    case 'editedPayment':
      return <EditedPaymentSheet cart={cart} onDone={saveWith} onClose={onClose} />;
    case 'details': {
      const { edited, copied } = till.source;
      return (
        <BillDetailsSheet
          cart={cart}
          original={edited ?? copied}
          isCorrection={edited && isAgreed(edited)}
          onDone={onDone}
          onClose={onClose}
        />
      );
    }
    case 'party':
    case 'debtor':
      return (
        <PartySheet
          type={cart.kind === 'sale' ? 'customer' : 'supplier'}
          title={sheet.about === 'debtor' ? t('counter.partyNeeded') : undefined}
          onPick={chooseParty}
          onClear={cart.contactId ? () => onDone({ contactId: undefined }) : undefined}
          onClose={onClose}
        />
      );
    case 'code': {
      const amountPaisa = amountIn(sheet.code);
      const asAmount = amountPaisa !== undefined && (
        <Button
          look="outline"
          icon="cash-outline"
          label={t('counter.addAmount', { amount: format.money(amountPaisa) })}
          onPress={() => {
            onClose();
            picker.addAmount(amountPaisa);
          }}
        />
      );
      return (
        <CodeResolver
          key={sheet.code}
          code={sheet.code}
          otherChoice={asAmount}
          onPick={(product, pack, reading) =>
            picker.pickScanned({ product, pack, reading }, sheet.raw)
          }
          onClose={onClose}
        />
      );
    }
    case 'receiptLink':
      return <StatementLinkSheet link={sheet.link} onClose={onClose} />;
    case 'newProduct':
      return (
        <QuickProductSheet
          name={sheet.name}
          onSaved={(product) => {
            onClose();
            picker.pick(product);
          }}
          onClose={onClose}
        />
      );
  }
}

const PERCENTS = [2, 5, 10];

interface DiscountSheetProps {
  cart: Cart;
  onDone: (change: Pick<Cart, 'discountPaisa' | 'discountPercent'>) => void;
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
  const [chosenPercent, choosePercent] = useState(cart.discountPercent);
  // An amount typed over a percentage is a fixed discount again.
  const discountPercent =
    chosenPercent && percentOff(cart, chosenPercent) === typedPaisa ? chosenPercent : undefined;
  const done = handleSubmit(({ discountPaisa = 0 }) => onDone({ discountPaisa, discountPercent }));

  const suggestions: { label: string; paisa: number; percent?: number }[] = [
    ...roundingDiscounts(subtotalPaisa).map((paisa) => ({
      label: t('counter.roundTo', { amount: format.money(subtotalPaisa - paisa) }),
      paisa,
    })),
    ...PERCENTS.map((percent) => ({
      label: t('counter.percent', { count: percent }),
      paisa: percentOff(cart, percent),
      percent,
    })),
  ];

  function choose(place: number): void {
    const { paisa, percent } = suggestions[place] ?? {};
    choosePercent(percent);
    setValue('discountPaisa', format.moneyAsTyped(paisa), {
      shouldValidate: true,
      shouldDirty: true,
    });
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
        options={suggestions.map(({ label }, value) => ({ value, label }))}
        value={suggestions.findIndex(
          ({ paisa, percent }) => paisa === typedPaisa && percent === discountPercent,
        )}
        onChange={choose}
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
