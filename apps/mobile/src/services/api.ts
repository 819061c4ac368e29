import { CHECKPOINT_HEADER } from '@jorakhata/domain/sync/checkpoint';
import { Refusal, refusalSchema } from '@jorakhata/domain/sync/refusal';
import { type AxiosInstance, create, isAxiosError } from 'axios';

export interface ApiCall {
  method: 'GET' | 'POST';
  path: string;
  body?: object;
  signal?: AbortSignal;
  checkpoint?: string;
}

/** Resolves to the reply's body. Rejects with a `Refusal` for the server's no, else `Unreachable`. */
export type Api = (call: ApiCall) => Promise<unknown>;

/** No reply came from our server. The call may or may not have been carried out. */
export class Unreachable extends Error {}

/** Longer than a waiting pull, and long enough for a full page on a slow network. */
const TIMEOUT_MS = 45_000;

export function createApi(baseURL: string, token?: string): Api {
  const authorization = token ? `Bearer ${token}` : undefined;
  // Made at the first call, so that the library does not load before the first screen.
  let http: AxiosInstance | undefined;

  return async ({ method, path, body, signal, checkpoint: mark }) => {
    http ??= create({ baseURL, timeout: TIMEOUT_MS });
    try {
      const data = method === 'POST' ? (body ?? {}) : undefined;
      const headers = { authorization, [CHECKPOINT_HEADER]: mark };
      return (await http.request<unknown>({ method, url: path, data, signal, headers })).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const { data: refusal } = refusalSchema.safeParse(error.response?.data);
      if (refusal) throw new Refusal(refusal.code, refusal.message, refusal);
      // Do not rethrow the axios error: it contains the token and the request body.
      throw new Unreachable(error.code);
    }
  };
}
