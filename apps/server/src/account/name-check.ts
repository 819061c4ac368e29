import type { NameAnswer } from '@jorakhata/domain/account/claim';
import { isEasyToGuess, soundsLikeName } from '@jorakhata/domain/account/owner-name';
import { DAY_MS } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { personNameKey } from '@jorakhata/domain/text/person-name';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { contacts, profiles } from '../books/records.table';
import { Database } from '../database/database';
import { type RateLimit, RateLimits } from '../http/rate-limits';

/** Counted against the books, so that neither a new code nor another number brings more tries. */
const TRIES: RateLimit[] = [
  { name: 'names in a day', limit: 5, windowMs: DAY_MS },
  { name: 'names in a quarter', limit: 15, windowMs: 90 * DAY_MS },
];

type Answer = Omit<NameAnswer, 'claimToken'>;

@Injectable()
export class NameCheck {
  constructor(
    private readonly database: Database,
    private readonly limits: RateLimits,
  ) {}

  /** The one whose owner or shop the answer names. It uses up a try of each that is checked. */
  async findNamed<User extends { userId: string }>(users: User[], answer: Answer): Promise<User> {
    let refusal = new Refusal('wrongName', 'That is not the owner’s or the shop’s name');
    for (const user of users) {
      try {
        for (const tries of TRIES) await this.limits.consume(tries, user.userId);
        if (await this.isNamed(user.userId, answer)) return user;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refusal = error;
      }
    }
    throw refusal;
  }

  private async isNamed(userId: string, { name, contactName }: Answer): Promise<boolean> {
    const { queries } = this.database;
    const [profile] = await queries.select().from(profiles).where(eq(profiles.ownerId, userId));
    const known = [profile?.name, profile?.businessName];
    if (!known.some((each) => each && soundsLikeName(name, each))) return false;
    if (!isEasyToGuess(name)) return true;

    const contactKey = personNameKey(contactName ?? name);
    if (contactKey === personNameKey(name)) return false;
    const people = await queries
      .select({ name: contacts.name })
      .from(contacts)
      .where(eq(contacts.ownerId, userId));
    return people.some((person) => personNameKey(person.name) === contactKey);
  }
}
