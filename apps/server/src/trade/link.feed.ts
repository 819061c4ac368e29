import { tradingName } from '@jorakhata/domain/account/profile';
import type { Link } from '@jorakhata/domain/trade/link';
import { and, eq, or, sql } from 'drizzle-orm';
import { type ChangeReader, isWithin } from '../books/feed';
import { profiles } from '../books/records.table';
import { users } from '../books/users.table';
import { links } from './links.table';

export const linkFeed: ChangeReader<'link'> = async (queries, userId, range) => {
  const isInviter = eq(links.inviterId, userId);
  const rows = await queries
    .select({ link: links, phone: users.phone, profile: profiles })
    .from(links)
    .leftJoin(
      users,
      eq(users.id, sql`case when ${isInviter} then ${links.inviteeId} else ${links.inviterId} end`),
    )
    .leftJoin(profiles, eq(profiles.ownerId, users.id))
    .where(
      or(
        and(isInviter, isWithin(links.inviterVersion, range)),
        and(eq(links.inviteeId, userId), isWithin(links.inviteeVersion, range)),
      ),
    );

  return rows.map(({ link, phone, profile }) => {
    const { id, status, isStartAgreed, updatedAt } = link;
    const role = link.inviterId === userId ? 'inviter' : 'invitee';
    const isNamed = role === 'invitee' || link.inviteeContactId !== null;
    const record: Link = {
      id,
      updatedAt,
      role,
      status: role === 'inviter' && status === 'declined' ? 'invited' : status,
      isStartAgreed,
      contactId: link[`${role}ContactId`] ?? undefined,
      partnerName: isNamed && profile ? tradingName(profile) : undefined,
      partnerPhone: (role === 'inviter' ? link.inviteePhone : phone) ?? undefined,
      partnerHasCatalog: status === 'active' && profile?.catalogPublished === true,
    };
    return { type: 'link', record, version: link[`${role}Version`] ?? 0 };
  });
};
