import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { checkLines } from '@jorakhata/domain/trade/inspection';
import type { Link } from '@jorakhata/domain/trade/link';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import type { MissedRecord } from '@jorakhata/domain/trade/missed-record';
import { isReturnTerms, termsTotal } from '@jorakhata/domain/trade/terms';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { MastheadTotal } from '@/components/layout/Masthead';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { EntryRow } from '@/components/ledger/EntryRow';
import { entryTitle } from '@/components/ledger/wording';
import { CorrectionCard } from '@/components/trade/CorrectionCard';
import { ProposalPreview } from '@/components/trade/ProposalPreview';
import { QueuedNotice, RejectedRequestNotices } from '@/components/trade/RequestNotices';
import { TermsCard } from '@/components/trade/TermsCard';
import { Button } from '@/components/ui/Button';
import { Section, SectionTitle } from '@/components/ui/Card';
import { LongCard } from '@/components/ui/LongCard';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { documentsById } from '@/database/history';
import { ledgerRowOf } from '@/database/indexes/ledger';
import { activeLinkOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useFetched } from '@/hooks/trade/useFetched';
import { useInventory } from '@/hooks/trade/useInventory';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, useStored } from '@/hooks/useHistory';
import { type ItemSelection, useSelection } from '@/hooks/useSelection';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  missedAsProposal,
  fetchMissedRecord,
  leaveOutMissedRecord,
  takeInMissedRecord,
  takeInRestOf,
} from '@/services/trade/missed-records';
import { readTwin } from '@/services/trade/twins';
import { proposalText } from '@/services/trade/wording';

/** An earlier record that only the partner has, which the user can add to their own books. */
export function MissedRecordScreen({
  route,
}: StaticScreenProps<{ contactId: string; recordId: string }>): ReactNode {
  const { contactId, recordId } = route.params;
  const { t } = useTranslation();
  const name = useContactName(contactId) ?? '';
  const link = useBooks((state) => activeLinkOf(state, contactId));
  const held = useStored('document', recordId);
  const isAdded = held?.deleted === false;

  if (link && !isAdded)
    return <FetchedRecord key={recordId} link={link} name={name} id={recordId} />;
  return (
    <Screen title={name}>
      <Body>
        {isAdded ? (
          <Placeholder icon="checkmark-done" title={t('trade.missed.added')} />
        ) : (
          <Placeholder icon="unlink-outline" title={t('problems.refusal.notLinked')} />
        )}
      </Body>
    </Screen>
  );
}

function FetchedRecord({ link, name, id }: { link: Link; name: string; id: string }): ReactNode {
  const { t } = useTranslation();
  const record = useFetched(
    useCallback((shop) => fetchMissedRecord(shop, link.id, id), [link.id, id]),
  );
  if (typeof record === 'object') return <RecordPage link={link} name={name} record={record} />;
  return (
    <Screen title={name}>
      <Body>
        {record === 'loading' && <Spinner />}
        {record === 'gone' && (
          <Placeholder icon="help-circle-outline" title={t('trade.missed.gone')} />
        )}
        {record === 'unavailable' && (
          <Placeholder icon="cloud-offline-outline" title={t('trade.missed.offline')} />
        )}
      </Body>
    </Screen>
  );
}

