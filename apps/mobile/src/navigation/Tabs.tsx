import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabLook } from '@/components/layout/TabBar';
import { useGroupInvitations } from '@/hooks/groups/useGroupInvitations';
import { useInboxCount } from '@/hooks/trade/useInboxCount';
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
  screenOptions: { headerShown: false },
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
