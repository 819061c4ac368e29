import { startDevServer } from './dev-server';
import { throwAwayDatabase } from './postgres';

// A dev server in a child process. It sends its URL to the parent, and stops on disconnect.
const [givenUrl] = process.argv.slice(2);
const database = givenUrl ? { url: givenUrl, drop: undefined } : await throwAwayDatabase();
const { app, url } = await startDevServer({ databaseUrl: database.url });
process.once('disconnect', () => void app.close().then(() => database.drop?.()));
process.send?.(url);
