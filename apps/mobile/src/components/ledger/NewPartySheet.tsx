import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import { inviteeFormSchema, nameOrPhone, partyFormSchema } from '@jorakhata/domain/ledger/forms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { addContact } from '@/services/ledger/contacts';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { DoubleContactNotice } from './DoubleContactNotice';

interface NewPartySheetProps {
  type: ContactType;
  /** What was searched for: a name or a phone number. */
  typed?: string;
  needsPhone?: boolean;
  onSaved: (contact: Contact) => void;
  onClose: () => void;
}

export function NewPartySheet({
  type,
  typed = '',
  needsPhone,
  onSaved,
  onClose,
}: NewPartySheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const start = nameOrPhone(typed);
  const schema = needsPhone ? inviteeFormSchema : partyFormSchema;
  const { control, handleSubmit, formState } = useSchemaForm(schema, start);
  const name = useWatch({ control, name: 'name' });
  const close = useCloseGuard(formState.isDirty, onClose);

  const save = handleSubmit(async (details) => {
    const id = await addContact(shop, { ...details, type });
    const contact = shop.books.state.getState().contact.get(id);
    if (contact) onSaved(contact);
  });

  return (
    <Sheet
      title={t('ledger.contact.new')}
      onClose={close}
      footer={<Button label={t('kit.save')} onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        autoFocus={start.name === ''}
        autoCapitalize="words"
        label={t('ledger.contact.name')}
      />
      {!formState.isSubmitting && <DoubleContactNotice name={name} />}
      <FormField
        control={control}
        name="phone"
        kind="phone"
        label={t(needsPhone ? 'account.welcome.phone' : 'ledger.contact.phone')}
      />
    </Sheet>
  );
}
