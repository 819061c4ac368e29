import type { Unsubscribe } from '@/device/device';
import type { Khata } from '../khata';

export function watchLowStock(khata: Khata): Unsubscribe {
  return khata.sync.onArrival(() => undefined);
}
