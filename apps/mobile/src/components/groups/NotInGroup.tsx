import type { ReactNode } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { Screen } from '../layout/Screen';
import { Placeholder } from '../ui/Placeholder';

export function NotInGroup(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('kit.tabs.groups')}>
      <Placeholder
        icon="people-outline"
        title={t('groups.goneTitle')}
        body={t('groups.goneBody')}
      />
    </Screen>
  );
}
