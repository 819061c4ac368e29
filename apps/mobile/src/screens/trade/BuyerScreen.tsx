import { type Buyer, priceFor } from '@jorakhata/domain/counter/pricing';
import { type Contact, PRICE_LISTS } from '@jorakhata/domain/ledger/contact';
import { buyerFormSchema } from '@jorakhata/domain/ledger/forms';
import type { Product } from '@jorakhata/domain/stock/product';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { ProductPickerSheet } from '@/components/stock/ProductPickerSheet';
import { OwnPriceSheet } from '@/components/trade/OwnPriceSheet';
import { ActionRow } from '@/components/ui/ActionRow';
import { Panel, Section } from '@/components/ui/Card';
import { FormChips, FormField } from '@/components/ui/FormField';
import { LongCard } from '@/components/ui/LongCard';
import { Row } from '@/components/ui/Row';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useOpened } from '@/hooks/useOpened';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { buyerIn, type OwnPrice, ownPricesOf } from '@/services/counter/buyers';
import { changeContact } from '@/services/ledger/contacts';

/** What a contact pays, and how much they may owe. */
export function BuyerScreen({ route }: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const contact = useBooks((state) => state.contact.get(contactId));
  const duePaisa = useBooks((state) => Math.max(balanceOf(state, contactId), 0));
  const opened = useOpened(contact);
  const form = useSchemaForm(buyerFormSchema, {
    priceList: useBooks((state) => buyerIn(state, contactId)?.priceList ?? 'retail'),
    creditLimitPaisa: format.moneyAsTyped(contact?.creditLimitPaisa),
  });
  const { control, formState } = form;
  const priceList = useWatch({ control, name: 'priceList' });
  if (!contact) return <MissingRecord title={t('ledger.buyer.title')} />;

  // A list that was never chosen stays unset, so that linking later makes it wholesale.
  const chosen = priceList !== formState.defaultValues?.priceList && { priceList };
  return (
    <FormScreen
      title={t('ledger.buyer.title')}
      subtitle={contact.name}
      form={form}
      onSave={({ creditLimitPaisa }) =>
        changeContact(shop, contactId, { ...chosen, creditLimitPaisa }, opened)
      }
    >
      <Panel>
        <FormChips
          control={control}
          name="priceList"
          label={t('counter.whichPrice')}
          options={PRICE_LISTS.map((value) => ({ value, label: t(`ledger.buyer.${value}`) }))}
        />
        <FormField
          control={control}
          name="creditLimitPaisa"
          kind="amount"
          label={t('ledger.buyer.limit')}
          hint={t('ledger.buyer.limitHint', { due: format.money(duePaisa) })}
        />
      </Panel>
      <OwnPrices contact={contact} priceList={priceList} />
    </FormScreen>
  );
}

interface OwnPricesProps {
  contact: Contact;
  priceList: Buyer['priceList'];
}

function OwnPrices({ contact, priceList }: OwnPricesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  const [sheet, setSheet] = useState<'picker' | { product: Product; edited?: OwnPrice }>();
  const close = (): void => setSheet(undefined);

  function renderPrice(price: OwnPrice): ReactElement {
    const { itemKey, product, measure, pricePaisa } = price;
    const usualPaisa = priceFor({ priceList }, product.id, measure);
    return (
      <Row
        key={itemKey}
        title={product.name}
        subtitle={
          usualPaisa ? t('ledger.buyer.usually', { price: format.money(usualPaisa) }) : undefined
        }
        value={format.rate(pricePaisa, measure.name)}
        onPress={() => setSheet({ product, edited: price })}
      />
    );
  }

  return (
    <Section title={t('ledger.buyer.ownPrices')}>
      <LongCard
        header={
          <ActionRow icon="add" label={t('ledger.buyer.add')} onPress={() => setSheet('picker')} />
        }
        items={ownPricesOf(contact, products)}
        renderItem={renderPrice}
      />
      {sheet === 'picker' ? (
        <ProductPickerSheet
          title={t('ledger.buyer.add')}
          onPick={(product) => setSheet({ product })}
          onClose={close}
        />
      ) : (
        sheet && (
          <OwnPriceSheet {...sheet} contactId={contact.id} priceList={priceList} onClose={close} />
        )
      )}
    </Section>
  );
}
