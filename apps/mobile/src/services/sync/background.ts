import type { CoreDevice } from '@/device/device';
import { accountOf } from '../account/account';
import { reportUnexpected } from '../errors';
import { alertsRaised } from '../pending-alerts';

/**
 * One sync while the app is closed, with the alerts that it brings. It shares its account with the
 * screens, since the user may open the app meanwhile. The system may stop it at any point.
 */
export async function syncInBackground(device: CoreDevice): Promise<void> {
  try {
    const account = accountOf(device);
    await account.open();
    const { shop } = account.state.getState();
    if (!shop) return;
    // Low stock is watched only once the products are loaded.
    await shop.books.loadProducts();
    // A request that was open when the app was suspended may be dead without saying so.
    shop.sync.retryNow();
    account.startWork();
    await shop.sync.once();
  } catch (error) {
    reportUnexpected(device.crashes, error);
  }
  await alertsRaised();
}
