import type { Dealing } from '@jorakhata/domain/documents/document';
import { asOffered } from '@jorakhata/domain/trade/offer';
import type { QueuedCall } from '@/database/tables';

export function offerOf(document: Dealing, linkId: string): QueuedCall {
  const record = asOffered(document, linkId);
  return {
    request: {
      action: 'send',
      subjectId: record.id,
      path: '/links/orders',
      body: { document: record },
    },
    expected: [{ type: 'document', record }],
  };
}
