import type { World } from '@jorakhata/server/world';
import { afterAll, beforeAll } from 'vitest';
import { saveProfile } from '@/services/account/profile';
import { type DevServer, startDevServer } from '../../dev/server/dev-server';
import { type ThrowAwayDatabase, throwAwayDatabase } from '../../dev/server/postgres';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { freshNumber, type Phone } from './phones';

/** The real server on a throw-away database, for the tests of one file. */
export function openMarket(world: Partial<World> = {}) {
  const market = {
    server: undefined as unknown as DevServer,
    database: undefined as unknown as ThrowAwayDatabase,

    /** A new user, signed in on one phone and synced. */
    async shop(businessName = 'Rahim Store', number = freshNumber()) {
      const phone = await market.phoneOf({ phone: number });
      await saveProfile(phone, { name: 'Owner', businessName });
      await phone.sync.once();
      return phone;
    },

    /** Another phone of the same user, synced. */
    async phoneOf(user: { phone: string }): Promise<Phone> {
      const phone = await openNodePhone(
        nodeDevice(market.server.url),
        await market.server.sessionFor(user.phone),
      );
      await phone.sync.once();
      return phone;
    },

    /** A bare HTTP call, as a user or as nobody. */
    async call(user: Phone | undefined, method: string, path: string, body?: unknown) {
      const reply = await fetch(market.server.url + path, {
        method,
        headers: {
          ...(user && { authorization: `Bearer ${user.session.token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      const text = await reply.text();
      const isJson = text !== '' && reply.headers.get('content-type')?.includes('json');
      return {
        status: reply.status,
        headers: reply.headers,
        text,
        body: isJson ? JSON.parse(text) : undefined,
      };
    },
  };

  beforeAll(async () => {
    market.database = await throwAwayDatabase();
    market.server = await startDevServer({ ...world, databaseUrl: market.database.url });
  });
  afterAll(async () => {
    await market.server.app.close();
    await market.database.drop();
  });
  return market;
}
