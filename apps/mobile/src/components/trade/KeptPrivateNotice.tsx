import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { activeLinkOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';

/** Says whose book a proposal stayed in at an unlink, and how its receiver can still take it in. */
export function KeptPrivateNotice({
  proposal: { id, role, contactId },
}: {
  proposal: Proposal;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLinked = useBooks((state) => activeLinkOf(state, contactId) !== undefined);
  if (role === 'author' || !isLinked)
    return <Notice tone="primary" icon="book-outline" text={t(`trade.stayed.${role}`)} />;

  const onPress = (): void => navigation.navigate('MissedRecord', { contactId, recordId: id });
  return (
    <Notice
      tone="primary"
      icon="book-outline"
      text={t('trade.missed.stayed')}
      action={{ label: t('trade.matching.start.see'), onPress }}
    />
  );
}
