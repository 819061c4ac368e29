import { groupNameFormSchema } from '@jorakhata/domain/groups/forms';
import type { Group } from '@jorakhata/domain/groups/records';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { answerMembership, renameGroup } from '@/services/groups/groups';
import type { JoinedGroup } from '@/services/groups/read-groups';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Menu } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';

export function GroupMenu({
  joined: { group, members, membership },
}: {
  joined: JoinedGroup;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const confirm = useConfirm();
  const [isRenaming, setRenaming] = useState(false);
  const isShared = members.some(
    ({ id, status }) => status === 'joined' && id !== membership.memberId,
  );
  const exit = isShared ? 'leave' : 'close';

  async function leave(): Promise<void> {
    const isSure = await confirm({
      title: t(`groups.${exit}Title`),
      body: t(`groups.${exit}Body`),
      yes: t(`groups.${exit}`),
      isDestructive: true,
    });
    if (!isSure) return;
    await answerMembership(shop, membership.id, 'leave');
    navigation.goBack();
  }

  return (
    <>
      <Menu
        title={group.name}
        choices={[
          members.length > 1 && {
            icon: 'swap-horizontal-outline',
            label: t('groups.recordSettlement'),
            onPress: () => navigation.navigate('GroupSettlement', { groupId: group.id }),
          },
          { icon: 'create-outline', label: t('groups.rename'), onPress: () => setRenaming(true) },
          {
            icon: isShared ? 'exit-outline' : 'trash-outline',
            label: t(`groups.${exit}`),
            isDestructive: true,
            onPress: leave,
          },
        ]}
      />
      {isRenaming && <RenameSheet group={group} onClose={() => setRenaming(false)} />}
    </>
  );
}

function RenameSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { control, handleSubmit, formState } = useSchemaForm(groupNameFormSchema, {
    name: group.name,
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const save = handleSubmit(async ({ name }) => {
    await renameGroup(shop, group.id, name);
    onClose();
  });
  return (
    <Sheet
      title={t('groups.rename')}
      onClose={close}
      footer={<Button label={t('kit.save')} onPress={save} />}
    >
      <FormField control={control} name="name" label={t('groups.name')} autoFocus />
    </Sheet>
  );
}
