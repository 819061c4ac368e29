import { vars } from 'nativewind';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { type Colours, coloursFor } from '@/theme/colours';

export function useColours(): Colours {
  return coloursFor(useColorScheme());
}

/** Gives the colour classes their light or dark values. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const variables = useMemo(() => vars(colours), [colours]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
