import { groupFormSchema } from '@jorakhata/domain/groups/forms';
import { MAX_MEMBERS } from '@jorakhata/domain/groups/records';
import { isNameAmong } from '@jorakhata/domain/text/namesakes';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Panel, Section } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { createGroup } from '@/services/groups/groups';

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { control, handleSubmit, formState } = useSchemaForm(groupFormSchema, {
    name: '',
    others: [{ name: '' }, { name: '' }],
  });
  const { fields, append } = useFieldArray({ control, name: 'others' });
  const leave = useLeaveGuard(formState.isDirty);
  const ownName = useBooks((state) => profileOf(state)?.name ?? '');
  const names = useWatch({ control, name: 'others' }).map(({ name }) => name);
  const isTaken = names.map((name, index) =>
    isNameAmong(name, [ownName, ...names.slice(0, index)]),
  );

  const save = handleSubmit(async ({ name, others }) => {
    if (isTaken.includes(true)) return;
    const groupId = await createGroup(shop, name, others);
    leave(StackActions.replace('Group', { groupId }));
  });

  return (
    <Screen title={t('groups.new')} footer={<Button label={t('kit.save')} onPress={save} />}>
      <Body>
        <Panel>
          <FormField control={control} name="name" label={t('groups.name')} autoFocus />
        </Panel>
        <Section title={t('groups.others')}>
          <Panel>
            <Text size="small" ink="quiet">
              {t('groups.othersHint')}
            </Text>
            {fields.map(({ id }, index) => (
              <FormField
                key={id}
                control={control}
                name={`others.${index}.name`}
                autoCapitalize="words"
                label={t('groups.memberNumber', { number: index + 2 })}
                {...(isTaken[index] && { error: t('groups.nameTaken') })}
              />
            ))}
            {fields.length + 1 < MAX_MEMBERS && (
              <Button
                look="tinted"
                shape="compact"
                icon="person-add-outline"
                label={t('groups.addMember')}
                onPress={() => append({ name: '' })}
              />
            )}
          </Panel>
        </Section>
      </Body>
    </Screen>
  );
}
