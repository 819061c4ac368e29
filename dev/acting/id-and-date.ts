import type { Day } from '@jorakhata/domain/calendar';
import type { ShopSession } from '@/services/shop-session';

/** The id and date of a document that is written now. */
export function newIdAndDate({ clock }: ShopSession): { id: string; date: Day } {
  return { id: clock.newId(), date: clock.today() };
}
