import { useEffect, useState } from 'react';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { checkHealth, createApi, Unreachable } from '@/services/api';
import { explainError, reportUnexpected } from '@/services/errors';

interface SignInCall {
  isOffline: boolean;
  /** Why the server said no. */
  problem?: string;
  /** Resolves to whether the call went through. */
  call: (work: () => Promise<void>) => Promise<boolean>;
}

/** Runs sign-in requests. Their errors stay on the screen instead of showing as a toast. */
export function useSignInCall(): SignInCall {
  const { t } = useTranslation();
  const { apiUrl, connectivity, crashes } = useDevice();
  const [isOffline, setOffline] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const probe = (): void =>
      void checkHealth(createApi(apiUrl)).then(
        () => setOffline(false),
        () => setOffline(true),
      );
    probe();
    return connectivity.onChange(probe);
  }, [apiUrl, connectivity]);

  async function call(work: () => Promise<void>): Promise<boolean> {
    setFailure(undefined);
    try {
      await work();
      setOffline(false);
      return true;
    } catch (error) {
      reportUnexpected(crashes, error);
      setOffline(error instanceof Unreachable);
      if (!(error instanceof Unreachable)) setFailure(error);
      return false;
    }
  }

  return { isOffline, problem: failure === undefined ? undefined : explainError(t, failure), call };
}
