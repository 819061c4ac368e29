import type { SmsGateway } from '../environment';

export interface HttpSmsSettings {
  /** Templates with `{to}` and `{text}`. With a body the request is a POST, and otherwise a GET. */
  url: string;
  body?: string;
  format: 'form' | 'json';
  /** Many gateways answer 200 whatever happened, and give their verdict in the body. */
  success?: RegExp;
  timeoutMs: number;
}

const FORMATS = {
  form: { contentType: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
  json: {
    contentType: 'application/json',
    escape: (value: string): string => JSON.stringify(value).slice(1, -1),
  },
};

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
      const fill = (template: string, escape: (value: string) => string): string =>
        template.replace(/\{(to|text)\}/g, (_, slot) =>
          escape(slot === 'to' ? phone.slice(1) : text),
        );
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
      if (!reply.ok) throw new GatewayRefusal(`status ${reply.status}`);
      if (success && !success.test(verdict)) throw new GatewayRefusal('no success in the reply');
    },
  };
}
