import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { EarlierEntry } from '@jorakhata/domain/trade/earlier-entries';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBooksComparison } from '@/hooks/trade/useBooksComparison';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { toneOfBalance } from '@/theme/colours';
import { directionLabel } from '../ledger/wording';
import { Section } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { LongCard } from '../ui/LongCard';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Placeholder';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { OwnAndPartnerBalances } from './AmountColumns';

const FIRST_ROWS = 5;

/**
 * Compares both books from before the link. Hidden once the starting balance is agreed or the link
 * ends.
 */
export function EarlierEntries({ linkId }: { linkId: string }): ReactNode {
  const link = useBooks((state) => state.link.get(linkId));
  return link?.status === 'active' && !link.isStartAgreed && <FetchedComparison linkId={linkId} />;
}

function FetchedComparison({ linkId }: { linkId: string }): ReactNode {
  return <BooksComparison linkId={linkId} comparison={useBooksComparison(linkId)} />;
}

/** Both balances from before the link, and the entries that only one book has. */
export function BooksComparison({
  linkId,
  comparison,
}: {
  linkId: string;
  comparison: ReturnType<typeof useBooksComparison>;
}): ReactNode {
  const { t } = useTranslation();
  if (comparison === 'loading') return <Spinner />;
  if (typeof comparison === 'string') {
    return <Notice icon="cloud-offline-outline" text={t('trade.matching.start.offline')} />;
  }
  const { mine, theirs, equalPayments } = comparison;
  return (
    <View className="gap-3">
      <Section title={t('trade.matching.start.before')}>
        <OwnAndPartnerBalances ownPaisa={mine.balancePaisa} theirPaisa={theirs.balancePaisa} />
      </Section>
      <UnmatchedEntries linkId={linkId} side="onlyMine" entries={mine.withoutTwin} />
      <UnmatchedEntries linkId={linkId} side="onlyTheirs" entries={theirs.withoutTwin} />
      <UnmatchedEntries linkId={linkId} side="both" entries={equalPayments} />
    </View>
  );
}

/** Once a figure is agreed: the partner's earlier records whose money or goods the user still lacks. */
export function MissedEntries({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslation();
  const comparison = useBooksComparison(linkId);
  if (comparison === 'loading') return <Spinner />;
  if (typeof comparison === 'string')
    return <Notice icon="cloud-offline-outline" text={t('trade.missed.offline')} />;
  const entries = comparison.theirs.withoutTwin.filter(({ missed }) => missed);
  return (
    <>
      <UnmatchedEntries linkId={linkId} side="onlyTheirs" entries={entries} />
      <UnmatchedEntries linkId={linkId} side="both" entries={comparison.equalPayments} />
    </>
  );
}

interface UnmatchedEntriesProps {
  linkId: string;
  side: 'onlyMine' | 'onlyTheirs' | 'both';
  entries?: readonly EarlierEntry[];
}

function UnmatchedEntries({ linkId, side, entries = [] }: UnmatchedEntriesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const contactId = useBooks((state) => state.link.get(linkId)?.contactId ?? '');
  if (entries.length === 0) return null;

  return (
    <Section title={t(side === 'both' ? 'trade.missed.equal' : `trade.matching.start.${side}`)}>
      {entries.some(({ missed }) => missed) && (
        <Text size="small" ink="quiet">
          {t(side === 'both' ? 'trade.missed.tapIfSeparate' : 'trade.missed.tapToAdd')}
        </Text>
      )}
      <LongCard
        items={entries}
        atFirst={FIRST_ROWS}
        renderItem={({ date, changePaisa, missed }, index) => (
          <Row
            key={index}
            leading={missed && <IconTile name="add" />}
            title={joinWithDots(format.day(date, today), directionLabel(t, changePaisa))}
            value={format.money(Math.abs(changePaisa) || (missed?.totalPaisa ?? 0))}
            valueInk={toneOfBalance(-changePaisa)}
            onPress={
              missed &&
              (() => navigation.navigate('MissedRecord', { contactId, recordId: missed.id }))
            }
          />
        )}
      />
      {side === 'onlyTheirs' && (
        <Text size="caption" ink="quiet">
          {t('trade.matching.start.asYours')}
        </Text>
      )}
    </Section>
  );
}
