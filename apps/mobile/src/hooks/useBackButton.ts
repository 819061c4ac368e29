import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button for as long as the caller is mounted. The latest to mount wins. */
export function useBackButton(onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => presses.remove();
  }, []);
}
