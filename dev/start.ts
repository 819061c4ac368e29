import { TEST_LOGINS } from './demo/logins';
import { seedDemo } from './demo/seed';
import { runExpo } from './expo';
import { startDevServer } from './server/dev-server';
import { checkPostgres, persistentDatabase } from './server/postgres';

const API_PORT = 3000;
const APP_PORT = 8081;

await checkPostgres().catch(({ message }: Error) => {
  console.error(message);
  process.exit(1);
});

const databaseUrl = await persistentDatabase('jorakhata_dev', (url) => {
  console.log('Writing a month of books for the demo shops…');
  return seedDemo(url);
});
const { url } = await startDevServer({ databaseUrl }, API_PORT);

const expo = runExpo('start', '--web', '--localhost', '--port', String(APP_PORT));
expo.once('exit', (code) => process.exit(code));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));

console.log(`
  App            http://localhost:${APP_PORT}
  Another phone  http://localhost:${APP_PORT}/?phone=2
  API            ${url}

  The drawer beside the app signs in with one tap, and shows the code sent to any other number.
`);
for (const { phone, label } of Object.values(TEST_LOGINS)) console.log(`  ${phone}  ${label}`);
