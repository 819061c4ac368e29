// SCAFFOLD
import type { ReactNode } from 'react';

export function Thumbnail({
  fallback,
}: {
  photoId: string | undefined;
  fallback: ReactNode;
}): ReactNode {
  return fallback;
}
