import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Biometrics, Unsubscribe } from '@/device/device';
import { RecordingNotifier } from '../stand-ins/recording-notifier';

export const PERMISSIONS = ['notifications', 'microphone', 'contacts'] as const;

/** How the stand-ins behave. The drawer and the browser journeys set these. */
export interface Switches {
  denied: (typeof PERMISSIONS)[number][];
  spoken: string;
  biometrics: Awaited<ReturnType<Biometrics['support']>>;
  unlocking: Awaited<ReturnType<Biometrics['unlock']>>;
  hasWhatsApp: boolean;
  isStorageFull: boolean;
}

/** Something that the app handed to another app. */
export interface Handover {
  via: 'sms' | 'whatsapp' | 'share' | 'print';
  to?: string;
  text: string;
}

const USUAL: Switches = {
  denied: [],
  spoken: 'gave Karim 250 taka',
  biometrics: 'face',
  unlocking: 'unlocked',
  hasWhatsApp: true,
  isStorageFull: false,
};

export const switches = createStore(
  persist(() => USUAL, { name: 'switches', storage: createJSONStorage(() => sessionStorage) }),
);
export const activity = createStore<{ handovers: Handover[] }>(() => ({ handovers: [] }));
export const notifier = new RecordingNotifier(() => activity.setState({}));

export function handOver(handover: Handover): Promise<void> {
  activity.setState(({ handovers }) => ({ handovers: [...handovers, handover] }));
  return Promise.resolve();
}

/** How many jobs have asked for the screen to stay on, and how many still do. */
const awake = { asked: 0, held: 0 };

export function keepAwake(): Unsubscribe {
  awake.asked++;
  awake.held++;
  return () => void awake.held--;
}

function followSwitches({ denied }: Switches): void {
  notifier.isAllowed = !denied.includes('notifications');
}
followSwitches(switches.getState());
switches.subscribe(followSwitches);

Object.assign(window, { standIns: { switches, activity, notifier, awake } });
