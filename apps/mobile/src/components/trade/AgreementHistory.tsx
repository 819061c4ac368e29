import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rowOf } from '@/database/indexes/ledger';
import { useCorrections } from '@/hooks/trade/useCorrections';
import { useWaiting } from '@/hooks/trade/useWaiting';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { EntryRow } from '../ledger/EntryRow';
import { Card, Section } from '../ui/Card';
import { Signatures } from './Signatures';
import { WaitingRow } from './WaitingRow';

/** What an agreed record corrects, what has corrected it, and who agreed to it. */
export function AgreementHistory({ dealing }: { dealing: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const original = useStored('document', correctedId(dealing));
  const entered =
    useCorrections(dealing.id)?.filter(({ linkState }) => linkState !== 'waiting') ?? [];
  const waiting = (useWaiting(dealing.contactId) ?? []).filter(
    ({ terms }) => 'correctsId' in terms && terms.correctsId === dealing.id,
  );

  const pointerTo = (other: PartyDocument): ReactNode => (
    <EntryRow
      key={other.id}
      line={{ ...rowOf(other), id: other.id, date: other.date }}
      today={today}
    />
  );

  return (
    <>
      {original && isPartyDocument(original) && !original.deleted && (
        <Section title={t('trade.matching.corrects')}>
          <Card>{pointerTo(original)}</Card>
        </Section>
      )}
      {waiting.length + entered.length > 0 && (
        <Section title={t('trade.matching.corrections')}>
          <Card>
            {waiting.map((proposal) => (
              <WaitingRow key={proposal.id} proposal={proposal} />
            ))}
            {entered.map(pointerTo)}
          </Card>
        </Section>
      )}
      {dealing.linkState === 'accepted' && <Signatures dealing={dealing} />}
    </>
  );
}
