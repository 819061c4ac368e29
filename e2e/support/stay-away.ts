import type { Handset } from './handset';

/** Leaves the app, lets its clock run on, and comes back. */
export function stayAway(app: Handset, seconds: number) {
  return app.page.evaluate((ms) => {
    const show = (value: string) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    const { now } = Date;
    show('hidden');
    Date.now = () => now() + ms;
    show('visible');
  }, seconds * 1000);
}
