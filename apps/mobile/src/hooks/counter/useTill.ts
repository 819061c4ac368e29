import { useEffect, useState } from 'react';
import { i18n } from '@/language/i18n';
import { useShop } from '@/providers/contexts';
import { openTill, type TillOpening } from '@/services/counter/open-till';
import type { Till } from '@/services/counter/till';
import { explain } from '@/services/explain';
import { toast } from '../toast';

/** Undefined while it opens, and null when the bill to start from is not in the books. */
export function useTill(opening: TillOpening): Till | null | undefined {
  const shop = useShop();
  const [outcome, setOutcome] = useState<{ till?: Till | null; error?: Error }>({});

  useEffect(() => {
    openTill(shop, opening, (error) => toast.problem(explain(i18n.t, error))).then(
      (till) => setOutcome({ till }),
      (error: Error) => setOutcome({ error }),
    );
  }, [shop, opening]);

  if (outcome.error) throw outcome.error;
  return outcome.till;
}
