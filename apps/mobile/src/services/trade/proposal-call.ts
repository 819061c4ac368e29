import { asProposed, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { ProposalRequest } from '@jorakhata/domain/trade/answers';
import type { Link } from '@jorakhata/domain/trade/link';
import { activeLinkOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { QueuedCall } from '@/database/tables';

export function proposalCallOf(
  document: PartyDocument,
  linkId: string,
  units?: ProposalRequest['units'],
): QueuedCall {
  const record = asProposed(document, linkId);
  return { request: sendRequestOf(record, units), expected: [{ type: 'document', record }] };
}

export function sendRequestOf(
  document: PartyDocument,
  units?: ProposalRequest['units'],
): QueuedCall['request'] {
  return {
    action: 'send',
    subjectId: document.id,
    path: '/links/orders',
    body: { document, units },
  };
}

/** The link that a save goes through. A record that was the contact's before the link stays private. */
export function linkForSave(
  state: BooksState,
  contactId: string | undefined,
  edited?: Partial<Pick<PartyDocument, 'contactId' | 'deleted' | 'linkState'>>,
): Link | undefined {
  const staysPrivate =
    edited && !edited.deleted && !edited.linkState && edited.contactId === contactId;
  return staysPrivate ? undefined : activeLinkOf(state, contactId);
}
