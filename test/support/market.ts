import { API_FORMAT, FORMAT_HEADER } from '@jorakhata/domain/sync/wire';
import type { ServerEnvironment } from '@jorakhata/server/environment';
import { afterAll, beforeAll } from 'vitest';
import { newPhoneAt, newShopAt } from '../../dev/acting/new-shop';
import { type DevServer, startDevServer } from '../../dev/server/dev-server';
import { type ThrowAwayDatabase, throwAwayDatabase } from '../../dev/server/postgres';
import { link, type Phone } from './phones';

/** The real server on a throw-away database, for the tests of one file. */
export function openMarket(environment: Partial<ServerEnvironment> = {}) {
  const market = {
    server: undefined as unknown as DevServer,
    database: undefined as unknown as ThrowAwayDatabase,

    /** A new user, signed in on one phone and synced. */
    shop: (businessName?: string, number?: string): Promise<Phone> =>
      newShopAt(market.server.url, businessName, number),

    /** Another phone of the same user, synced. */
    phoneOf: (user: { phone: string }): Promise<Phone> => newPhoneAt(market.server.url, user.phone),

    /** Rahim Store and Haji Traders, linked, with empty books. */
    async linkedShops() {
      const [shop, supplier] = [await market.shop(), await market.shop('Haji Traders')];
      return { shop, supplier, ...(await link(shop, supplier)) };
    },

    /** A bare HTTP call, as a user or as nobody. */
    async call(user: Phone | undefined, method: string, path: string, body?: unknown) {
      const reply = await fetch(market.server.url + path, {
        method,
        headers: {
          [FORMAT_HEADER]: API_FORMAT,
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
    market.server = await startDevServer({ ...environment, databaseUrl: market.database.url });
  });
  afterAll(async () => {
    await market.server.app.close();
    await market.database.drop();
  });
  return market;
}
