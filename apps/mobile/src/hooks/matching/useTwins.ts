// SCAFFOLD
import type { Proposal } from '@jorakhata/domain/trade/proposal';

/** For each proposal that awaits this user's answer and may be a double, the record that it resembles. */
export function useTwins(): ReadonlyMap<string, Proposal> | undefined {
  return new Map();
}
