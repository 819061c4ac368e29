import type { Instant } from '@jorakhata/domain/calendar';
import type { Client } from 'pg';
import type { Dice } from '../acting/dice';
import type { DevServer } from '../server/dev-server';

export interface Surroundings {
  server: DevServer;
  database: Client;
  dice: Dice;
  /** The true time, which the server keeps. */
  clock: { now: Instant };
  /** Requests that are still on their way, long after their senders gave up. */
  late: (() => Promise<unknown>)[];
  /** Adds one event to the tally. */
  count: (event: string) => void;
  /** Phones run their own sync loops and watchers, so requests overlap and no run repeats exactly. */
  isLive: boolean;
}
