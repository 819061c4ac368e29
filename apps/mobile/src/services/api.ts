import { CHECKPOINT_HEADER } from '@jorakhata/domain/sync/checkpoint';
import { Refusal, refusalSchema } from '@jorakhata/domain/sync/refusal';
import {
  API_FORMAT,
  COMPRESS_FROM_BYTES,
  doneSchema,
  FORMAT_HEADER,
  GZIPPED_JSON,
  healthSchema,
} from '@jorakhata/domain/sync/wire';
import { type AxiosInstance, create, isAxiosError } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';
import { Deadline } from './deadline';

export interface ApiCall {
  method: 'GET' | 'POST';
  path: string;
  body?: object;
  signal?: AbortSignal;
  checkpoint?: string;
  /** How long the server may hold the call before it answers. */
  waitSeconds?: number;
}

/** Resolves to the reply's body. Rejects with a `Refusal` for the server's no, else `Unreachable`. */
export type Api = (call: ApiCall) => Promise<unknown>;

/** No reply came from our server. The call may or may not have been carried out. */
export class Unreachable extends Error {}

/** A call is given up after this much silence. A reply that keeps arriving may take longer. */
const SILENCE_MS = 45_000;
const LONGEST_REPLY_MS = 10 * 60_000;
/** Allows for 4 kbit/s. A phone cannot see its upload move: it only sees its own buffers fill. */
const UPLOAD_MS_PER_BYTE = 2;

/** Checks a reply's shape. Any other shape came from a proxy or a maintenance page. */
export function parseReply<Reply>(schema: z.ZodType<Reply>, body: unknown): Reply {
  const reply = schema.safeParse(body);
  if (!reply.success) throw new Unreachable('The reply is not from our server');
  return reply.data;
}

/** Resolves only once our server has said that it is done. */
export async function sendCommand(api: Api, call: Omit<ApiCall, 'method'>): Promise<void> {
  parseReply(doneSchema, await api({ ...call, method: 'POST' }));
}

export async function checkHealth(api: Api, signal?: AbortSignal): Promise<void> {
  parseReply(healthSchema, await api({ method: 'GET', path: '/health', signal }));
}

interface EncodedCall {
  contentType?: string;
  data?: ArrayBuffer;
  /** How long the reply may take to begin. */
  timeoutMs: number;
}

export function encodeCall({ method, body = {}, waitSeconds = 0 }: ApiCall): EncodedCall {
  if (method === 'GET') return { timeoutMs: SILENCE_MS + waitSeconds * 1000 };
  const json = strToU8(JSON.stringify(body));
  const isLong = json.length >= COMPRESS_FROM_BYTES;
  const bytes = isLong ? gzipSync(json) : json;
  return {
    contentType: isLong ? GZIPPED_JSON : 'application/json',
    // A copy, because the bytes may be only a part of their buffer.
    data: bytes.slice().buffer,
    timeoutMs: SILENCE_MS + bytes.length * UPLOAD_MS_PER_BYTE,
  };
}

export function createApi(baseURL: string, token?: string): Api {
  const authorization = token ? `Bearer ${token}` : undefined;
  // Made at the first call, so that the library does not load before the first screen.
  let http: AxiosInstance | undefined;

  return async (call) => {
    http ??= create({ baseURL, headers: { authorization, [FORMAT_HEADER]: API_FORMAT } });
    const { contentType, data, timeoutMs } = encodeCall(call);
    const deadline = new Deadline(timeoutMs, call.signal);
    try {
      const reply = await http.request<unknown>({
        method: call.method,
        url: call.path,
        data,
        headers: {
          accept: false,
          'content-type': contentType,
          [CHECKPOINT_HEADER]: call.checkpoint,
        },
        signal: deadline.signal,
        timeout: timeoutMs + LONGEST_REPLY_MS,
        onDownloadProgress: () => deadline.restart(SILENCE_MS),
      });
      return reply.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const { data: refusal } = refusalSchema.safeParse(error.response?.data);
      if (refusal) throw new Refusal(refusal.code, refusal.message, refusal);
      // Do not rethrow the axios error: it contains the token and the request body.
      throw new Unreachable(error.code);
    } finally {
      deadline.end();
    }
  };
}
