import type { Session } from '@jorakhata/domain/account/session';
import { createStore } from 'zustand/vanilla';
import type { CoreDevice } from '@/device/device';
import { loadPreferences } from '@/services/account/preferences';
import { type Api, createApi } from '@/services/api';
import { openShopSession, type ShopSession } from '@/services/shop-session';

/** Stands between a phone and the server, and may lose, repeat or delay what passes. */
export type Network = (call: Parameters<Api>[0], deliver: Api) => Promise<unknown>;

export interface NodePhone<Device extends CoreDevice> extends ShopSession {
  device: Device;
  session: Session;
  network: Network;
}

export const perfectNetwork: Network = (call, deliver) => deliver(call);

/** The app's real books and sync on a device. It syncs only when told to, by `sync.once()`. */
export async function openNodePhone<Device extends CoreDevice>(
  device: Device,
  session: Session,
): Promise<NodePhone<Device>> {
  const deliver = createApi(device.apiUrl, session.token);
  const api: Api = (call) => phone.network(call, deliver);
  const { userId } = session;
  const preferences = await loadPreferences(device);
  const shop = await openShopSession({
    userId,
    phone: session.phone,
    seat: session.seat,
    device,
    api,
    preferences: createStore(() => preferences),
  });
  const phone: NodePhone<Device> = { ...shop, device, session, network: perfectNetwork };
  return phone;
}
