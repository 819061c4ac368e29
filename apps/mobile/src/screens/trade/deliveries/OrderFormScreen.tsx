import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { billTotal } from '@jorakhata/domain/documents/bill';
import { DELIVERY_KINDS, type Order } from '@jorakhata/domain/documents/order';
import { noteFormSchema } from '@jorakhata/domain/fields/typed';
import { unsavedOrderSchema } from '@jorakhata/domain/trade/deliveries/forms';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { TotalLine } from '@/components/forms/TotalLine';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { PartySheet } from '@/components/ledger/PartySheet';
import { DueDayField } from '@/components/trade/deliveries/DueDayField';
import { AddGoodsButton, GoodsRow } from '@/components/trade/deliveries/GoodsRows';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Row';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useGoodsList } from '@/hooks/trade/deliveries/useGoodsList';
import { useOrder } from '@/hooks/trade/deliveries/useOrder';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useKeptInput } from '@/hooks/useKeptInput';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpened } from '@/hooks/useOpened';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { repricedFor } from '@/services/counter/buyers';
import { saveDocument } from '@/services/documents';
import { doubtsAbout } from '@/services/doubts';
import { billFor } from '@/services/trade/deliveries/delivering';
import type { OrderWithDeliveries } from '@/services/trade/deliveries/orders';

type Params = { kind: Order['kind']; contactId?: string; dueOn?: Day; orderId?: string };

/** Writes down or edits an order that only the user's own books hold. */
export function OrderFormScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const { contactId, dueOn, orderId } = route.params;
  const kind = route.params.kind === 'purchaseOrder' ? 'purchaseOrder' : 'saleOrder';
  const edited = useOpened(useOrder(orderId));
  if (orderId && !edited)
    return <MissingRecord title={t('trade.orders.edit')} isLoading={edited === undefined} />;
  const start = edited?.order ?? { kind, contactId, dueOn };
  return (
    <OrderForm
      kind={start.kind}
      contactId={start.contactId}
      dueOn={start.dueOn}
      edited={edited ?? undefined}
    />
  );
}

function OrderForm({
  kind,
  edited,
  ...given
}: Params & { edited?: OrderWithDeliveries }): ReactNode {
  const opened = edited?.order;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shop = useShop();
  const confirmFigures = useConfirmFigures();
  const [id] = useState(() => opened?.id ?? shop.clock.newId());
  const [contactId, setContactId] = useState(given.contactId);
  const [isChoosing, setChoosing] = useState(contactId === undefined);
  const [firstDay] = useState(given.dueOn ?? shiftDay(today, 1));
  const [dueOn, setDueOn] = useState(firstDay);
  const name = useContactName(contactId);
  const list = useGoodsList(() => opened?.items ?? []);
  const { control, handleSubmit, formState, setValue } = useSchemaForm(noteFormSchema, {
    note: opened?.note ?? '',
  });
  const isChanged = list.isChanged || formState.isDirty || dueOn !== firstDay;
  const leave = useLeaveGuard(isChanged);
  const typedNote = useWatch({ control, name: 'note' });
  useKeptInput({
    key: 'order-form',
    subject: [kind, given.contactId, opened?.id, opened?.updatedAt].join(),
    schema: unsavedOrderSchema,
    input: isChanged ? { edits: list.edits, contactId, dueOn, note: typedNote } : undefined,
    onRestore(kept) {
      list.restore(kept.edits);
      setContactId(kept.contactId);
      setChoosing(kept.contactId === undefined);
      setDueOn(kept.dueOn);
      setValue('note', kept.note, { shouldDirty: true });
    },
  });
  const items = list.lines.filter(({ qty }) => qty > 0);
  const billKind = DELIVERY_KINDS[kind];

  function chooseContact(toId: string): void {
    const state = shop.books.state.getState();
    if (kind === 'saleOrder') {
      for (const [index, line] of list.lines.entries())
        list.set(index, repricedFor(state, line, { fromId: contactId, toId }));
    }
    setContactId(toId);
  }

  const save = handleSubmit(async ({ note }) => {
    if (!contactId) return setChoosing(true);
    // A buyer learns the price at the door, but a seller's order goes out at these prices.
    const unpriced = kind === 'saleOrder' && items.find(({ needsPrice }) => needsPrice);
    if (unpriced) return toast.problem(t('trade.orders.line.needsPrice', { name: unpriced.name }));

    const order = { date: today, ...opened, id, kind, contactId, dueOn, items, note };
    const priced = items.filter(({ unitPricePaisa }) => unitPricePaisa > 0);
    if (!(await confirmFigures(await doubtsAbout(shop.books, billFor(shop, order, priced)))))
      return;
    await saveDocument(shop, { ...order, opened });
    leave();
  });

  return (
    <Screen
      title={t(opened ? 'trade.orders.edit' : `trade.orders.${kind}.new`)}
      footer={
        <>
          <TotalLine
            label={t('trade.part.total')}
            value={format.money(billTotal({ items, discountPaisa: 0 }))}
          />
          <Button label={t('kit.save')} disabled={items.length === 0} onPress={save} />
        </>
      }
    >
      <Body>
        <Card>
          <Row
            leading={name !== undefined && <Avatar name={name} />}
            title={name ?? t(`counter.${billKind}.party`)}
            {...(!edited?.deliveries.length && {
              value: t('kit.change'),
              valueInk: 'primary',
              onPress: () => setChoosing(true),
            })}
          />
        </Card>
        <Card>
          {list.lines.map((line, index) => (
            <GoodsRow key={index} line={line} onChange={(changed) => list.set(index, changed)} />
          ))}
          <AddGoodsButton kind={billKind} contactId={contactId} onAdd={list.add} />
        </Card>
        <Panel>
          <DueDayField value={dueOn} onChange={setDueOn} />
          <FormField control={control} name="note" label={t('kit.privateNote')} />
        </Panel>
      </Body>
      {isChoosing && (
        <PartySheet
          type={kind === 'saleOrder' ? 'customer' : 'supplier'}
          onPick={(contact) => chooseContact(contact.id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
