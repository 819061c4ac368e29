import { dayOf } from '@jorakhata/domain/calendar';
import { batchable } from '@jorakhata/domain/trade/batch';
import type { Link } from '@jorakhata/domain/trade/link';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { EmptyTray } from '@/components/trade/EmptyTray';
import { InvitationCard } from '@/components/trade/InvitationCard';
import { ProposalRow } from '@/components/trade/ProposalRow';
import { SentInvitationRow } from '@/components/trade/SentInvitationRow';
import { Setbacks } from '@/components/trade/Setbacks';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { useInboxCount } from '@/hooks/trade/useInboxCount';
import { type TrayName, TRAYS, useTrays } from '@/hooks/trade/useTrays';
import { useTwins } from '@/hooks/trade/useTwins';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { runsBy } from '@/services/runs';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const [shown, setShown] = useState<TrayName>('forYou');
  const trays = useTrays(shown);
  const twins = useTwins();
  const count = useInboxCount();
  const { proposals, invitations, loadMore } = trays[shown];
  const counts = {
    forYou: count,
    sent: (trays.sent.proposals?.length ?? 0) + trays.sent.invitations.length,
    done: 0,
  };
  const options = TRAYS.map((value) => ({
    value,
    label:
      t(`trade.inbox.tray.${value}`) + (counts[value] ? ` ${format.count(counts[value])}` : ''),
  }));
  const days = proposals && runsBy(proposals, ({ updatedAt }) => dayOf(updatedAt));
  const sections = days && [
    ...days.map(({ key, items }) => ({ title: format.day(key, today), items })),
    { title: t('trade.inbox.invitations'), items: invitations },
  ];
  const hasSeveral = shown === 'forYou' && twins && batchable(proposals ?? [], twins).length > 1;

  function renderItem(item: Proposal | Link): ReactNode {
    if (!('terms' in item)) {
      return item.role === 'invitee' ? (
        <InvitationCard key={item.id} link={item} />
      ) : (
        <SentInvitationRow link={item} />
      );
    }
    const isToAccept = shown === 'forYou' && item.role === 'receiver';
    return (
      <ProposalRow proposal={item} isToAccept={isToAccept} hasTwin={twins?.has(item.id) ?? false} />
    );
  }

  return (
    <Screen
      tabIcon="file-tray-outline"
      title={t('trade.inbox.title')}
      subtitle={count > 0 ? t('trade.inbox.needAnswer', { count }) : t('trade.inbox.clear')}
      floating={
        hasSeveral && (
          <Button
            shape="floating"
            icon="checkmark-done"
            label={t('trade.several.title')}
            onPress={() => navigation.navigate('AcceptSeveral')}
          />
        )
      }
    >
      <CardList<Proposal | Link>
        sections={sections}
        keyOf={(item) => item.id}
        renderItem={renderItem}
        onEndReached={loadMore}
        header={
          <>
            <FilterChips options={options} value={shown} onChange={setShown} />
            <Setbacks />
          </>
        }
        empty={<EmptyTray tray={shown} />}
      />
    </Screen>
  );
}
