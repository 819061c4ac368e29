import { vars } from 'nativewind';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { type Colours, coloursFor, type Scheme } from '@/theme/colours';

const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColours(): Colours {
  return coloursFor(useScheme());
}

/** Gives the colour classes their light or dark values. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const variables = useMemo(() => vars(coloursFor(scheme)), [scheme]);
  return (
    <View className="flex-1" style={variables}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </View>
  );
}
