import { type ReactNode, useDeferredValue } from 'react';

/** Renders its children just after the first frame, so that a screen or sheet opens at once. */
export function Deferred({
  meanwhile,
  children,
}: {
  meanwhile?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : meanwhile;
}
