import { startDevServer } from './dev-server';
import { throwAwayDatabase } from './postgres';

// A dev server in a process of its own. It tells its parent its address, and ends when the parent lets go.
const [givenUrl] = process.argv.slice(2);
const database = givenUrl ? { url: givenUrl, drop: undefined } : await throwAwayDatabase();
const { app, url } = await startDevServer({ databaseUrl: database.url });
process.once('disconnect', () => void app.close().then(() => database.drop?.()));
process.send?.(url);
