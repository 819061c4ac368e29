import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Placeholder, Spinner } from '../ui/Placeholder';
import { Screen } from './Screen';

/** A screen whose record is still being read, or is not in the books. */
export function MissingRecord({
  title,
  isLoading,
}: {
  title: string;
  isLoading?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Placeholder
          icon="help-circle-outline"
          title={t('kit.missing.title')}
          body={t('kit.missing.body')}
        />
      )}
    </Screen>
  );
}
