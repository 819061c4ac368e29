import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { ProposalEvent } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { ledgerRowOf } from '@/database/indexes/ledger';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useCorrections } from '@/hooks/trade/useCorrections';
import { useWaitingProposals } from '@/hooks/trade/useProposals';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { EntryRow } from '../ledger/EntryRow';
import { Card, Section } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { WaitingRow } from './WaitingRow';

/** What an agreed record corrects, what has corrected it, and who agreed to it. */
export function AgreementHistory({ document }: { document: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const paysForId = document.kind === 'entry' ? document.paysForId : undefined;
  const original = useStored('document', paysForId ?? correctedId(document));
  const entered =
    useCorrections(document.id)?.filter(({ linkState }) => linkState !== 'waiting') ?? [];
  const waiting = (useWaitingProposals(document.contactId) ?? []).filter(
    ({ terms }) => 'correctsId' in terms && terms.correctsId === document.id,
  );

  const pointerTo = (other: PartyDocument): ReactNode => (
    <EntryRow
      key={other.id}
      line={{ ...ledgerRowOf(other), id: other.id, date: other.date }}
      today={today}
    />
  );

  return (
    <>
      {original && isPartyDocument(original) && !original.deleted && (
        <Section
          title={t(paysForId ? 'trade.matching.duplicate.paysFor' : 'trade.matching.corrects')}
        >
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
      {document.linkState === 'accepted' && <Signatures document={document} />}
    </>
  );
}

/** Who recorded an accepted record and who accepted it, and when. */
function Signatures({ document }: { document: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = useContactName(document.contactId);
  const { terms, history } = useStored('proposal', document.id) ?? {};
  const isOwn = document.recordedBy === 'me';

  function when(wanted: ProposalEvent['action']): string | undefined {
    const event = history?.find(({ action }) => action === wanted);
    return event && format.moment(event.at, today);
  }

  // The reversal of a duplicate is neither sent nor accepted.
  if (history?.[0]?.action === 'merge')
    return (
      <Notice
        tone="primary"
        icon="git-merge-outline"
        text={t('trade.matching.duplicate.reversal')}
      />
    );

  return (
    <Section title={t('trade.matching.part.agreed')}>
      {terms?.kind === 'startingBalance' && (
        <Notice
          tone="primary"
          icon="git-compare-outline"
          text={t('trade.matching.adjustment', {
            amount: format.money(Math.abs(terms.balancePaisa)),
          })}
        />
      )}
      <Card>
        <Row
          leading={<IconTile name="paper-plane-outline" />}
          title={isOwn ? t('trade.matching.signed.me') : t('trade.matching.recordedBy', { name })}
          subtitle={when('send')}
        />
        <Row
          leading={<IconTile name="checkmark-done" tone="toward" />}
          title={
            isOwn ? t('trade.matching.acceptedBy', { name }) : t('trade.matching.acceptedByYou')
          }
          subtitle={when('accept') ?? when('agree')}
        />
      </Card>
    </Section>
  );
}
