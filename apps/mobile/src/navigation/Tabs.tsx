import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useGroupInvitations } from '@/hooks/groups/useGroups';
import { useInboxCount } from '@/hooks/trade/useProposals';
import { useFormat } from '@/hooks/useFormat';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { useTranslation } from '@/providers/LanguageProvider';
import { ShopScreen } from '@/screens/counter/ShopScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { HomeScreen } from '@/screens/ledger/HomeScreen';
import { ProductsScreen } from '@/screens/stock/ProductsScreen';
import { InboxScreen } from '@/screens/trade/InboxScreen';
import { ProductsGate } from './ProductsGate';
import { route } from './route';
import { Scene } from './Scene';

const USE_PRODUCTS = ['Shop', 'Products', 'Inbox'];

export const Tabs = createBottomTabNavigator({
  // The library would load its own header at launch, even unshown.
  screenOptions: { headerShown: false, header: () => null },
  screenLayout: ({ route, children }) => (
    <TabScene>
      {USE_PRODUCTS.includes(route.name) ? <ProductsGate>{children}</ProductsGate> : children}
    </TabScene>
  ),
  tabBar: (props) => <AppTabBar {...props} />,
  screens: {
    Home: route(() => HomeScreen, ''),
    Shop: route(() => ShopScreen, 'shop'),
    Products: route(() => ProductsScreen, 'products'),
    Inbox: route(() => InboxScreen, 'inbox'),
    Groups: route(() => GroupsScreen, 'groups'),
  },
});

function AppTabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs: Record<string, TabLook> = {
    Home: { label: t('kit.tabs.home'), icon: 'book-outline', activeIcon: 'book' },
    Shop: { label: t('kit.tabs.shop'), icon: 'storefront-outline', activeIcon: 'storefront' },
    Products: { label: t('kit.tabs.products'), icon: 'cube-outline', activeIcon: 'cube' },
    Inbox: {
      label: t('kit.tabs.inbox'),
      icon: 'file-tray-outline',
      activeIcon: 'file-tray',
      badge: useInboxCount(),
    },
    Groups: {
      label: t('kit.tabs.groups'),
      icon: 'people-outline',
      activeIcon: 'people',
      badge: useGroupInvitations().length,
    },
  };
  return <TabBar {...props} tabs={tabs} />;
}

function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <Scene isCovered={!useIsFocused()}>{children}</Scene>;
}

interface TabLook {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: number;
}

function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: Record<string, TabLook> }): ReactNode {
  if (useIsKeyboardUp()) return null;
  return (
    <View className="bg-page px-2.5" style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
      <View
        role="tablist"
        className="flex-row rounded-3xl border border-line bg-card px-1 shadow-md"
      >
        {state.routes.map(({ name }, index) => {
          const tab = tabs[name];
          const isActive = index === state.index;
          return tab && <Tab key={name} {...tab} {...{ name, isActive, navigation }} />;
        })}
      </View>
    </View>
  );
}

interface TabProps extends TabLook, Pick<BottomTabBarProps, 'navigation'> {
  name: string;
  isActive: boolean;
}

function Tab({ name, label, icon, activeIcon, badge, isActive, navigation }: TabProps): ReactNode {
  const format = useFormat();
  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      onPress={() => navigation.navigate(name)}
      className="flex-1 items-center py-1.5 active:opacity-60"
    >
      <View
        className={`h-8 w-12 items-center justify-center rounded-xl ${isActive ? 'bg-primary-tint' : 'bg-card'}`}
      >
        <Icon name={isActive ? activeIcon : icon} ink={isActive ? 'primary' : 'quiet'} />
      </View>
      <Text
        size="caption"
        bold={isActive}
        ink={isActive ? 'primary' : 'quiet'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
      {badge ? (
        <View className="absolute left-1/2 top-0.5 ml-1.5 min-w-[18px] items-center rounded-full bg-alarm px-1">
          <Text size="caption" bold ink="bright" maxFontSizeMultiplier={1}>
            {format.digits(badge)}
          </Text>
        </View>
      ) : null}
    </Tappable>
  );
}
