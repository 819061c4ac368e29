import { useRef, useState } from 'react';
import { i18n } from '@/language/i18n';
import { useDevice } from '@/providers/contexts';
import { explainError, reportUnexpected } from '@/services/errors';
import { toast } from './toast';

/** Runs what a tap asked for. A second tap meanwhile does nothing, and a failure is shown. */
export function useAttempt(): [attempt: (work: () => unknown) => void, isBusy: boolean] {
  const { crashes } = useDevice();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(work: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = work();
      if (result instanceof Promise) setBusy(true);
      await result;
    } catch (error) {
      reportUnexpected(crashes, error);
      toast.problem(explainError(i18n.t, error));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return [(work) => void run(work), isBusy];
}
