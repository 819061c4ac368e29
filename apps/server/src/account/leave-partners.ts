import { and, isNull, or, eq } from 'drizzle-orm';
import type { Writing } from '../books/writing';
import { linksOf, pairingOf, saveLinks } from '../links/link.store';
import { type LinkRow, links } from '../links/links.table';
import { endLink } from '../links/unlinking';

/** Ends the links of a user who is being deleted. Each partner keeps their own side of them. */
export async function leavePartners(writing: Writing, userId: string): Promise<void> {
  const { queries, now } = writing;
  const own = await linksOf(queries, userId);
  writing.include(own.flatMap(({ inviterId, inviteeId }) => [inviterId, inviteeId]));
  for (const pairing of own.flatMap((link) => pairingOf(link, userId) ?? [])) {
    await endLink(writing, pairing);
  }

  const hasNobodyElse = or(
    and(eq(links.inviterId, userId), isNull(links.inviteeId)),
    and(eq(links.inviteeId, userId), isNull(links.inviterId)),
  );
  await queries.delete(links).where(hasNobodyElse);

  // Any news of an invitation that the user never took would tell its sender that they had an account.
  const known = (await linksOf(queries, userId)).filter(
    ({ inviterId, inviteeContactId }) => inviterId === userId || inviteeContactId !== null,
  );
  await saveLinks(
    writing,
    known.map((link): LinkRow => ({
      ...link,
      status: link.status === 'invited' ? 'withdrawn' : link.status,
      inviteePhone: link.inviteeId === userId ? null : link.inviteePhone,
      updatedAt: now,
    })),
  );
}
