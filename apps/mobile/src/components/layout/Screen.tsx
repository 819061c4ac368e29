import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Masthead, type MastheadProps } from './Masthead';
import { Page, type PageProps } from './Page';

interface ScreenProps
  extends
    Omit<PageProps, 'masthead'>,
    Pick<MastheadProps, 'title' | 'subtitle' | 'titleField' | 'actions' | 'isDense'> {
  /** A tab shows its icon where other screens have Back, and Settings unless it has other actions. */
  tabIcon?: IconName;
  /** Figures or a search field in the masthead. */
  header?: ReactNode;
  /** Puts the offline banner under the content, which then stays put as the signal comes and goes. */
  staysStill?: boolean;
}

/** A screen of the signed-in app. */
export function Screen({
  title,
  subtitle,
  titleField,
  actions,
  isDense,
  tabIcon,
  header,
  staysStill,
  children,
  ...page
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const leading = tabIcon ? (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-glint">
      <Icon name={tabIcon} ink="bright" size={22} />
    </View>
  ) : (
    <IconButton
      look="header"
      icon="chevron-back"
      label={t('kit.back')}
      onPress={() => navigation.goBack()}
    />
  );
  const settings = tabIcon && <SettingsButton />;

  return (
    <Page
      {...page}
      masthead={
        <Masthead
          title={title}
          subtitle={subtitle}
          titleField={titleField}
          leading={leading}
          isDense={isDense}
          actions={actions ?? settings}
        >
          {header}
        </Masthead>
      }
    >
      {!staysStill && <OfflineBanner />}
      {children}
      {staysStill && <OfflineBanner />}
    </Page>
  );
}

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      look="header"
      icon="settings-outline"
      label={t('kit.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { status } = useShop().sync;
  const needsUpdate = useStore(status, (now) => now.needsUpdate);
  const isOffline = useStore(status, ({ connection }) => connection === 'offline');
  if (!isOffline) return null;
  return (
    <View role="status" className="px-4 pb-1 pt-3">
      {needsUpdate ? (
        <Notice icon="download-outline" text={t('sync.updateNeeded')} />
      ) : (
        <Notice icon="cloud-offline-outline" text={t('kit.offline')} />
      )}
    </View>
  );
}
