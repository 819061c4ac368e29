import { API_FORMAT, FORMAT_HEADER, HEALTH_PROBE_SECONDS } from '@jorakhata/domain/sync/wire';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../device';

export function connectivityTo(apiUrl: string): Connectivity {
  // By default the library would probe a third party's address.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
    reachabilityHeaders: { [FORMAT_HEADER]: API_FORMAT },
    reachabilityLongTimeout: HEALTH_PROBE_SECONDS * 1000,
    // A probe waits behind an upload on a slow link. Its failure would restart what is on its way.
    reachabilityRequestTimeout: 60_000,
    useNativeReachability: false,
  });

  return {
    onChange(listener) {
      let last: string | undefined;
      const unsubscribe = addEventListener(({ type, isConnected, isInternetReachable }) => {
        const network = `${type} ${isConnected} ${isInternetReachable !== false}`;
        if (last !== undefined && network !== last) listener();
        last = network;
      });
      // A request that was open when the app went to the background may be dead without saying so.
      const resumes = AppState.addEventListener(
        'change',
        (state) => state === 'active' && listener(),
      );
      return () => {
        unsubscribe();
        resumes.remove();
      };
    },
  };
}
