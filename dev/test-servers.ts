import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { z } from 'zod';
import { exportWeb } from './expo';
import { checkPostgres } from './server/postgres';

export interface RunningServer {
  url: string;
  stop: () => Promise<unknown>;
}

/** The dev server on a free port, and on a throw-away database unless it is given one. */
export async function startApi(
  databaseUrl = '',
): Promise<RunningServer & { process: ChildProcess }> {
  await checkPostgres();
  const server = fork(new URL('server/forked.ts', import.meta.url), [databaseUrl], {
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const ended = once(server, 'exit');
  const first: unknown = await Promise.race([once(server, 'message'), ended]);
  const [url] = z.tuple([z.url('The server did not start')], z.unknown()).parse(first);
  return {
    url,
    process: server,
    stop() {
      server.disconnect();
      return ended;
    },
  };
}

/** A production-mode build of the dev app on a free port. `APP_URL` names a running one instead. */
export async function startApp(): Promise<RunningServer> {
  if (process.env.APP_URL) return { url: process.env.APP_URL, stop: () => Promise.resolve() };
  const server = createServer(sirv(await exportWeb(), { single: true, etag: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { url: `http://127.0.0.1:${port}`, stop: () => once(server.close(), 'close') };
}
