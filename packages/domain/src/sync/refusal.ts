import { z } from 'zod';

/** Every reason that the server gives for saying no, with its HTTP status. */
export const REFUSAL_STATUS = {
  malformed: 400,
  wrongCode: 400,
  wrongName: 400,
  wrongPin: 400,
  signedOut: 401,
  forbidden: 403,
  notFound: 404,
  stale: 409,
  deleted: 409,
  notLinked: 409,
  alreadyLinked: 409,
  alreadyCorrected: 409,
  notAccepted: 409,
  alreadyAgreed: 409,
  alreadyDelivered: 409,
  overReturned: 409,
  belowReturns: 409,
  billChanged: 409,
  notSameEvent: 409,
  inUse: 409,
  unitInUse: 409,
  otherUnit: 409,
  cursorAhead: 409,
  claimEnded: 409,
  numberInUse: 409,
  tooLarge: 413,
  invalid: 422,
  missingContact: 422,
  missingProduct: 422,
  missingPhone: 422,
  ownPhone: 422,
  linkedRecord: 422,
  limitReached: 422,
  tooManyEdits: 422,
  otherCountry: 422,
  updateNeeded: 426,
  lockedOut: 429,
  tooManyRequests: 429,
  smsPaused: 429,
  smsFailed: 502,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

const CODES = Object.keys(REFUSAL_STATUS).filter((code): code is RefusalCode =>
  Object.hasOwn(REFUSAL_STATUS, code),
);

export const refusalSchema = z.object({
  code: z.enum(CODES),
  /** For a developer. The app words the code in the user's language. */
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
  /** With `cursorAhead`: the last version that the phone and the server both hold. */
  sharedVersion: z.int().optional(),
});

export type RefusalBody = z.infer<typeof refusalSchema>;

/** A rejected request. Retrying it unchanged will not help, unless it has `retryAfterSeconds`. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: Omit<RefusalBody, 'code' | 'message'> & { current?: unknown };

  constructor(code: RefusalCode, message: string, details: Refusal['details'] = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
