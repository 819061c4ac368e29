import { CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { parsePhone } from '@jorakhata/domain/text/phone';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaveButtons } from '@/components/forms/SaveButtons';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AddressBookButton } from '@/components/ledger/AddressBookButton';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useContactForm } from '@/hooks/ledger/useContactForm';
import { useBooks } from '@/hooks/useBooks';

export function ContactFormScreen({
  route,
}: StaticScreenProps<
  { contactId?: string; name?: string; phone?: string } | undefined
>): ReactNode {
  const { contactId = '', ...sought } = route.params ?? {};
  const { t } = useTranslation();
  const contact = useBooks((state) => state.contact.get(contactId));
  const { control, fillFrom, ...saving } = useContactForm(contact, sought);
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const namesake = useBooks((state) =>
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
          <FormField
            control={control}
            name="phone"
            kind="phone"
            label={t('ledger.contact.phone')}
          />
          {namesake && !saving.isSaving && (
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
