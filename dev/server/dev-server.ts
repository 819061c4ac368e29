import type { Session } from '@jorakhata/domain/account/session';
import { codeRequestSchema } from '@jorakhata/domain/account/sign-in';
import { Sessions } from '@jorakhata/server/account/sessions';
import { Database } from '@jorakhata/server/database/database';
import type { ServerEnvironment } from '@jorakhata/server/environment';
import { createServer } from '@jorakhata/server/server';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Pool } from 'pg';
import { pino } from 'pino';

export interface SentSms {
  to: string;
  text: string;
}

export interface DevServer {
  url: string;
  app: NestFastifyApplication;
  /** What the stand-in gateway was given, oldest first. */
  sentSms: SentSms[];
  /** A test login: a session for any number, with no code. */
  sessionFor(phone: string): Promise<Session>;
}

/** The real server on loopback, with a stand-in for the SMS gateway and a few routes under `/dev`. */
export async function startDevServer(
  given: Partial<ServerEnvironment> & Pick<ServerEnvironment, 'databaseUrl'>,
  port = 0,
): Promise<DevServer> {
  const sentSms: SentSms[] = [];
  let url = '';
  const environment: ServerEnvironment = {
    authSecret: 'only-for-development',
    callingCodes: 'any',
    dailySmsLimit: Infinity,
    sms: { send: (to, text) => Promise.resolve(void sentSms.push({ to, text })) },
    log: pino({ level: 'error' }),
    now: Date.now,
    ...given,
    get publicUrl() {
      return given.publicUrl ?? url;
    },
  };
  const app = await createServer(environment);

  const sessionFor = (phone: string): Promise<Session> =>
    app.get(Database).transaction((queries) => app.get(Sessions).begin(queries, phone));

  /** Makes a number count as not proven for 180 days. */
  async function forgetProof(phone: string): Promise<object> {
    const pool = new Pool({ connectionString: given.databaseUrl });
    await pool.query('update users set proven_at = 0 where phone = $1', [phone]);
    await pool.end();
    return {};
  }

  app.enableCors({ origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/, maxAge: 600 });
  const open = { config: { needsNoFormat: true } };
  app
    .getHttpAdapter()
    .getInstance()
    .get('/dev/sms', open, () => sentSms)
    .post('/dev/forget-proof', open, ({ body }) => forgetProof(codeRequestSchema.parse(body).phone))
    .post('/dev/session', open, ({ body }) => sessionFor(codeRequestSchema.parse(body).phone));

  await app.listen(port, '127.0.0.1');
  url = await app.getUrl();
  return { url, app, sentSms, sessionFor };
}
