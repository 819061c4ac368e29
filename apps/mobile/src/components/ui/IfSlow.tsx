import { type ReactNode, useEffect, useState } from 'react';

interface IfSlowProps {
  afterMs?: number;
  meanwhile?: ReactNode;
  children: ReactNode;
}

/** Holds back a sign of waiting, since most waits are over before anyone could read one. */
export function IfSlow({ afterMs = 300, meanwhile, children }: IfSlowProps): ReactNode {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);
  return isSlow ? children : meanwhile;
}
