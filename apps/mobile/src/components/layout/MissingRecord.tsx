import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/providers/LanguageProvider';
import { IfSlow } from '../ui/IfSlow';
import { Placeholder, Spinner } from '../ui/Placeholder';
import { Screen } from './Screen';

const BARE_MASTHEAD_HEIGHT = 76;

/** A screen whose record is still being read, or is not in the books. */
export function MissingRecord({
  title,
  isLoading,
}: {
  title: string;
  isLoading?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (isLoading) return <Reading title={title} />;
  return (
    <Screen title={title}>
      <Placeholder
        icon="help-circle-outline"
        title={t('kit.missing.title')}
        body={t('kit.missing.body')}
      />
    </Screen>
  );
}

/** Most reads take less time than a screen takes to draw, so one is drawn only for a slow read. */
function Reading({ title }: { title: string }): ReactNode {
  const height = useSafeAreaInsets().top + BARE_MASTHEAD_HEIGHT;
  return (
    <IfSlow meanwhile={<View aria-busy className="rounded-b-3xl bg-sky" style={{ height }} />}>
      <Screen title={title}>
        <Spinner atOnce />
      </Screen>
    </IfSlow>
  );
}
