import type { PartyDocument } from '@jorakhata/domain/documents/document';
import type { ProposalEvent } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { Card, Section } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

/** Who recorded an accepted record and who accepted it, and when. */
export function Signatures({ dealing }: { dealing: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = useContactName(dealing.contactId);
  const { terms, history } = useStored('proposal', dealing.id) ?? {};
  const isOwn = dealing.recordedBy === 'me';

  function when(wanted: ProposalEvent['action']): string | undefined {
    const event = history?.find(({ action }) => action === wanted);
    return event && format.moment(event.at, today);
  }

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
          subtitle={when('accept')}
        />
      </Card>
    </Section>
  );
}
