import { type Day, lastInstantOf } from '@jorakhata/domain/calendar';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShop } from '@/providers/contexts';
import type { Clock } from '@/services/clock';

/** The user may put the clock right while a timer waits. */
const LONGEST_WAIT_MS = 60_000;

/** The business day, which rolls over at local midnight while the app is open. */
export function useToday(): Day {
  return useClock((clock) => clock.today());
}

export function useIsDateUnknown(): boolean {
  return useClock((clock) => clock.read().isDateUnknown === true);
}

function useClock<Value>(read: (clock: Clock) => Value): Value {
  const { books, clock } = useShop();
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
      const stopFollowing = books.state.subscribe(
        (after, before) => after.position.clockLog !== before.position.clockLog && check(),
      );
      return () => {
        stopFollowing();
        clearTimeout(timer);
        resumes.remove();
      };
    },
    [books, clock],
  );
  return useSyncExternalStore(subscribe, () => read(clock));
}
