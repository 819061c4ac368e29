import { z } from 'zod';
import type { HttpSmsSettings } from './account/http-sms-gateway';
import type { ServerEnvironment } from './environment';

export interface Settings extends Omit<ServerEnvironment, 'sms' | 'log' | 'now'> {
  host: string;
  port: number;
  sms: HttpSmsSettings;
}

const required = z.string({ error: 'is not set' });
const address = required.pipe(z.url({ protocol: /^https?$/, error: 'is not an http(s) address' }));

const pattern = required.transform((source, context) => {
  try {
    return new RegExp(source);
  } catch {
    context.addIssue('is not a regular expression');
    return z.NEVER;
  }
});

function isJson(text: string): boolean {
  try {
    // A number's slot may stand without quotes.
    JSON.parse(text.replaceAll('{to}', '1'));
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z
  .object({
    DATABASE_URL: required,
    PUBLIC_URL: address,
    AUTH_SECRET: required.min(32, 'needs 32 characters or more'),
    SMS_GATEWAY_URL: required.regex(/^https?:\/\/./, 'is not an http(s) address'),
    SMS_GATEWAY_BODY: z.string().optional(),
    SMS_GATEWAY_FORMAT: z.enum(['form', 'json']).default('form'),
    SMS_GATEWAY_SUCCESS: pattern,
    SMS_GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().default(10_000),
    SMS_CODE_TEXT: z.string().includes('{code}', 'needs {code}').optional(),
    SMS_COUNTRY_CODES: z
      .string()
      .regex(/^ *\+?[1-9]\d{0,2}( *, *\+?[1-9]\d{0,2})* *$/, 'needs calling codes, such as 880,91')
      .default('880'),
    SMS_DAILY_LIMIT: z.coerce.number().int().positive().default(2000),
    TRUST_PROXY: z.string().optional(),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  })
  .refine(
    ({ SMS_GATEWAY_URL, SMS_GATEWAY_BODY = '' }) =>
      ['{to}', '{text}'].every((slot) => (SMS_GATEWAY_URL + SMS_GATEWAY_BODY).includes(slot)),
    { path: ['SMS_GATEWAY_URL'], error: 'needs {to} and {text}, here or in SMS_GATEWAY_BODY' },
  )
  .refine(
    ({ SMS_GATEWAY_BODY: body, SMS_GATEWAY_FORMAT: format }) =>
      !body || isJson(body) === (format === 'json'),
    {
      path: ['SMS_GATEWAY_BODY'],
      error: 'must be JSON with SMS_GATEWAY_FORMAT=json, and else a form',
    },
  );

export function readSettings(environment: NodeJS.ProcessEnv): Settings | { problems: string[] } {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error)
    return { problems: error.issues.map(({ path, message }) => `${path.join('.')} ${message}`) };

  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    authSecret: env.AUTH_SECRET,
    codeText: env.SMS_CODE_TEXT,
    callingCodes: env.SMS_COUNTRY_CODES.match(/\d+/g) ?? [],
    dailySmsLimit: env.SMS_DAILY_LIMIT,
    trustProxy: env.TRUST_PROXY,
    host: env.HOST,
    port: env.PORT,
    sms: {
      url: env.SMS_GATEWAY_URL,
      body: env.SMS_GATEWAY_BODY,
      format: env.SMS_GATEWAY_FORMAT,
      success: env.SMS_GATEWAY_SUCCESS,
      timeoutMs: env.SMS_GATEWAY_TIMEOUT_MS,
    },
  };
}
