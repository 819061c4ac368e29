import { paymentIn } from '@jorakhata/domain/documents/payment';
import { areDaysNear } from '@jorakhata/domain/trade/duplicates';
import { type OwnEarlierEntry, unpairedEntries } from '@jorakhata/domain/trade/earlier-entries';
import {
  commonParts,
  haveRivalFigures,
  isMergeable,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import { findPartyDocument } from '../books/party-documents';
import type { Queries } from '../database/database';
import { earlierLedgers } from './earlier-ledgers';
import type { WrittenRecord } from './written-pair';

/**
 * Both sides may have written an event before they linked, and one of them again afterwards. Given
 * the other side's `earlier` record of it, this finds the record that `later` only repeats.
 */
export async function findEarlierCounterpart(
  queries: Queries,
  earlier: WrittenRecord,
  later: WrittenRecord,
): Promise<WrittenRecord | undefined> {
  const [own, partners] = await earlierLedgers(queries, earlier.pairing);
  const row = own.find(({ id }) => id === earlier.document.id);
  const isAlike = ({ date, changePaisa }: OwnEarlierEntry, sign: 1 | -1): boolean =>
    sign * changePaisa === row?.changePaisa && areDaysNear(date, row.date);
  // If the partner's book is one such record short, the later one is what they had missed.
  if (unpairedEntries(own, partners).mine.some((each) => isAlike(each, 1))) return undefined;

  const { pairing } = later;
  for (const { id = '' } of partners.filter((each) => isAlike(each, -1))) {
    // A copy that was taken in has no goods, so it gives way together with its original.
    if (id === earlier.document.id) continue;
    // A record that was accepted under an earlier link is listed too, and does not repeat itself.
    if (id === later.document.id) continue;
    const document = await findPartyDocument(queries, pairing.me.userId, id);
    if (isMergeable(document) && holdsAllOf(document, later.document)) return { pairing, document };
  }
  return undefined;
}

function holdsAllOf(first: MergeableDocument, repeat: MergeableDocument): boolean {
  const holdsGoods = repeat.kind === 'entry' || repeat.kind === first.kind;
  const holdsMoney = paymentIn(first).paidPaisa >= paymentIn(repeat).paidPaisa;
  const isAlike = commonParts(first, repeat).length > 0 && !haveRivalFigures(first, repeat);
  return isAlike && holdsGoods && holdsMoney;
}
