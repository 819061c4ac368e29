import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Invitations } from '@/components/groups/Invitations';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { balanceColumn } from '@/components/ledger/wording';
import { ReviewNotice } from '@/components/sync/ReviewNotice';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { useGroups } from '@/hooks/groups/useGroups';
import { useFormat } from '@/hooks/useFormat';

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