function RecordPage({
  link,
  name,
  record,
}: {
  link: Link;
  name: string;
  record: MissedRecord;
}): ReactNode {
  const { id, terms, wasSent, lookalikeIds } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const format = useFormat();
  const inventory = useInventory();
  const isQueued = useIsQueued(id);
  const original = useStored('document', 'correctsId' in terms ? terms.correctsId : undefined);
  const [chosen, setChosen] = useState<LineMatch[]>([]);
  const same = useSelection((ownId: string) => ownId, []);
  const choose = (match: LineMatch): void => setChosen([match, ...chosen]);

  const proposal = missedAsProposal(record, link.id, link.contactId);
  const { contactId = '' } = link;
  const twin = useHistory(
    useCallback((books) => readTwin(books, terms, contactId), [terms, contactId]),
  );
  const file = {
    proposal,
    corrected: twin ?? { original: original ?? undefined, corrections: [] },
  };
  const matches = matchesFor(inventory, proposal, chosen);
  const mayBeDouble = lookalikeIds.length > 0;
  // What "same" adds or takes away depends on which of the user's records are of the same event.
  const mustChoose = lookalikeIds.length > 1;
  const sameIds = mustChoose ? lookalikeIds.filter(same.isChosen) : lookalikeIds;

  return (
    <Screen
      title={name}
      subtitle={proposalText(t, proposal)}
      header={
        <MastheadTotal
          label={t(mayBeDouble ? 'trade.matching.theirBook' : 'trade.matching.start.onlyTheirs')}
          value={format.money(termsTotal(terms))}
        />
      }
      footer={
        <>
          <Button
            look="outline"
            disabled={isQueued || (mustChoose && sameIds.length === 0)}
            label={t(mayBeDouble ? 'trade.missed.same' : 'trade.missed.leaveOut')}
            onPress={async () => {
              if (mayBeDouble) await takeInRestOf(shop, link.id, record, { sameIds, chosen });
              else await leaveOutMissedRecord(shop, id);
              navigation.goBack();
            }}
          />
          <Button
            look={mayBeDouble ? 'outline' : 'primary'}
            disabled={isQueued}
            label={t(mayBeDouble ? 'trade.missed.separate' : 'trade.missed.add')}
            onPress={() => takeInMissedRecord(shop, link.id, record, chosen)}
          />
        </>
      }
    >
      <Body>
        <RejectedRequestNotices subjectId={id} />
        <QueuedNotice subjectId={id} />
        {mayBeDouble && <Lookalikes record={record} selection={mustChoose ? same : undefined} />}
        {!wasSent && terms.kind !== 'entry' && (
          <Notice icon="cube-outline" text={t('trade.missed.noGoods')} />
        )}
        {wasSent && isReturnTerms(terms) && original === null && (
          <Notice icon="cube-outline" text={t('trade.missed.noBill')} />
        )}
        {terms.kind === 'correction' ? (
          <CorrectionCard file={file} terms={terms} matches={matches} onMatch={choose} />
        ) : (
          <TermsCard
            proposal={proposal}
            checks={
              wasSent ? checkLines(inventory, terms, matches, new Map(), proposal.contactId) : []
            }
            onMatch={choose}
          />
        )}
        <ProposalPreview
          file={file}
          matches={matches}
          title={t('trade.missed.ifAdded')}
          keepsBalance={link.isStartAgreed}
        />
        {link.isStartAgreed && (
          <Text size="small" ink="quiet">
            {t('trade.missed.keepsBalance')}
          </Text>
        )}
      </Body>
    </Screen>
  );
}

function Lookalikes({
  record: { terms, lookalikeIds: ids },
  selection,
}: {
  record: MissedRecord;
  selection?: ItemSelection<string>;
}): ReactNode {
  const format = useFormat();
  const { t } = useTranslation();
  const today = useToday();
  const documents = useHistory(useCallback((books) => documentsById(books, ids), [ids]));
  const lines = (documents ?? []).flatMap((own) =>
    isPartyDocument(own) ? { ...ledgerRowOf(own), id: own.id, date: own.date } : [],
  );
  return (
    <>
      <Notice
        icon="git-merge-outline"
        text={t('items' in terms ? 'trade.missed.lookalikePart' : 'trade.missed.lookalike')}
      />
      <Section title={t(selection ? 'trade.missed.tickSame' : 'trade.matching.yourBook')}>
        <LongCard
          items={lines}
          atFirst={3}
          renderItem={(line) =>
            selection ? (
              <Toggle
                key={line.id}
                role="checkbox"
                label={joinWithDots(
                  entryTitle(t, line),
                  format.money(line.goods?.totalPaisa ?? Math.abs(line.changePaisa)),
                )}
                hint={format.day(line.date, today)}
                value={selection.isChosen(line.id)}
                onChange={(isSame) => selection.choose([line.id], isSame)}
              />
            ) : (
              <EntryRow key={line.id} line={line} today={today} />
            )
          }
        />
      </Section>
      <SectionTitle>{t('trade.matching.theirBook')}</SectionTitle>
    </>
  );
}
