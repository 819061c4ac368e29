import type { Link } from '@jorakhata/domain/trade/link';
import { and, eq, or, sql } from 'drizzle-orm';
import { type Feed, isWithin } from '../books/feed';
import { profiles } from '../books/records.table';
import { users } from '../books/users.table';
import { links } from './links.table';

export const linkFeed: Feed<'link'> = async (queries, userId, span) => {
  const isInviter = eq(links.inviterId, userId);
  const rows = await queries
    .select({
      link: links,
      phone: users.phone,
      name: sql<string | null>`coalesce(${profiles.businessName}, ${profiles.name})`,
      hasCatalog: profiles.catalogPublished,
    })
    .from(links)
    .leftJoin(
      users,
      eq(users.id, sql`case when ${isInviter} then ${links.inviteeId} else ${links.inviterId} end`),
    )
    .leftJoin(profiles, eq(profiles.ownerId, users.id))
    .where(
      or(
        and(isInviter, isWithin(links.inviterVersion, span)),
        and(eq(links.inviteeId, userId), isWithin(links.inviteeVersion, span)),
      ),
    );

  return rows.map(({ link, phone, name, hasCatalog }) => {
    const { id, status, isStartAgreed, updatedAt } = link;
    const shared = {
      id,
      isStartAgreed,
      updatedAt,
      partnerHasCatalog: status === 'active' && hasCatalog === true,
    };
    const partnerName = name ?? undefined;

    if (link.inviterId !== userId) {
      const contactId = link.inviteeContactId ?? undefined;
      const record: Link = {
        ...shared,
        role: 'invitee',
        status,
        contactId,
        partnerName,
        partnerPhone: phone ?? undefined,
      };
      return { type: 'link', record, version: link.inviteeVersion ?? 0 };
    }
    const wasAccepted = link.inviteeContactId !== null;
    const record: Link = {
      ...shared,
      role: 'inviter',
      status: status === 'declined' ? 'invited' : status,
      contactId: link.inviterContactId,
      partnerName: wasAccepted ? partnerName : undefined,
      partnerPhone: link.inviteePhone ?? undefined,
    };
    return { type: 'link', record, version: link.inviterVersion ?? 0 };
  });
};
