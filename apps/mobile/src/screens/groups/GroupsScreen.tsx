import type { GroupMembership } from '@jorakhata/domain/groups/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { balanceColumn } from '@/components/ledger/wording';
import { ReviewNotice } from '@/components/sync/ReviewNotice';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGroupInvitations, useGroups } from '@/hooks/groups/useGroups';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { answerMembership } from '@/services/groups/groups';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const groups = useGroups();
  return (
    <Screen
      tabIcon="people-outline"
      title={t('kit.tabs.groups')}
      subtitle={t('groups.subtitle')}
      floating={
        <Button
          shape="floating"
          icon="add"
          label={t('groups.new')}
          onPress={() => navigation.navigate('NewGroup')}
        />
      }
    >
      <CardList
        sections={[{ items: groups }]}
        keyOf={({ membership }) => membership.id}
        renderItem={({ group, ownNetPaisa }) => (
          <Row
            leading={<IconTile name="people-outline" />}
            title={group.name}
            subtitle={t('groups.memberCount', { count: group.memberIds.length })}
            {...balanceColumn(t, format, ownNetPaisa)}
            onPress={() => navigation.navigate('Group', { groupId: group.id })}
          />
        )}
        header={
          <>
            <ReviewNotice />
            <Invitations />
          </>
        }
        empty={
          <Placeholder
            icon="people-outline"
            title={t('groups.emptyTitle')}
            body={t('groups.emptyBody')}
          />
        }
      />
    </Screen>
  );
}

/** The invitations to answer, and the accepted ones whose groups have not arrived yet. */
function Invitations(): ReactNode {
  const { t } = useTranslation();
  const invitations = useGroupInvitations();
  const memberships = useBooks((state) => state.groupMembership);
  const groups = useBooks((state) => state.group);
  const awaited = [...memberships.values()].filter(
    ({ status, groupId }) => status === 'joined' && !groups.has(groupId),
  );
  return (
    <>
      {invitations.map((invitation) => (
        <Invitation key={invitation.id} {...invitation} />
      ))}
      {awaited.map(({ id, groupName }) => (
        <Notice key={id} icon="time-outline" text={t('groups.joining', { name: groupName })} />
      ))}
    </>
  );
}

function Invitation({ id, groupName, inviterName, inviterPhone }: GroupMembership): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  return (
    <Panel>
      <View className="gap-0.5">
        <Text size="lead" bold>
          {groupName}
        </Text>
        <Text>
          {inviterName ? t('groups.invitedBy', { name: inviterName }) : t('groups.invitation')}
        </Text>
        {inviterPhone !== undefined && <Text>{format.phone(inviterPhone)}</Text>}
        <Text size="small" ink="quiet">
          {t('groups.invitationHint')}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          look="outline"
          shape="compact"
          className="flex-1"
          label={t('groups.decline')}
          onPress={() => answerMembership(shop, id, 'decline')}
        />
        <Button
          shape="compact"
          className="flex-1"
          label={t('groups.join')}
          onPress={() => answerMembership(shop, id, 'accept')}
        />
      </View>
    </Panel>
  );
}
