import { mayShutOut } from '@jorakhata/domain/groups/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useShop } from '@/providers/contexts';
import { removeMember, shutOutMember } from '@/services/groups/members';
import type { JoinedGroup, ListedMember } from '@/services/groups/reading';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface MemberExitProps {
  joined: JoinedGroup;
  member: ListedMember;
  onDone: () => void;
}

const EXITS = { shutOut: shutOutMember, remove: removeMember };

/** Ends a member's access to the group, or takes a settled one off its list. */
export function MemberExit({ joined, member, onDone }: MemberExitProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const exit = member.status === 'joined' ? 'shutOut' : 'remove';

  async function ask(): Promise<void> {
    const isSure = await confirm({
      title: t(`groups.${exit}Title`, { name: member.name }),
      body: t(`groups.${exit}Body`),
      yes: t(`groups.${exit}`),
      isDestructive: true,
    });
    if (isSure) await EXITS[exit](shop, member).then(onDone);
  }

  if (!mayShutOut(joined.group, joined.membership.memberId, member)) return null;
  if (exit === 'remove' && member.netPaisa !== 0) {
    return (
      <Text size="small" ink="quiet">
        {t('groups.removeUnsettled')}
      </Text>
    );
  }
  return (
    <Button look="danger" icon="person-remove-outline" label={t(`groups.${exit}`)} onPress={ask} />
  );
}
