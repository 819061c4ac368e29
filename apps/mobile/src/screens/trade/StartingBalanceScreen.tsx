import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { StartingBalanceForm } from '@/components/trade/StartingBalanceForm';
import { Placeholder } from '@/components/ui/Placeholder';
import { activeLinkOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';

export function StartingBalanceScreen({
  route,
}: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const contact = useBooks((state) => state.contact.get(contactId));
  const link = useBooks((state) => activeLinkOf(state, contactId));

  if (!contact) return <Missing title={t('trade.matching.start.title')} />;
  if (link && !link.isStartAgreed)
    return <StartingBalanceForm contact={contact} linkId={link.id} />;
  return (
    <Screen title={t('trade.matching.start.title')} subtitle={contact.name}>
      {link ? (
        <Placeholder
          icon="checkmark-done"
          title={t('trade.matching.start.agreed')}
          body={t('trade.matching.start.agreedBody')}
        />
      ) : (
        <Placeholder icon="unlink-outline" title={t('problems.refusal.notLinked')} />
      )}
    </Screen>
  );
}
