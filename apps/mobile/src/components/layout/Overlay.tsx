import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

const useLayers = create<Record<string, ReactNode>>(() => ({}));

/**
 * Draws its children over the screens, in the app's own window. React Native's `Modal` would not do:
 * iOS refuses to present one beside another, or a picker from one that is closing.
 * The children get the contexts of `Overlays`, and the navigation of the screen that they came from.
 */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const navigation = use(NavigationContext);

  useLayoutEffect(() => {
    const layer = <NavigationContext value={navigation}>{children}</NavigationContext>;
    useLayers.setState({ [id]: layer });
  }, [id, navigation, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => void useLayers.setState(({ [id]: closed, ...open }) => open, true);
  }, [id]);

  return null;
}

/** Whether the calling screen is on top, with no sheet or question over it. */
export function useIsInFront(): boolean {
  const isCovered = useLayers((layers) => Object.keys(layers).length > 0);
  return useIsFocused() && !isCovered;
}

/** Where overlays appear, the newest on top. A screen reader reaches only what is on top. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const layers = Object.entries({ screens: children, ...useLayers() });
  return layers.map(([id, layer], index) => (
    <View
      key={id}
      collapsable={false}
      aria-hidden={index < layers.length - 1}
      className="absolute inset-0"
    >
      {layer}
    </View>
  ));
}
