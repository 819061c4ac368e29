import type { EarlierEntry } from '@jorakhata/domain/trade/earlier-entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBooksComparison } from '@/hooks/trade/useBooksComparison';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { joinWithDots } from '@/language/join-with-dots';
import { toneOfBalance } from '@/theme/colours';
import { directionLabel } from '../ledger/wording';
import { Section } from '../ui/Card';
import { LongCard } from '../ui/LongCard';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Placeholder';
import { FigureRow } from '../ui/Row';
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
  return <BooksComparison comparison={useBooksComparison(linkId)} />;
}

/** Both balances from before the link, and the entries that only one book has. */
export function BooksComparison({
  comparison,
}: {
  comparison: ReturnType<typeof useBooksComparison>;
}): ReactNode {
  const { t } = useTranslation();
  if (comparison === 'loading') return <Spinner />;
  if (comparison === 'unavailable') {
    return <Notice icon="cloud-offline-outline" text={t('trade.matching.start.offline')} />;
  }
  const { mine, theirs } = comparison;
  return (
    <View className="gap-3">
      <Section title={t('trade.matching.start.before')}>
        <OwnAndPartnerBalances ownPaisa={mine.balancePaisa} theirPaisa={theirs.balancePaisa} />
      </Section>
      <UnmatchedEntries title={t('trade.matching.start.onlyMine')} entries={mine.withoutTwin} />
      <UnmatchedEntries
        title={t('trade.matching.start.onlyTheirs')}
        hint={t('trade.matching.start.asYours')}
        entries={theirs.withoutTwin}
      />
    </View>
  );
}

function UnmatchedEntries({
  title,
  hint,
  entries,
}: {
  title: string;
  hint?: string;
  entries: readonly EarlierEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (entries.length === 0) return null;

  return (
    <Section title={title}>
      <LongCard
        items={entries}
        atFirst={FIRST_ROWS}
        renderItem={({ date, changePaisa }, index) => (
          <FigureRow
            key={index}
            label={joinWithDots(format.day(date, today), directionLabel(t, changePaisa))}
            value={format.money(Math.abs(changePaisa))}
            ink={toneOfBalance(-changePaisa)}
          />
        )}
      />
      {hint !== undefined && (
        <Text size="caption" ink="quiet">
          {hint}
        </Text>
      )}
    </Section>
  );
}
