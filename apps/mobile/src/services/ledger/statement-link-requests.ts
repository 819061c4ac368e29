import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { changeOf } from '@jorakhata/domain/sync/records';
import type { QueuedCall } from '@/database/tables';

export function shareLinkCall(record: StatementLink): QueuedCall {
  const { createdAt, updatedAt, revoked, ...body } = record;
  return {
    request: { action: 'share', subjectId: record.id, path: '/statements', body },
    expected: [{ type: 'statementLink', record }],
  };
}

export function revokeLinkCall(link: StatementLink): QueuedCall {
  return {
    request: { action: 'revoke', subjectId: link.id, path: `/statements/${link.token}/revoke` },
    expected: [changeOf('statementLink', { ...link, revoked: true })],
  };
}

/** The calls that resend a link to the server, and revoke it if it is revoked. */
export function callsToResendLink(link: StatementLink): QueuedCall[] {
  return link.revoked ? [shareLinkCall(link), revokeLinkCall(link)] : [shareLinkCall(link)];
}
