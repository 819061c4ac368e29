import { pino } from 'pino';
import { httpSmsGateway } from './account/http-sms-gateway';
import { createServer } from './server';
import { readSettings } from './settings';

const reading = readSettings(process.env);
if ('problems' in reading) {
  process.stderr.write(`Jorakhata cannot start:\n${reading.problems.join('\n')}\n`);
  process.exit(1);
}

const { host, port, sms, ...settings } = reading;
const server = await createServer({
  ...settings,
  sms: httpSmsGateway(sms),
  log: pino(),
  now: Date.now,
});
server.enableShutdownHooks();
await server.listen(port, host);
