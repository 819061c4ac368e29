import { MONEY_MODES, type Paisa } from '../money/amount';
import type { ContactType } from './contact';

export const DIRECTIONS = ['gave', 'got'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const ENTRY_MODES = [...MONEY_MODES, 'none'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export interface DirectedAmount {
  direction: Direction;
  amountPaisa: Paisa;
}

export function oppositeDirection(direction: Direction): Direction {
  return direction === 'gave' ? 'got' : 'gave';
}

/** What an entry adds to a balance. A positive balance is "you will get". */
export function signedAmount({ direction, amountPaisa }: DirectedAmount): Paisa {
  return direction === 'gave' ? amountPaisa : 0 - amountPaisa;
}

export function directedAmount(changePaisa: Paisa): DirectedAmount {
  return { direction: changePaisa < 0 ? 'got' : 'gave', amountPaisa: Math.abs(changePaisa) };
}

/** A customer's payment and a payment to a supplier usually pass through the cashbox. */
export function usualEntryMode(type: ContactType, direction: Direction): EntryMode {
  return type === (direction === 'got' ? 'customer' : 'supplier') ? 'cash' : 'none';
}
