import type { Day } from '@jorakhata/domain/calendar';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import type { ReactNode } from 'react';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Pill } from '../ui/Pill';

export function CollectionPill({ contact, today }: { contact: Contact; today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwed = useBooks((state) => isCollectable(balanceOf(state, contact.id)));
  const day = contact.collectionDate;

  if (!day || !isOwed) return null;
  if (day < today)
    return <Pill tone="away" icon="alert-circle-outline" label={t('ledger.sharing.overdue')} />;
  if (day === today)
    return <Pill tone="waiting" icon="alarm-outline" label={t('ledger.sharing.dueToday')} />;
  return (
    <Pill
      icon="calendar-outline"
      label={t('ledger.sharing.collectOn', { day: format.day(day, today) })}
    />
  );
}
