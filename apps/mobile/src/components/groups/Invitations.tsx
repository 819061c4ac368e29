import type { GroupMembership } from '@jorakhata/domain/groups/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroupInvitations } from '@/hooks/groups/useGroupInvitations';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { answerMembership } from '@/services/groups/groups';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** The invitations to answer, and the accepted ones whose groups have not arrived yet. */
export function Invitations(): ReactNode {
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
