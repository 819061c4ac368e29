import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android tells of the keyboard only once it has moved. */
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${MOMENT}Show`, () => setUp(true)),
      Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}
