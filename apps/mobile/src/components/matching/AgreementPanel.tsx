import { type Dealing, isAgreed, isDealing, isReturn } from '@jorakhata/domain/documents/document';
import { correctedId, stands } from '@jorakhata/domain/matching/corrections';
import { offBillItems } from '@jorakhata/domain/matching/mirror-correction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rowOf } from '@/database/indexes/ledger';
import { activeLinkOf } from '@/database/selectors';
import { useCorrections } from '@/hooks/matching/useCorrections';
import { useWaiting } from '@/hooks/matching/useWaiting';
import { useBooks } from '@/hooks/useBooks';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { EntryRow } from '../ledger/EntryRow';
import { Card, Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CorrectButton } from './CorrectButton';
import { Signatures } from './Signatures';
import { WaitingRow } from './WaitingRow';

/** How a record stands between the partners. Nothing for one that is private or still waiting. */
export function AgreementPanel({ dealing }: { dealing: Dealing }): ReactNode {
  return isAgreed(dealing) && <Agreement key={dealing.id} dealing={dealing} />;
}

function Agreement({ dealing }: { dealing: Dealing }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isLinked = useBooks((state) => activeLinkOf(state, dealing.contactId) !== undefined);
  const original = useStored('document', correctedId(dealing));
  const corrections = useCorrections(dealing.id);
  const entered = corrections?.filter(({ linkState }) => linkState !== 'waiting') ?? [];
  const waiting = (useWaiting(dealing.contactId) ?? []).filter(
    ({ terms }) => 'correctsId' in terms && terms.correctsId === dealing.id,
  );
  const unmoved = isReturn(dealing) && stands(dealing) ? offBillItems(dealing) : [];

  const pointerTo = (other: Dealing): ReactNode => (
    <EntryRow
      key={other.id}
      line={{ ...rowOf(other), id: other.id, date: other.date }}
      today={today}
    />
  );

  return (
    <View className="gap-3">
      {dealing.reversedById !== undefined && (
        <Notice tone="away" icon="arrow-undo-outline" text={t('matching.reversed')} />
      )}
      {unmoved.length > 0 && (
        <Notice
          icon="cube-outline"
          text={t('matching.offBill.accepted', {
            goods: unmoved.map(({ name }) => name).join(', '),
          })}
        />
      )}
      {dealing.linkState === 'frozen' ? (
        <Notice tone="primary" icon="lock-closed-outline" text={t('matching.frozen')} />
      ) : (
        <Signatures dealing={dealing} />
      )}
      {original && isDealing(original) && !original.deleted && (
        <Section title={t('matching.corrects')}>
          <Card>{pointerTo(original)}</Card>
        </Section>
      )}
      {waiting.length + entered.length > 0 && (
        <Section title={t('matching.corrections')}>
          <Card>
            {waiting.map((proposal) => (
              <WaitingRow key={proposal.id} proposal={proposal} />
            ))}
            {entered.map(pointerTo)}
          </Card>
        </Section>
      )}
      {!isLinked && <Notice tone="primary" icon="unlink-outline" text={t('matching.unlinked')} />}
      {corrections && stands(dealing) && (
        <CorrectButton original={dealing} corrections={corrections} isLinked={isLinked} />
      )}
    </View>
  );
}
