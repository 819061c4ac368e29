import { type Day, lastInstantOf } from '@jorakhata/domain/calendar';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShop } from '@/providers/contexts';

/** The user or the server may put the clock right while a timer waits. */
const LONGEST_WAIT_MS = 60_000;

/** The business day, which rolls over at local midnight while the app is open. */
export function useToday(): Day {
  const { clock } = useShop();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const check = (): void => {
        clearTimeout(timer);
        const untilMidnight = lastInstantOf(clock.today()) + 1 - clock.now();
        timer = setTimeout(check, Math.min(untilMidnight, LONGEST_WAIT_MS));
        onChange();
      };
      check();
      // Timers stand still while the app is in the background.
      const resumes = AppState.addEventListener('change', check);
      return () => {
        clearTimeout(timer);
        resumes.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => clock.today());
}
