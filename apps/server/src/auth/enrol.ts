import type { Instant } from '@jorakhata/domain/calendar/day';
import { randomUUID } from 'node:crypto';
import { userWithPhone } from '../books/phone-owner';
import { users } from '../books/users.table';
import { Writing } from '../books/writing';
import type { Queries } from '../database/database';
import { deliverWaitingInvitations } from '../links/link.store';

/** The id of the user with this phone, who is created on a first sign-in. */
export async function enrol(queries: Queries, phone: string, now: Instant): Promise<string> {
  const knownId = await userWithPhone(queries, phone);
  if (knownId) return knownId;

  const id = randomUUID();
  await queries.insert(users).values({ id, phone, createdAt: now });
  const writing = await Writing.begin(queries, [id], now);
  await deliverWaitingInvitations(writing, id, phone);
  await writing.finish();
  return id;
}
