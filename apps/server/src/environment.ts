import type { Instant } from '@jorakhata/domain/calendar';
import type { Logger } from 'pino';

export interface SmsGateway {
  /** Rejects when the gateway did not take the message. */
  send(to: string, text: string): Promise<void>;
}

/** All that the server takes from outside. It is a class so that Nest can inject it. */
export abstract class ServerEnvironment {
  abstract readonly databaseUrl: string;
  /** Where phones and browsers reach this server. */
  abstract readonly publicUrl: string;
  abstract readonly authSecret: string;
  /** The sign-in message, with `{code}` for the code. */
  abstract readonly codeText?: string;
  /** The calling codes of the countries that sign-in codes go to, such as `880`. */
  abstract readonly callingCodes: readonly string[] | 'any';
  abstract readonly dailySmsLimit: number;
  /** The proxies whose forwarded client address is trusted. */
  abstract readonly trustProxy?: string;
  abstract readonly sms: SmsGateway;
  abstract readonly log: Logger;
  abstract readonly now: () => Instant;
}
