import { z } from 'zod';
import { accountNewsSchema } from '../account/access';
import { id, instant, label } from '../fields/stored';
import { MAX_PAGE_VERSIONS } from './page-size';
import { RECORD_TYPES, recordSchemas, type VersionedChange } from './records';
import { refusalSchema } from './refusal';

export const MAX_PUSH_WRITES = 500;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;
/** Within the 60 seconds that most proxies give a request. */
export const MAX_WAIT_SECONDS = 50;

/** What the phone knew when it made a write. The server judges clashes with other phones by it. */
const writeBasisSchema = z.object({
  baseVersion: z
    .int()
    .min(0)
    .describe('The version that was edited, or 0 for a record that the phone has never pulled'),
  runId: id
    .optional()
    .describe('The run of the app that queued the write, or else the push’s `deviceId`'),
  was: z
    .record(z.string(), z.unknown())
    .optional()
    .describe(
      'Each field that an edit of a profile, contact or product changed, as it was, or null',
    ),
  isHousekeeping: z
    .boolean()
    .optional()
    .describe('The app made this edit by itself, so it gives way to any person’s'),
  units: z
    .array(label.nullable())
    .optional()
    .describe('The unit of the product on each of a document’s lines'),
});

/** The record is checked on its own, so that a bad one is refused without the rest of its batch. */
const writeSchema = writeBasisSchema.extend({
  /** The write's position in its phone's outbox. The server applies each number of a run once. */
  seq: z.int().min(1),
  type: z.string(),
  record: z.unknown().describe('A whole profile, contact, product, mapping or document'),
});

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  /** How many versions the page may span. */
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_VERSIONS).default(MAX_PAGE_VERSIONS),
  /** How long the server may hold the request while there is nothing new. */
  wait: z.coerce.number().int().min(0).max(MAX_WAIT_SECONDS).default(0),
});

export const pushSchema = z.object({
  deviceId: id,
  writes: z
    .array(writeSchema)
    .max(MAX_PUSH_WRITES)
    .refine(
      (writes) => writes.every((write, index) => write.seq > (writes[index - 1]?.seq ?? 0)),
      'Writes come in rising order of seq',
    ),
  pull: pullQuerySchema
    .omit({ wait: true })
    .optional()
    .describe('A pull to make after the writes. Its reply comes as `page`.'),
});

const untakenWriteSchema = z.object({
  seq: z.int(),
  /** 409 when kept only as a conflict's losing copy, and 422 when refused. */
  status: z.literal([409, 422]),
  refusal: refusalSchema.optional(),
});

const changeSchemas = RECORD_TYPES.map((type) =>
  z.object({ type: z.literal(type), record: recordSchemas[type], version: z.int() }),
);

export const pullReplySchema = z.object({
  changes: z.array(z.union(changeSchemas)),
  cursor: z
    .int()
    .describe('The `since` of the next pull. More pages follow until it reaches `head`.'),
  head: z.int(),
  mark: z.string().optional().describe('For the phone to send back with its later calls'),
  account: accountNewsSchema.optional(),
  serverTime: instant,
});

export const serverTimeSchema = z.object({ serverTime: instant });

export const pushReplySchema = z.object({
  answered: z.int().describe('How many writes came. Each is stored, unless it is in `untaken`.'),
  untaken: z.array(untakenWriteSchema),
  page: pullReplySchema.optional(),
});

export type WriteBasis = z.infer<typeof writeBasisSchema>;
export type ServerTime = z.infer<typeof serverTimeSchema>;
export type Write = z.infer<typeof writeSchema>;
export type Push = z.infer<typeof pushSchema>;
export type UntakenWrite = z.infer<typeof untakenWriteSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = Omit<z.infer<typeof pullReplySchema>, 'changes'> & {
  changes: VersionedChange[];
};
