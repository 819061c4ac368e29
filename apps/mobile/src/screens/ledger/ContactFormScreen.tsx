import { type Contact, CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { contactFormSchema } from '@jorakhata/domain/ledger/forms';
import { parsePhone } from '@jorakhata/domain/text/phone';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { AmountField } from '@/components/forms/AmountField';
import { SaveButtons } from '@/components/forms/SaveButtons';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AddressBookButton } from '@/components/ledger/AddressBookButton';
import { DoubleContactNotice } from '@/components/ledger/DoubleContactNotice';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpened } from '@/hooks/useOpened';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { addContact, changeContact } from '@/services/ledger/contacts';

export function ContactFormScreen({
  route,
}: StaticScreenProps<
  { contactId?: string; name?: string; phone?: string } | undefined
>): ReactNode {
  const { contactId = '', ...searched } = route.params ?? {};
  const { t } = useTranslation();
  const contact = useBooks((state) => state.contact.get(contactId));
  const { control, fillFrom, ...saving } = useContactForm(contact, searched);
  const name = useWatch({ control, name: 'name' });
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const phoneOwner = useBooks((state) =>
    [...state.contact.values()].find(
      (other) => phone && other.phone === phone && other.id !== contactId,
    ),
  );

  return (
    <Screen
      title={t(contact ? 'ledger.contact.edit' : 'ledger.contact.new')}
      footer={<SaveButtons isNew={!contact} {...saving} />}
    >
      <Body>
        <Panel>
          <FormField
            control={control}
            name="name"
            label={t('ledger.contact.name')}
            autoCapitalize="words"
            autoFocus={!contact}
          />
          {name !== contact?.name && !saving.isSaving && (
            <DoubleContactNotice name={name} contactId={contactId} />
          )}
          <FormField
            control={control}
            name="phone"
            kind="phone"
            label={t('ledger.contact.phone')}
          />
          {phoneOwner && !saving.isSaving && (
            <Notice text={t('ledger.contact.samePhone', { name: phoneOwner.name })} />
          )}
          <AddressBookButton onPick={fillFrom} />
          <FormChips
            control={control}
            name="type"
            label={t('ledger.contact.type')}
            options={CONTACT_TYPES.map((value) => ({ value, label: t(`ledger.type.${value}`) }))}
          />
        </Panel>
        {!contact && (
          <Panel>
            <AmountField
              control={control}
              name="openingPaisa"
              large={false}
              label={t('ledger.contact.opening')}
              hint={t('ledger.contact.openingHint')}
            />
            <FormChips
              control={control}
              name="openingDirection"
              label={t('ledger.contact.whoOwes')}
              options={[
                { value: 'gave', label: t('ledger.youWillGet') },
                { value: 'got', label: t('ledger.youWillGive') },
              ]}
            />
          </Panel>
        )}
      </Body>
    </Screen>
  );
}

type ContactFormInput = z.input<typeof contactFormSchema>;
type ContactFormOutput = z.output<typeof contactFormSchema>;
type Person = Pick<ContactFormInput, 'name' | 'phone'>;

const BLANK = { name: '', phone: '', openingPaisa: '' };
const USUALLY_OWED = { customer: 'gave', supplier: 'got', personal: 'gave' } as const;

interface ContactForm {
  control: Control<ContactFormInput, unknown, ContactFormOutput>;
  isSaving: boolean;
  fillFrom: (picked: { name: string; phone?: string }) => void;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

/** Edits `contact`, or adds a new one, prefilled with the name or phone that was searched for. */
function useContactForm(contact: Contact | undefined, searched: Partial<Person>): ContactForm {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const opened = useOpened(contact);
  const form = useSchemaForm(contactFormSchema, {
    name: contact?.name ?? searched.name ?? '',
    phone: contact?.phone ? format.phone(contact.phone) : (searched.phone ?? ''),
    type: contact?.type ?? 'customer',
    openingPaisa: '',
    openingDirection: 'gave',
  });
  const { control, formState, handleSubmit, getFieldState, resetField } = form;
  const leave = useLeaveGuard(formState.isDirty);

  const usualDirection = USUALLY_OWED[useWatch({ control, name: 'type' })];
  useEffect(() => {
    const isChosen = getFieldState('openingDirection').isDirty;
    if (!isChosen) resetField('openingDirection', { defaultValue: usualDirection });
  }, [usualDirection, getFieldState, resetField]);

  function add({
    openingPaisa,
    openingDirection: direction,
    ...details
  }: ContactFormOutput): Promise<string> {
    const opening = openingPaisa ? { amountPaisa: openingPaisa, direction } : undefined;
    return addContact(shop, details, opening);
  }

  return {
    control,
    isSaving: formState.isSubmitting,
    fillFrom({ name, phone }) {
      if (phone) form.setValue('phone', phone, { shouldDirty: true, shouldValidate: true });
      if (form.getValues('name') === '') form.setValue('name', name);
    },
    save: handleSubmit(async (filled) => {
      if (!contact)
        return leave(StackActions.replace('ContactLedger', { contactId: await add(filled) }));
      const { name, phone, type } = filled;
      await changeContact(shop, contact.id, { name, phone, type }, opened);
      leave();
    }),
    saveAndAddAnother: handleSubmit(async (filled) => {
      // A paper khata is copied page by page, so the next name is likely of the same type.
      const { name, type } = filled;
      await add(filled);
      toast.done(t('kit.saved', { name }));
      form.setFocus('name');
      form.reset({ ...BLANK, type, openingDirection: USUALLY_OWED[type] }, { keepFieldsRef: true });
    }),
  };
}
