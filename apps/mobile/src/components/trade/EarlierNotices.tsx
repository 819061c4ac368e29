import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { balanceOf } from '@/database/selectors';
import { useBooksComparison } from '@/hooks/trade/useBooksComparison';
import { useBooks } from '@/hooks/useBooks';
import { useHistory } from '@/hooks/useHistory';
import { useTranslation } from '@/providers/LanguageProvider';
import { countUnanswered } from '@/services/trade/missed-records';
import { linkIdsWithPartner } from '@/services/trade/starting-balance';
import { Notice } from '../ui/Notice';
import { BalanceColumns } from './AmountColumns';

interface EarlierNoticesProps {
  link: Link;
  contactId: string;
}

/** What is left to settle from before a link: the starting balance, and then any missed records. */
export function EarlierNotices(props: EarlierNoticesProps): ReactNode {
  const wasLinkedBefore = useBooks((state) => linkIdsWithPartner(state, props.link).length > 1);
  if (!props.link.isStartAgreed) return <StartingBalanceNotice {...props} />;
  return wasLinkedBefore && <MissedRecordsNotice {...props} />;
}

/** Prompts the user to agree a starting balance, and shows how much of the balance is agreed. */
function StartingBalanceNotice({ link, contactId }: EarlierNoticesProps): ReactNode {
  const { t } = useTranslation();
  const balancePaisa = useBooks((state) => balanceOf(state, contactId));
  const agreedPaisa = useBooks((state) =>
    sumOf(
      linkIdsWithPartner(state, link),
      (id) => state.balances.get(contactId)?.agreedPaisa?.[id] ?? 0,
    ),
  );

  return (
    <>
      <CompareNotice contactId={contactId} text={t('trade.matching.start.banner')} />
      {agreedPaisa !== 0 && (
        <BalanceColumns
          balances={[
            [t('trade.matching.part.agreed'), agreedPaisa],
            [t('trade.matching.notAgreed'), balancePaisa - agreedPaisa],
          ]}
        />
      )}
    </>
  );
}

function MissedRecordsNotice({ link, contactId }: EarlierNoticesProps): ReactNode {
  const { t } = useTranslation();
  const comparison = useBooksComparison(link.id);
  const entries = typeof comparison === 'object' ? comparison.theirs.withoutTwin : undefined;
  const count = useHistory(
    useCallback((books) => countUnanswered(books, entries ?? []), [entries]),
  );
  return count ? (
    <CompareNotice contactId={contactId} text={t('trade.missed.count', { count })} />
  ) : null;
}

function CompareNotice({ contactId, text }: { contactId: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('StartingBalance', { contactId });
  return (
    <Notice
      icon="git-compare-outline"
      text={text}
      action={{ label: t('trade.matching.start.open'), onPress }}
    />
  );
}
