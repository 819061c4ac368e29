import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Unsubscribe } from '../device';

/** One tag for all, because Android keeps a tag whose release failed, and then never lets go. */
const TAG = 'jorakhata';
const holders = new Set<object>();

/** Android rejects while the app has no window, and then there is no screen to keep awake. */
const ignore = (): void => undefined;

export function keepAwake(): Unsubscribe {
  const holder = {};
  holders.add(holder);
  activateKeepAwakeAsync(TAG).catch(ignore);
  return () => {
    holders.delete(holder);
    if (holders.size === 0) deactivateKeepAwake(TAG).catch(ignore);
  };
}
