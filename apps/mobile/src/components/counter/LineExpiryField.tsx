import type { Day } from '@jorakhata/domain/calendar';
import type { CartLine } from '@jorakhata/domain/counter/cart';
import { expiryDateOf } from '@jorakhata/domain/documents/expiry';
import type { ReactNode } from 'react';
import { useHasExpiryDates } from '@/hooks/stock/useExpiry';
import { useToday } from '@/hooks/useToday';
import { ExpiryField } from '../stock/ExpiryField';

interface LineExpiryFieldProps {
  line: CartLine;
  /** The purchase's date, unless that is today. */
  day?: Day;
  form: { expiresOn: Day | undefined; setExpiresOn: (day: Day | undefined) => void };
}

/** The date of a purchase line's goods, in a shop that keeps dates. */
export function LineExpiryField({
  line: { productId, shelfLifeDays },
  day,
  form,
}: LineExpiryFieldProps): ReactNode {
  const today = useToday();
  const hasDates = useHasExpiryDates();
  if (!productId || !(hasDates || form.expiresOn)) return null;
  return (
    <ExpiryField
      value={form.expiresOn}
      usual={expiryDateOf({ shelfLifeDays }, day ?? today)}
      onChange={form.setExpiresOn}
    />
  );
}
