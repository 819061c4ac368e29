import { z } from 'zod';
import type { Instant } from '../calendar';
import { recordBase } from '../fields/stored';
import { ownChangeSchema } from './own-records';

/** The losing copy of a record that two phones changed. No total counts it. */
export const conflictSchema = recordBase.extend({
  lost: ownChangeSchema,
  /** The fields that lost, where the rest of both edits stands. */
  lostFields: z.array(z.string()).optional(),
  /** Why it lost, where that was not for being the earlier edit. */
  cause: z.literal('unitInUse').optional(),
  resolved: z.boolean(),
});

export type Conflict = z.infer<typeof conflictSchema>;

interface Copy {
  /** The stored copy's own version, or the version that an incoming copy was based on. */
  version: number;
  deviceId: string | undefined;
  updatedAt: Instant;
}

/**
 * An incoming copy `follows` a stored one that its phone had seen, or had written itself.
 * Otherwise they conflict, and the later edit wins.
 */
export function resolveConflict(stored: Copy, incoming: Copy): 'follows' | 'wins' | 'loses' {
  if (incoming.version >= stored.version || incoming.deviceId === stored.deviceId) {
    return 'follows';
  }
  return incoming.updatedAt >= stored.updatedAt ? 'wins' : 'loses';
}
