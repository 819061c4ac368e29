import { memberFormSchema } from '@jorakhata/domain/groups/forms';
import { parsePhone } from '@jorakhata/domain/text/phone';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MemberExit } from '@/components/groups/MemberExit';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AddressBookButton } from '@/components/ledger/AddressBookButton';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useGroup } from '@/hooks/groups/useGroups';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { saveMember } from '@/services/groups/members';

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
  const heldPhone = member?.phone ? format.phone(member.phone) : '';

  const { control, handleSubmit, formState, getValues, setValue } = useSchemaForm(
    memberFormSchema,
    {
      name: member?.name ?? '',
      phone: heldPhone,
    },
  );
  const { isDirty, dirtyFields } = formState;
  const leave = useLeaveGuard(isDirty);
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const holder = joined?.members.find((other) => phone && other.phone === phone && other.id !== id);

  const save = handleSubmit(async (details) => {
    if (holder) return;
    // An untouched field must not take back an invitation that another member sent meanwhile.
    const kept = !dirtyFields.phone && { phone: member?.phone };
    await saveMember(shop, { ...details, ...kept, id, groupId });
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
          />
          {member?.status === 'joined' ? (
            <Notice
              tone="primary"
              icon="phone-portrait-outline"
              text={t('groups.joinedWith', { phone: heldPhone })}
            />
          ) : (
            <>
              <FormField
                control={control}
                name="phone"
                kind="phone"
                label={t('groups.invitePhone')}
                hint={t(
                  phone && phone === member?.phone ? 'groups.invitedHint' : 'groups.inviteHint',
                )}
                {...(holder && { error: t('groups.phoneTaken', { name: holder.name }) })}
              />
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
        {member && <MemberExit joined={joined} member={member} onDone={() => leave()} />}
      </Body>
    </Screen>
  );
}
