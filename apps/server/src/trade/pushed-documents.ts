import {
  type BookDocument,
  canBePrivate,
  isPartyDocument,
} from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { BooksTransaction } from '../books/books-transaction';
import { stores } from '../books/stores';
import { deliveryClashes } from './delivery-clashes';
import { noteSuspects } from './duplicate-suspects';
import { pairingsOf } from './link.store';
import { propose } from './proposing';
import { agreeStartIfBalanced } from './starting-balances';

interface Pushed {
  document: BookDocument;
  stored: BookDocument | undefined;
  isMeantForPartner: boolean;
}

/**
 * Stores a phone's documents. One that newly involves a linked contact becomes a proposal, whether
 * or not that phone knew of the link. Returns the refusals, by document id.
 */
export async function savePushedDocuments(
  transaction: BooksTransaction,
  ownerId: string,
  deviceId: string,
  pushed: readonly Pushed[],
): Promise<Map<string, Refusal>> {
  const contactIds = pushed
    .flatMap(({ document, stored }) => [contactOf(document), contactOf(stored)])
    .filter((id) => id !== undefined);
  const pairings = await pairingsOf(transaction.queries, ownerId, [...new Set(contactIds)]);
  transaction.requireLocks([...pairings.values()].map(({ partner }) => partner.userId));

  const own: BookDocument[] = [];
  const added = pushed.filter(({ stored }) => !stored).map(({ document }) => document);
  const refusals = await deliveryClashes(transaction.queries, ownerId, added);
  for (const { document, stored, isMeantForPartner } of pushed) {
    if (refusals.has(document.id)) continue;
    const contactId = contactOf(document);
    const pairing = contactId === contactOf(stored) ? undefined : pairings.get(contactId ?? '');
    if (isPartyDocument(document) && pairing) {
      // A note written before the phone knew of the link is private, so it is not sent.
      await propose(transaction, pairing, document, { withNote: isMeantForPartner }).catch(
        (error: unknown) => {
          if (!(error instanceof Refusal)) throw error;
          refusals.set(document.id, error);
        },
      );
    } else if (isPartyDocument(document) && !canBePrivate(document)) {
      refusals.set(document.id, new Refusal('notLinked', 'The contact is not linked'));
    } else {
      own.push(document);
    }
  }

  const write = added.length === pushed.length ? stores.document.add : stores.document.save;
  await write(transaction, ownerId, own, deviceId);
  for (const pairing of pairings.values()) {
    const { me, partner } = pairing;
    // These are edits of records from before the link.
    for (const edited of own.filter(isPartyDocument))
      if (edited.contactId === me.contactId)
        await noteSuspects(transaction, [me.userId, partner.userId], edited);
    await agreeStartIfBalanced(transaction, pairing);
  }
  return refusals;
}

function contactOf(document: BookDocument | undefined): string | undefined {
  return document && isPartyDocument(document) && !document.deleted
    ? document.contactId
    : undefined;
}
