import { mayRevokeAccess } from '@jorakhata/domain/groups/commands';
import { memberFormSchema } from '@jorakhata/domain/groups/forms';
import { isNameAmong } from '@jorakhata/domain/text/namesakes';
import { parsePhone } from '@jorakhata/domain/text/phone';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AddressBookButton } from '@/components/ledger/AddressBookButton';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/hooks/groups/useGroups';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  inviteAgain,
  removeMember,
  revokeMemberAccess,
  saveMember,
} from '@/services/groups/members';
import type { JoinedGroup, ListedMember } from '@/services/groups/read-groups';

export function GroupMemberScreen({
  route,
}: StaticScreenProps<{ groupId: string; memberId?: string }>): ReactNode {
  const { groupId, memberId } = route.params;
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const joined = useGroup(groupId);
  const member = joined?.members.find((each) => each.id === memberId);
  const [id] = useState(() => member?.id ?? shop.clock.newId());
  const storedPhone = member?.phone ? format.phone(member.phone) : '';

  const { control, handleSubmit, formState, getValues, setValue } = useSchemaForm(
    memberFormSchema,
    {
      name: member?.name ?? '',
      phone: storedPhone,
    },
  );
  const { isDirty, dirtyFields } = formState;
  const leave = useLeaveGuard(isDirty);
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const phoneOwner = joined?.members.find(
    (other) => phone && other.phone === phone && other.id !== id,
  );
  const typedName = useWatch({ control, name: 'name' });
  const otherNames = joined?.members.flatMap((other) => (other.id === id ? [] : other.name));
  const isNameTaken = isNameAmong(typedName, otherNames ?? []);
  const invited = phone && phone === member?.phone ? member : undefined;

  const save = handleSubmit(async (details) => {
    if (phoneOwner || isNameTaken) return;
    // An untouched field must not take back another member's renaming or invitation.
    await saveMember(shop, {
      id,
      groupId,
      name: member && !dirtyFields.name ? member.name : details.name,
      phone: dirtyFields.phone ? details.phone : member?.phone,
    });
    leave();
  });

  if (!joined) return <NotInGroup />;
  return (
    <Screen
      title={t(member ? 'groups.editMember' : 'groups.addMember')}
      subtitle={joined.group.name}
      footer={<Button label={t('kit.save')} onPress={save} />}
    >
      <Body>
        <Panel>
          <FormField
            control={control}
            name="name"
            label={t('ledger.contact.name')}
            autoCapitalize="words"
            autoFocus={!member}
            {...(isNameTaken && { error: t('groups.nameTaken') })}
          />
          {member?.status === 'joined' ? (
            <Notice
              tone="primary"
              icon="phone-portrait-outline"
              text={t('groups.joinedWith', { phone: storedPhone })}
            />
          ) : (
            <>
              <FormField
                control={control}
                name="phone"
                kind="phone"
                label={t('groups.invitePhone')}
                hint={t(invited ? 'groups.invitedHint' : 'groups.inviteHint')}
                {...(phoneOwner && { error: t('groups.phoneTaken', { name: phoneOwner.name }) })}
              />
              {invited && (
                <Button
                  look="tinted"
                  shape="compact"
                  icon="paper-plane-outline"
                  label={t('groups.inviteAgain')}
                  onPress={async () => {
                    await inviteAgain(shop, invited);
                    toast.done(t('groups.invitedAgain'));
                  }}
                />
              )}
              <AddressBookButton
                onPick={(picked) => {
                  setValue('name', getValues('name') || picked.name);
                  if (!picked.phone) return;
                  setValue('phone', picked.phone, { shouldDirty: true, shouldValidate: true });
                }}
              />
            </>
          )}
        </Panel>
        {member && <RemoveMemberButton joined={joined} member={member} onDone={() => leave()} />}
      </Body>
    </Screen>
  );
}

interface RemoveMemberButtonProps {
  joined: JoinedGroup;
  member: ListedMember;
  onDone: () => void;
}

const EXITS = { shutOut: revokeMemberAccess, remove: removeMember };

/** Ends a member's access to the group, or takes a settled one off its list. */
function RemoveMemberButton({ joined, member, onDone }: RemoveMemberButtonProps): ReactNode {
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

  if (!mayRevokeAccess(joined.group, joined.membership.memberId, member)) return null;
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
