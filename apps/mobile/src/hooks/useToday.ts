import { type Day, lastInstantOf } from '@jorakhata/domain/calendar';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { useShop } from '@/providers/contexts';
import type { Clock } from '@/services/clock';

/** The user may put the clock right while a timer waits. */
const LONGEST_WAIT_MS = 60_000;

const ticks = createStore(() => ({}));

/** The business day, which rolls over at local midnight while the app is open. */
export function useToday(): Day {
  return useClock((clock) => clock.today());
}

export function useIsDateUnknown(): boolean {
  return useClock((clock) => clock.read().isDateUnknown === true);
}

function useClock<Value>(read: (clock: Clock) => Value): Value {
  const { clock } = useShop();
  return useSyncExternalStore(ticks.subscribe, () => read(clock));
}

/** Has every screen read the clock again whenever the day may have changed. The app needs one. */
export function useClockTicks(): void {
  const { books, clock } = useShop();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      clearTimeout(timer);
      const untilMidnight = lastInstantOf(clock.today()) + 1 - clock.now();
      timer = setTimeout(tick, Math.min(untilMidnight, LONGEST_WAIT_MS));
      ticks.setState({});
    };
    tick();
    // Timers stand still while the app is in the background.
    const resumes = AppState.addEventListener('change', tick);
    const stopFollowing = books.state.subscribe(
      (after, before) => after.position.clockLog !== before.position.clockLog && tick(),
    );
    return () => {
      stopFollowing();
      clearTimeout(timer);
      resumes.remove();
    };
  }, [books, clock]);
}
