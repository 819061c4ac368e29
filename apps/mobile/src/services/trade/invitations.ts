import type { Contact } from '@jorakhata/domain/ledger/contact';
import { changeOf } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Link } from '@jorakhata/domain/trade/link';
import { activeLinkOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { ownNumber } from '../account/own-number';
import { type Action, runAction } from '../action';
import type { ContactDetails } from '../ledger/contacts';
import type { ShopSession } from '../shop-session';

const CLOSED_AS = { decline: 'declined', withdraw: 'withdrawn', unlink: 'ended' } as const;

export function invite(shop: ShopSession, contactId: string): Promise<void> {
  return runAction(shop, (action) => {
    const partnerPhone = action.state.contact.get(contactId)?.phone;
    if (!partnerPhone) throw new Refusal('missingPhone', 'The contact has no phone number');
    if (partnerPhone === ownNumber(shop)) throw new Refusal('ownPhone', 'That is your own number');

    const id = shop.clock.newId();
    const record: Link = {
      id,
      updatedAt: shop.clock.now(),
      role: 'inviter',
      status: 'invited',
      contactId,
      partnerPhone,
      partnerHasCatalog: false,
      isStartAgreed: false,
    };
    return action.request(
      { action: 'invite', subjectId: id, path: '/links', body: { id, contactId } },
      [{ type: 'link', record }],
    );
  });
}

export function acceptInvitation(
  shop: ShopSession,
  linkId: string,
  contactId: string,
): Promise<void> {
  return runAction(shop, (action) => linkTo(action, linkId, contactId));
}

/** Accepts an invitation from someone who is not in the books yet. Gives their contact's id. */
export function acceptAsNewContact(
  shop: ShopSession,
  linkId: string,
  details: ContactDetails,
): Promise<string> {
  return runAction(shop, async (action) => {
    const id = shop.clock.newId();
    await action.save('contact', { ...details, id, archived: false });
    await linkTo(action, linkId, id);
    return id;
  });
}

/** Says that whoever answered the user's invitation is the contact that they meant. */
export function confirmInvitation(shop: ShopSession, linkId: string): Promise<void> {
  const path = `/links/${linkId}/confirm`;
  return runAction(shop, (action) => action.request({ action: 'link', subjectId: linkId, path }));
}

/** The sender is not told, and cannot invite again for a while. */
export function declineInvitation(shop: ShopSession, linkId: string): Promise<void> {
  return close(shop, linkId, 'decline');
}

export function withdrawInvitation(shop: ShopSession, linkId: string): Promise<void> {
  return close(shop, linkId, 'withdraw');
}

export function unlink(shop: ShopSession, linkId: string): Promise<void> {
  return close(shop, linkId, 'unlink');
}

/** Open invitations, to the user or from them, newest first. */
export function openInvitations({ link }: Pick<BooksState, 'link'>, role: Link['role']): Link[] {
  return [...link.values()]
    .filter((each) => each.status === 'invited' && each.role === role)
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

/** Leaves out any to a number that its contact no longer has, which the server is about to withdraw. */
export function standingInvitations(state: Pick<BooksState, 'link' | 'contact'>): Link[] {
  const sent = openInvitations(state, 'inviter').filter(
    ({ contactId = '', partnerPhone }) => state.contact.get(contactId)?.phone === partnerPhone,
  );
  return [...sent, ...openInvitations(state, 'invitee')];
}

export function isMineToAnswer({ role, isAnswered }: Link): boolean {
  return role === (isAnswered ? 'inviter' : 'invitee');
}

export function linkedContactIds(links: BooksState['link']): Set<string | undefined> {
  const active = [...links.values()].filter(({ status }) => status === 'active');
  return new Set(active.map(({ contactId }) => contactId));
}

/** The unlinked contact who has the inviter's number. */
export function knownInviter(state: BooksState, { partnerPhone }: Link): Contact | undefined {
  const linkedIds = linkedContactIds(state.link);
  return [...state.contact.values()].find(
    ({ id, phone }) => phone && phone === partnerPhone && !linkedIds.has(id),
  );
}

function linkTo(action: Action, linkId: string, contactId: string): Promise<void> {
  const path = `/links/${linkId}/accept`;
  return action.request({ action: 'link', subjectId: linkId, path, body: { contactId } });
}

function close(shop: ShopSession, linkId: string, how: keyof typeof CLOSED_AS): Promise<void> {
  return runAction(shop, (action) => {
    const link = action.state.link.get(linkId);
    if (!link) throw new Refusal('notFound', 'No such link');
    return action.request({ action: how, subjectId: linkId, path: `/links/${linkId}/${how}` }, [
      changeOf('link', { ...link, status: CLOSED_AS[how], partnerHasCatalog: false }),
    ]);
  });
}

/** A contact's active link, or else an open invitation either way. */
export function linkOrInvitation(state: BooksState, contactId: string): Link | undefined {
  const phone = state.contact.get(contactId)?.phone;
  return (
    activeLinkOf(state, contactId) ??
    standingInvitations(state).find((link) =>
      link.contactId ? link.contactId === contactId : phone && link.partnerPhone === phone,
    )
  );
}
