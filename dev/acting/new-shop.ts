import { type Session, sessionSchema } from '@jorakhata/domain/account/session';
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { saveProfile } from '@/services/account/profile';
import { createApi } from '@/services/api';
import { type NodeDevice, nodeDevice } from '../stand-ins/node-device';
import { type NodePhone, openNodePhone } from '../stand-ins/node-phone';

export const freshNumber = (): string => `+88018${randomInt(10_000_000, 100_000_000)}`;

/** A test login at a dev server. */
export async function sessionAt(apiUrl: string, phone: string): Promise<Session> {
  return sessionSchema.parse(
    await createApi(apiUrl)({ method: 'POST', path: '/dev/session', body: { phone } }),
  );
}

/** The sign-in code that a dev server last sent to this number. */
export async function codeSentTo(apiUrl: string, phone: string): Promise<string> {
  const sent = z
    .array(z.object({ to: z.string(), text: z.string() }))
    .parse(await createApi(apiUrl)({ method: 'GET', path: '/dev/sms' }));
  const code = sent.findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0];
  return code ?? assert.fail(`No code was sent to ${phone}`);
}

/** One more phone of the user with this number, signed in and synced. */
export async function newPhoneAt(apiUrl: string, number: string): Promise<NodePhone<NodeDevice>> {
  const phone = await openNodePhone(nodeDevice(apiUrl), await sessionAt(apiUrl, number));
  await phone.sync.once();
  return phone;
}

export async function newShopAt(
  apiUrl: string,
  businessName = 'Rahim Store',
  number = freshNumber(),
): Promise<NodePhone<NodeDevice>> {
  const phone = await newPhoneAt(apiUrl, number);
  await saveProfile(phone, { name: 'Owner', businessName });
  await phone.sync.once();
  return phone;
}
