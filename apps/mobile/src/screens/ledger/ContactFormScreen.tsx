import { CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { contactFormSchema } from '@jorakhata/domain/ledger/forms';
import { parsePhone } from '@jorakhata/domain/text/phone';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AddressBookButton } from '@/components/ledger/AddressBookButton';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { addContact, changeContact } from '@/services/ledger/contacts';

export function ContactFormScreen({
  route,
}: StaticScreenProps<
  { contactId?: string; name?: string; phone?: string } | undefined
>): ReactNode {
  const { contactId = '', ...sought } = route.params ?? {};
  const { t } = useTranslation();
  const khata = useKhata();
  const format = useFormat();
  const contact = useBooks((state) => state.contact.get(contactId));

  const { control, handleSubmit, formState, getValues, setValue } = useSchemaForm(
    contactFormSchema,
    {
      name: contact?.name ?? sought.name ?? '',
      phone: contact?.phone ? format.phone(contact.phone) : (sought.phone ?? ''),
      type: contact?.type ?? 'customer',
      openingPaisa: '',
      openingDirection: 'gave',
    },
  );
  const leave = useLeaveGuard(formState.isDirty);
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const namesake = useBooks((state) =>
    [...state.contact.values()].find(
      (other) => phone && other.phone === phone && other.id !== contactId,
    ),
  );

  const save = handleSubmit(async ({ openingPaisa, openingDirection, ...details }) => {
    if (contact) {
      await changeContact(khata, contact.id, details);
      return leave();
    }
    const opening = openingPaisa
      ? { amountPaisa: openingPaisa, direction: openingDirection }
      : undefined;
    const addedId = await addContact(khata, details, opening);
    leave(StackActions.replace('ContactLedger', { contactId: addedId }));
  });

  function fillFrom(picked: { name: string; phone: string }): void {
    setValue('phone', picked.phone, { shouldDirty: true, shouldValidate: true });
    if (getValues('name') === '') setValue('name', picked.name);
  }

  return (
    <Screen
      title={t(contact ? 'ledger.contact.edit' : 'ledger.contact.new')}
      footer={<Button label={t('kit.save')} onPress={save} />}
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
          <FormField
            control={control}
            name="phone"
            kind="phone"
            label={t('ledger.contact.phone')}
          />
          {namesake && !formState.isSubmitting && (
            <Notice text={t('ledger.contact.samePhone', { name: namesake.name })} />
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
            <FormField
              control={control}
              name="openingPaisa"
              kind="amount"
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
