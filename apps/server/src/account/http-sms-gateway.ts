import { randomBytes } from 'node:crypto';
import type { SmsGateway } from '../environment';

export interface HttpSmsSettings {
  /** Templates with `{to}`, `{text}` and `{id}`. With a body the request is a POST, else a GET. */
  url: string;
  body?: string;
  format: 'form' | 'json';
  /** Many gateways answer 200 whatever happened, and give their verdict in the body. */
  success: RegExp;
  timeoutMs: number;
}

const FORMATS = {
  form: { contentType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
  json: {
    contentType: 'application/json',
    escape: (value: string): string => JSON.stringify(value).slice(1, -1),
  },
};

/** Gives 20 characters, the most that some gateways take. */
const ID_BYTES = 10;

/** Where gateways put their error code. None of these can capture a phone number or a sign-in code. */
const ERROR_CODES = [
  /^\s*(-?\d{1,5})\b/,
  /(?:code|error|status)"?\s*[:=>]\s*"?(-?\d{1,5})\b/i,
  /(?:code|error|status)"?\s*[:=>]\s*"?([a-z_]{3,40})\b/i,
];

function errorCodeIn(reply: string): string {
  return ERROR_CODES.map((pattern) => pattern.exec(reply)?.[1]).find(Boolean) ?? 'none';
}

class GatewayRefusal extends Error {
  /** Logged in place of the reply, which may repeat the number or the text. */
  readonly code: string;

  constructor(code: string) {
    super(`The SMS gateway refused: ${code}`);
    this.code = code;
  }
}

export function httpSmsGateway({
  url,
  body,
  format,
  success,
  timeoutMs,
}: HttpSmsSettings): SmsGateway {
  return {
    async send(phone, text) {
      const slots = { to: phone.slice(1), text, id: randomBytes(ID_BYTES).toString('hex') };
      const fill = (template: string, escape: (value: string) => string): string =>
        template.replace(/\{(to|text|id)\}/g, (_, slot: keyof typeof slots) => escape(slots[slot]));
      const { contentType, escape } = FORMATS[format];

      const reply = await fetch(fill(url, encodeURIComponent), {
        signal: AbortSignal.timeout(timeoutMs),
        ...(body && {
          method: 'POST',
          headers: { 'content-type': contentType },
          body: fill(body, escape),
        }),
      });
      const verdict = await reply.text();
      if (!reply.ok || !success.test(verdict))
        throw new GatewayRefusal(`status ${reply.status}, error code ${errorCodeIn(verdict)}`);
    },
  };
}
