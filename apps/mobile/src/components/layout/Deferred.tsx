import { type ReactNode, useDeferredValue } from 'react';

/** Lets a frame answer the tap that opened it, and makes what it holds just afterwards. */
export function Deferred({
  meanwhile,
  children,
}: {
  meanwhile?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : meanwhile;
}
