import { needsMyAnswer } from '@jorakhata/domain/trade/lifecycle';
import assert from 'node:assert/strict';
import type { ShopSession } from '@/services/shop-session';
import { acceptSeveral } from '@/services/trade/answers';
import {
  acceptInvitation,
  confirmInvitation,
  invite,
  openInvitations,
} from '@/services/trade/invitations';

/** One user invites their contact, and the other accepts with theirs. Gives the link's id. */
export async function linkContacts(
  inviter: ShopSession,
  inviteeContactId: string,
  invitee: ShopSession,
  inviterContactId: string,
): Promise<string> {
  await invite(inviter, inviteeContactId);
  for (const { sync } of [inviter, invitee]) await sync.once();
  const invitations = openInvitations(invitee.books.state.getState(), 'invitee');
  const invitation = invitations.find(({ partnerPhone }) => partnerPhone === inviter.phone);
  assert.ok(invitation, 'The invitation did not arrive');
  await acceptInvitation(invitee, invitation.id, inviterContactId);
  for (const { sync } of [invitee, inviter]) await sync.once();
  if (inviter.books.state.getState().link.get(invitation.id)?.isAnswered) {
    await confirmInvitation(inviter, invitation.id);
    for (const { sync } of [inviter, invitee]) await sync.once();
  }
  return invitation.id;
}

export async function acceptAllFrom(author: ShopSession, receiver: ShopSession): Promise<void> {
  for (const { sync } of [author, receiver]) await sync.once();
  const open = [...receiver.books.state.getState().openProposals.values()];
  await acceptSeveral(receiver, open.filter(needsMyAnswer));
  for (const { sync } of [receiver, author]) await sync.once();
}
