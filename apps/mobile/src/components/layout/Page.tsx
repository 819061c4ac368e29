import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface PageProps {
  masthead: ReactNode;
  /** A `Body` or a `CardList`. */
  children: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** Buttons that float over the end of a list. */
  floating?: ReactNode;
}

/** The frame of every screen, clear of the phone's bars. */
export function Page({ masthead, children, footer, floating }: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  // In a tab, the tab bar already clears the phone's home bar.
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <View className="flex-1 bg-page">
      {masthead}
      <View className="flex-1" style={{ marginBottom: footer ? 0 : bottom }}>
        {children}
        {floating && (
          <View className="absolute bottom-3 right-4 flex-row items-center gap-2.5">
            {floating}
          </View>
        )}
      </View>
      {footer && (
        <View
          className="gap-2.5 border-t border-line bg-card px-4 pt-3"
          style={{ paddingBottom: bottom + 12 }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

/** Scrolling content of a bounded length. A list that grows with the books is a `CardList`. */
export function Body({
  children,
  underFloating,
}: {
  children: ReactNode;
  underFloating?: boolean;
}): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`gap-3 px-4 pt-3 ${underFloating ? 'pb-20' : 'pb-4'}`}
    >
      {children}
    </ScrollView>
  );
}
