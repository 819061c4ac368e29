import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Link } from '@jorakhata/domain/trade/link';
import { act } from '../action';
import type { Khata } from '../khata';

export function invite(khata: Khata, contactId: string): Promise<void> {
  return act(khata, (action) => {
    const partnerPhone = action.state.contact.get(contactId)?.phone;
    if (!partnerPhone) throw new Refusal('missingPhone', 'The contact has no phone number');
    if (partnerPhone === khata.phone) throw new Refusal('ownPhone', 'That is your own number');

    const id = khata.clock.newId();
    const record: Link = {
      id,
      updatedAt: khata.clock.now(),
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

export function acceptInvitation(khata: Khata, linkId: string, contactId: string): Promise<void> {
  const request = {
    action: 'link',
    subjectId: linkId,
    path: `/links/${linkId}/accept`,
    body: { contactId },
  };
  return act(khata, (action) => action.request(request));
}
