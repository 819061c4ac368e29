// SCAFFOLD
import type { ReactNode } from 'react';

export function PhotoField(_: {
  photoId: string | undefined;
  onChange: (photoId: string | undefined) => void;
}): ReactNode {
  return null;
}
