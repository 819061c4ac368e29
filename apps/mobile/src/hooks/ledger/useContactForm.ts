import type { Contact } from '@jorakhata/domain/ledger/contact';
import { contactFormSchema } from '@jorakhata/domain/ledger/forms';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useShop } from '@/providers/contexts';
import { addContact, changeContact } from '@/services/ledger/contacts';
import { toast } from '../toast';
import { useFormat } from '../useFormat';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

type Typed = z.input<typeof contactFormSchema>;
type Filled = z.output<typeof contactFormSchema>;
type Person = Pick<Typed, 'name' | 'phone'>;

const BLANK = { name: '', phone: '', openingPaisa: '' };
const USUALLY_OWED = { customer: 'gave', supplier: 'got', personal: 'gave' } as const;

interface ContactForm {
  control: Control<Typed, unknown, Filled>;
  isSaving: boolean;
  fillFrom: (picked: { name: string; phone?: string }) => void;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

/** Edits the contact if there is one. Otherwise what was sought starts a new one. */
export function useContactForm(contact: Contact | undefined, sought: Partial<Person>): ContactForm {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const form = useSchemaForm(contactFormSchema, {
    name: contact?.name ?? sought.name ?? '',
    phone: contact?.phone ? format.phone(contact.phone) : (sought.phone ?? ''),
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

  function add({ openingPaisa, openingDirection: direction, ...details }: Filled): Promise<string> {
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
      await changeContact(shop, contact.id, { name, phone, type });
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
