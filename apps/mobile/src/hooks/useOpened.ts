import { useState } from 'react';

/** A record as it first loaded, so that a form's save can tell what another phone has changed since. */
export function useOpened<Value>(current: Value): Value {
  const [opened, setOpened] = useState(current);
  if (opened !== undefined) return opened;
  if (current !== undefined) setOpened(current);
  return current;
}
