import {
  REASONS_WITHOUT_BILL,
  type ReturnedGoods,
  returnedGoodsOf,
  returnWithoutBill,
} from '@jorakhata/domain/counter/return-without-bill';
import { isReturn } from '@jorakhata/domain/documents/document';
import { type GoodsReturn, portionOf } from '@jorakhata/domain/documents/goods-return';
import { NOTHING_PAID } from '@jorakhata/domain/documents/payment';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { ONE } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RefundFooter } from '@/components/counter/RefundFooter';
import { ReturnedGoodsSheet } from '@/components/counter/ReturnedGoodsSheet';
import { ReturnReasonChips } from '@/components/counter/ReturnReasonChips';
import { StepperRow } from '@/components/counter/StepperRow';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { PartySheet } from '@/components/ledger/PartySheet';
import { ProductPickerSheet } from '@/components/stock/ProductPickerSheet';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, Panel } from '@/components/ui/Card';
import { FormDay, FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { levelOf } from '@/database/selectors';
import { useRefund } from '@/hooks/counter/useRefund';
import { useReturnForm } from '@/hooks/counter/useReturnForm';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Versioned } from '@/services/sync/queue-edits';
import { linkForSave } from '@/services/trade/proposal-call';

type ChosenGoods = Pick<ReturnedGoods, 'qty' | 'reason'> & { productId: string };

type ReturnParams = {
  kind: GoodsReturn['kind'];
  contactId?: string;
  /** A return to edit, or a closed one to start from. */
  documentId?: string;
  goods?: ChosenGoods[];
};

export function ReturnWithoutBillScreen({
  route: { params },
}: StaticScreenProps<ReturnParams>): ReactNode {
  const { t } = useTranslation();
  const stored = useStored('document', params.documentId);
  const source = stored && isReturn(stored) && !stored.correctsId ? stored : undefined;
  if (params.documentId && !source)
    return <MissingRecord title={t('stock.noBill.title')} isLoading={stored === undefined} />;
  const { kind, contactId } = source ?? params;
  return <ReturnForm kind={kind} contactId={contactId} goods={params.goods} source={source} />;
}

/** Goods that go back to a supplier or come back from a customer, at a price that the user gives. */
function ReturnForm({
  kind,
  source,
  ...start
}: ReturnParams & { source?: Versioned<GoodsReturn> }): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  const [contactId, setContactId] = useState(start.contactId);

  function priced({ productId, qty, reason }: ChosenGoods): ReturnedGoods[] {
    const state = books.state.getState();
    const product = state.product.get(productId);
    return product
      ? [returnedGoodsOf(kind, { product, level: levelOf(state, productId) }, qty, reason)]
      : [];
  }

  const [firstItems] = useState<ReturnedGoods[]>(
    () => source?.items ?? start.goods?.flatMap(priced) ?? [],
  );
  const [items, setItems] = useState(firstItems);
  const [sheet, openSheet] = useState<'party' | 'product' | ReturnedGoods>();
  const close = (): void => openSheet(undefined);
  const { revised, control, handleSubmit, saveAndLeave } = useReturnForm(
    source,
    items !== firstItems,
  );

  const trade = { kind: kind === 'saleReturn' ? 'sale' : 'purchase', contactId } as const;
  const totalPaisa = sumOf(items, (item) => item.totalPaisa);
  const refund = useRefund({ ...trade, ...NOTHING_PAID }, source, totalPaisa);
  const name = useContactName(contactId);
  const goesToPartner = useBooks((state) => linkForSave(state, contactId, revised) !== undefined);

  function replace(old: ReturnedGoods, changed: ReturnedGoods): void {
    setItems(items.map((item) => (item === old ? changed : item)).filter(({ qty }) => qty > 0));
    close();
  }

  function add({ id: productId }: Product): void {
    const listed = items.find((item) => item.productId === productId);
    if (listed) return openSheet(listed);
    const added = priced({ productId, qty: ONE, reason: 'returned' });
    setItems([...items, ...added]);
    openSheet(added.find((item) => item.totalPaisa === 0));
  }

  const save = handleSubmit(async (details) => {
    if (totalPaisa === 0) return openSheet(items[0]);
    await saveAndLeave(returnWithoutBill({ kind, contactId }, items, refund), details);
  });

  return (
    <Screen
      title={t(`stock.move.${kind}`)}
      subtitle={name ?? t(`counter.${trade.kind}.noParty`)}
      actions={
        !revised?.linkState && (
          <IconButton
            look="header"
            icon={contactId ? 'person' : 'person-add-outline'}
            label={t(`counter.${trade.kind}.party`)}
            onPress={() => openSheet('party')}
          />
        )
      }
      footer={
        items.length > 0 && (
          <RefundFooter
            bill={trade}
            totalPaisa={totalPaisa}
            refund={refund}
            goesToPartner={goesToPartner}
            onSave={save}
          />
        )
      }
    >
      <Body>
        {goesToPartner && (
          <Notice tone="primary" icon="link-outline" text={t('ledger.entry.linked', { name })} />
        )}
        <Card>
          {items.map((item) => (
            <ReturnedGoodsRow
              key={item.productId ?? item.name}
              kind={kind}
              item={item}
              onChange={(changed) => replace(item, changed)}
              onPress={() => openSheet(item)}
            />
          ))}
          <ActionRow
            icon="add"
            label={t('stock.noBill.add')}
            onPress={() => openSheet('product')}
          />
        </Card>
        <Panel>
          <FormDay control={control} name="date" label={t('kit.date')} followsToday={!source} />
          <FormField control={control} name="note" label={t('kit.privateNote')} />
        </Panel>
      </Body>
      {sheet === 'party' && (
        <PartySheet
          type={kind === 'saleReturn' ? 'customer' : 'supplier'}
          onPick={(contact) => setContactId(contact.id)}
          onClear={() => setContactId(undefined)}
          onClose={close}
        />
      )}
      {sheet === 'product' && (
        <ProductPickerSheet title={t('stock.noBill.empty')} onPick={add} onClose={close} />
      )}
      {typeof sheet === 'object' && (
        <ReturnedGoodsSheet
          goods={sheet}
          onDone={(changed) => replace(sheet, changed)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

interface ReturnedGoodsRowProps {
  kind: GoodsReturn['kind'];
  item: ReturnedGoods;
  onChange: (item: ReturnedGoods) => void;
  onPress: () => void;
}

function ReturnedGoodsRow({ kind, item, onChange, onPress }: ReturnedGoodsRowProps): ReactNode {
  const format = useFormat();
  return (
    <View>
      <StepperRow
        name={item.name}
        qty={item.qty}
        onStep={(qty) => onChange({ ...item, ...portionOf(item, qty) })}
        onPress={onPress}
      >
        <Text size="small" bold ink="primary">
          {`${format.quantity(item.qty, item.unit)} · ${format.money(item.totalPaisa)}`}
        </Text>
      </StepperRow>
      <ReturnReasonChips<ReturnedGoods['reason']>
        reasons={REASONS_WITHOUT_BILL}
        value={item.reason}
        isFromCustomer={kind === 'saleReturn'}
        onChange={(reason) => onChange({ ...item, reason })}
      />
    </View>
  );
}
