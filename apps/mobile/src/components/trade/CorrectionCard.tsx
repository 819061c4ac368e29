import type { Correction } from '@jorakhata/domain/documents/correction';
import { isBill } from '@jorakhata/domain/documents/document';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { changesBetween } from '@jorakhata/domain/trade/changes';
import { NO_ORIGINAL } from '@jorakhata/domain/trade/corrections';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import type { ProposalSide } from '@jorakhata/domain/trade/lifecycle';
import { linesToMatch } from '@jorakhata/domain/trade/mirror-version';
import { mistakenVersion } from '@jorakhata/domain/trade/received-correction';
import { type BillTerms, type CorrectionTerms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import type { ProposalWithDocuments } from '@/services/trade/inbox';
import { proposalText } from '@/services/trade/wording';
import { Card, Section } from '../ui/Card';
import { LongCard } from '../ui/LongCard';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ChangeRow } from './ProposalStepCard';
import { Quote, TradeLineRow } from './TermsCard';

interface CorrectionCardProps {
  file: ProposalWithDocuments;
  terms: CorrectionTerms;
  /** Given while the user is deciding whether to accept. */
  matches?: readonly LineMatch[];
  onMatch: (match: LineMatch) => void;
}

/** A proposed correction: old beside new, and the user's own products for any added goods. */
export function CorrectionCard({
  file: { proposal, corrected = NO_ORIGINAL },
  terms,
  matches,
  onMatch,
}: CorrectionCardProps): ReactNode {
  const { t } = useTranslation();
  const own = mistakenVersion(terms, corrected, proposal.contactId);
  const { after } = terms;
  return (
    <>
      <Changes terms={terms} role={proposal.role} note={terms.note} />
      <StartRightNotice terms={terms} />
      {!corrected.original && <PartnersRecord terms={terms.before} />}
      {matches && !own && (
        <Notice icon="book-outline" text={t('trade.matching.correct.lacksMistake')} />
      )}
      {matches && own && isBill(own) && after.kind !== 'entry' && (
        <AddedLines
          contactId={proposal.contactId}
          bill={after}
          places={linesToMatch(terms, own)}
          matches={matches}
          onMatch={onMatch}
        />
      )}
    </>
  );
}

/** A correction that is in the books, in the user's own products and units. */
export function OwnCorrectionCard({ correction }: { correction: Correction }): ReactNode {
  const terms = termsOf(correction, new Map());
  if (terms.kind !== 'correction') return null;
  return (
    <>
      <Changes terms={terms} role="author" />
      <StartRightNotice terms={terms} />
    </>
  );
}

/** Names the record that is corrected, for a receiver whose book does not hold it. */
function PartnersRecord({ terms }: { terms: CorrectionTerms['before'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <Section title={t('trade.terms.corrects')}>
      <Card>
        <Row
          title={proposalText(t, { terms, role: 'receiver' })}
          subtitle={joinWithDots(t('trade.matching.theirBook'), format.day(terms.date, today))}
          value={format.money(termsTotal(terms))}
        />
      </Card>
    </Section>
  );
}

function StartRightNotice({ terms }: { terms: CorrectionTerms }): ReactNode {
  const { t } = useTranslation();
  if (!terms.countedIds) return null;
  const text = t(`trade.matching.correct.start.${terms.amountPaisa === 0 ? 'stays' : 'since'}`);
  return <Notice tone="primary" icon="book-outline" text={text} />;
}

function Changes({
  terms,
  role,
  note,
}: {
  terms: CorrectionTerms;
  role: ProposalSide;
  note?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { before, after } = terms;
  const ownDifferencePaisa = balanceChangeOf(after) - balanceChangeOf(before);
  return (
    <Section title={t('trade.matching.correct.changes')}>
      <LongCard
        items={changesBetween(before, after)}
        renderItem={(change, index) => <ChangeRow key={index} change={change} role={role} />}
      >
        {note ? <Quote text={note} /> : null}
      </LongCard>
      {!terms.countedIds && balanceChangeOf(terms) !== ownDifferencePaisa && (
        <Notice
          tone="primary"
          icon="calculator-outline"
          text={t('trade.matching.correct.earlier')}
        />
      )}
    </Section>
  );
}

interface AddedLinesProps extends Required<Pick<CorrectionCardProps, 'matches' | 'onMatch'>> {
  contactId: string;
  bill: BillTerms;
  places: readonly number[];
}

function AddedLines({ contactId, bill, places, matches, onMatch }: AddedLinesProps): ReactNode {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <Section title={t('trade.inStock')}>
      <LongCard
        items={[...bill.items.entries()].filter(([place]) => places.includes(place))}
        renderItem={([itemIndex, line]) => (
          <TradeLineRow
            key={itemIndex}
            contactId={contactId}
            kind={bill.kind}
            line={line}
            check={{
              match: matches.find((match) => match.itemIndex === itemIndex),
              isPriceOff: false,
            }}
            onMatch={(target) => onMatch({ ...target, itemIndex })}
          />
        )}
      />
    </Section>
  );
}
