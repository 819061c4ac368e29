import type { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '@/providers/LanguageProvider';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';

type Names = typeof namesFormSchema;

export function NameFields({
  control,
}: {
  control: Control<z.input<Names>, unknown, z.output<Names>>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <FormField
        control={control}
        name="name"
        label={t('account.welcome.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <FormField
        control={control}
        name="businessName"
        label={t('account.welcome.businessName')}
        hint={t('account.welcome.businessHint')}
        autoCapitalize="words"
      />
    </Panel>
  );
}
