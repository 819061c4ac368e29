import { startApi, startApp } from '../../dev/test-servers';

export default async function setUp() {
  const api = await startApi();
  const app = await startApp();
  Object.assign(process.env, { TZ: 'Asia/Dhaka', E2E_API: api.url, E2E_APP: app.url });
  return () => Promise.all([api.stop(), app.stop()]);
}
