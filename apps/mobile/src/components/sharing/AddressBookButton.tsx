// SCAFFOLD
import type { ReactNode } from 'react';

export function AddressBookButton(_: {
  onPick: (picked: { name: string; phone: string }) => void;
}): ReactNode {
  return null;
}
