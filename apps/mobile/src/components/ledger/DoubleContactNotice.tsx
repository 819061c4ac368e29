import { groupBy, oncePerObject } from '@jorakhata/domain/collections';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { personNameKey } from '@jorakhata/domain/text/person-name';
import type { ReactNode } from 'react';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';

const byName = oncePerObject((contacts: ReadonlyMap<string, Contact>) =>
  groupBy(contacts.values(), ({ name }) => personNameKey(name)),
);

interface DoubleContactNoticeProps {
  name: string;
  /** The contact being renamed, if any. */
  contactId?: string;
}

/** Warns when another contact has the name that is being typed, in either script. */
export function DoubleContactNotice({ name, contactId }: DoubleContactNoticeProps): ReactNode {
  const { t } = useTranslation();
  const contacts = useBooks((state) => state.contact);
  if (name.trim() === '') return null;
  const double = byName(contacts)
    .get(personNameKey(name))
    ?.find(({ id }) => id !== contactId);
  return double && <Notice text={t('ledger.contact.sameName', { name: double.name })} />;
}
