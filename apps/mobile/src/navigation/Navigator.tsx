import { createStaticNavigation, DefaultTheme, useLinkTo } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useEarlyIndexes } from '@/hooks/stock/useEarlyIndexes';
import { useDevice } from '@/providers/contexts';
import { useColours } from '@/providers/ThemeProvider';
import { ProductsGate } from './ProductsGate';
import { accountRoutes } from './routes/account';
import { counterRoutes } from './routes/counter';
import { groupRoutes } from './routes/groups';
import { ledgerRoutes } from './routes/ledger';
import { stockRoutes } from './routes/stock';
import { syncRoutes } from './routes/sync';
import { tradeRoutes } from './routes/trade';
import { createStack } from './stack/createStack';
import { Tabs } from './Tabs';

const RootStack = createStack({
  layout: ({ children }) => <OpensNotifications>{children}</OpensNotifications>,
  screens: { Tabs, ...accountRoutes, ...groupRoutes, ...ledgerRoutes, ...syncRoutes },
  groups: {
    UseProducts: {
      screenLayout: ({ children }) => <ProductsGate>{children}</ProductsGate>,
      screens: { ...counterRoutes, ...stockRoutes, ...tradeRoutes },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library learns the routes
  interface RootNavigator extends RootStackType {}
}

/** A link opens its screen on top of the tabs, so that Back leads Home. */
const LINKING = { enabled: true, prefixes: ['jorakhata://'], config: { initialRouteName: 'Tabs' } };

const Navigation = createStaticNavigation(RootStack);

export function Navigator(): ReactNode {
  useEarlyIndexes();
  const { page } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return <Navigation linking={LINKING} theme={theme} documentTitle={{ enabled: false }} />;
}

function OpensNotifications({ children }: { children: ReactNode }): ReactNode {
  const { notifier } = useDevice();
  const linkTo = useLinkTo();
  useEffect(() => notifier.onOpen((path) => linkTo(`/${path}`)), [notifier, linkTo]);
  return children;
}
