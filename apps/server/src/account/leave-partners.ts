import { and, eq, isNull, or } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { linksOf, pairingOf, saveLinks } from '../trade/link.store';
import { type LinkRow, links } from '../trade/links.table';
import { endLink } from '../trade/unlinking';

/** Ends the links of a user who is being deleted. Each partner keeps their own side of them. */
export async function leavePartners(transaction: BooksTransaction, userId: string): Promise<void> {
  const { queries, now } = transaction;
  const own = await linksOf(queries, userId);
  transaction.include(own.flatMap(({ inviterId, inviteeId }) => [inviterId, inviteeId]));
  for (const pairing of own.flatMap((link) => pairingOf(link, userId) ?? [])) {
    await endLink(transaction, pairing);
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
    transaction,
    known.map((link): LinkRow => ({
      ...link,
      status: link.status === 'invited' ? 'withdrawn' : link.status,
      inviteePhone: link.inviteeId === userId ? null : link.inviteePhone,
      updatedAt: now,
    })),
  );
}
