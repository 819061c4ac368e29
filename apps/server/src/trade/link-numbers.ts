import type { Contact } from '@jorakhata/domain/ledger/contact';
import { mergeEdit } from '@jorakhata/domain/sync/field-edits';
import { and, eq, inArray } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import type { UserContact } from '../books/party-documents';
import { type Addressed, phoneOfUser } from '../books/phone-owner';
import { stores } from '../books/stores';
import {
  isAnswered,
  linksOf,
  pairingOf,
  saveLinks,
  UNANSWERED_STATUSES,
  withdrawn,
} from './link.store';
import { type LinkRow, links } from './links.table';
import { proposals } from './proposals.table';
import { endLink } from './unlinking';

/**
 * Puts a user's present number on their invitations, and on all their links with those to whom
 * they are linked now. A former partner is not told it.
 */
export async function showNumberToPartners(
  transaction: BooksTransaction,
  userId: string,
): Promise<void> {
  const { queries, now } = transaction;
  const phone = await phoneOfUser(queries, userId);
  const own = await linksOf(queries, userId);
  const partnerOf = ({ inviterId, inviteeId }: LinkRow): string | null =>
    inviterId === userId ? inviteeId : inviterId;
  const ownField = ({ inviterId }: LinkRow): 'inviterPhone' | 'inviteePhone' =>
    inviterId === userId ? 'inviterPhone' : 'inviteePhone';
  const partnerIds = new Set(own.filter(({ status }) => status === 'active').map(partnerOf));

  const changed = own.flatMap((link): LinkRow[] => {
    const field = ownField(link);
    const isOwnInvitation = link.inviterId === userId && UNANSWERED_STATUSES.includes(link.status);
    if (isOwnInvitation && phone && link.inviteePhone === phone) return [withdrawn(link, now)];
    const isShown = isOwnInvitation || partnerIds.has(partnerOf(link));
    return isShown && link[field] !== phone ? [{ ...link, [field]: phone }] : [];
  });
  if (changed.length === 0) return;
  await saveLinks(transaction, changed);

  for (const { partner } of own.flatMap((link) => pairingOf(link, userId) ?? [])) {
    const shown = own
      .filter((link) => partnerOf(link) === partner.userId)
      .map((link) => link[ownField(link)]);
    await renumberContact(transaction, partner, shown, phone);
  }
}

/** Keeps reminders from the old number's next holder. A contact with some other number keeps it. */
async function renumberContact(
  transaction: BooksTransaction,
  { userId, contactId }: UserContact,
  oldPhones: readonly (string | null)[],
  phone: string | null,
): Promise<void> {
  const [stored] = await stores.contact.byIds(transaction.queries, userId, [contactId]);
  const was = { phone: stored?.record.phone ?? null };
  if (!stored || was.phone === phone || !oldPhones.includes(was.phone)) return;

  const record = { ...stored.record, phone: phone ?? undefined };
  const { fieldTimes } = mergeEdit(
    { ...stored, ...stored.editLog },
    { record, was, isHousekeeping: true },
  );
  const logged = { ...record, editLog: { fieldTimes } };
  await stores.contact.save(transaction, userId, [logged]);
}

/** Replaces a user's unanswered invitations with ones that wait for the number's next holder. */
export async function reissueInvitations(
  transaction: BooksTransaction,
  { userId, phone, since }: Addressed,
): Promise<void> {
  const unanswered = (await linksOf(transaction.queries, userId)).filter(
    (link) =>
      link.inviteePhone === phone &&
      link.status === 'invited' &&
      !isAnswered(link) &&
      link.updatedAt >= since,
  );
  await saveLinks(
    transaction,
    unanswered.flatMap((link) => [
      withdrawn(link, transaction.now),
      { ...link, id: transaction.newId(), inviteeId: null, updatedAt: transaction.now },
    ]),
  );
}

/**
 * Withdraws the invitations that went to a number which their contact no longer has. If a stranger
 * was quick to accept one, its link ends, unless the two have agreed on something since.
 */
export async function withdrawMisaddressed(
  transaction: BooksTransaction,
  userId: string,
  renumbered: readonly Contact[],
): Promise<void> {
  if (renumbered.length === 0) return;
  const { queries, now } = transaction;
  const misaddressed = (await linksOf(queries, userId, eq(links.inviterId, userId))).filter(
    (link) =>
      renumbered.some(
        ({ id, phone }) => id === link.inviterContactId && phone !== link.inviteePhone,
      ),
  );
  for (const link of misaddressed) {
    const pairing = pairingOf(link, userId);
    const isAgreed = and(
      eq(proposals.linkId, link.id),
      inArray(proposals.status, ['accepted', 'promised']),
    );
    if (UNANSWERED_STATUSES.includes(link.status))
      await saveLinks(transaction, [withdrawn(link, now)]);
    else if (pairing && (await queries.$count(proposals, isAgreed)) === 0)
      await endLink(transaction, pairing);
  }
}
