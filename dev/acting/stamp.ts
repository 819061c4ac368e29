import type { Day } from '@jorakhata/domain/calendar/day';
import type { Khata } from '@/services/khata';

/** The id and date of a document that is written now. */
export function stamp({ clock }: Khata): { id: string; date: Day } {
  return { id: clock.newId(), date: clock.today() };
}
