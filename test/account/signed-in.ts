import type { Session } from '@jorakhata/domain/account/session';
import { onTestFinished } from 'vitest';
import { Account } from '@/services/account/account';
import type { NodeDevice } from '../../dev/stand-ins/node-device';

/** Launches the app, with its sync and alerts, on a test phone's device. */
export async function launch({ device, session }: { device: NodeDevice; session: Session }) {
  await device.tokens.write(JSON.stringify(session));
  const account = new Account(device);
  await account.open();
  account.startWork();
  onTestFinished(() => account.close());
  return { account, shop: account.state.getState().shop };
}
