import { type EarlierBooks, earlierBooksSchema } from '@jorakhata/domain/account/access';
import type { NumberChange } from '@jorakhata/domain/account/sign-in';
import { parseReply, sendCommand } from '../api';
import type { SyncContext } from '../sync/context';

/** The account's number as last heard. It may no longer be the one that this phone signed in with. */
export function ownNumber(
  { phone, books }: SyncContext,
  { position } = books.state.getState(),
): string | null {
  return position.account ? position.account.phone : phone;
}

export function changeNumber({ api }: SyncContext, body: NumberChange): Promise<void> {
  return sendCommand(api, { path: '/account/number/change', body });
}

export async function fetchEarlierBooks({ api }: SyncContext): Promise<EarlierBooks> {
  const reply = await api({ method: 'GET', path: '/account/number/earlier' });
  return parseReply(earlierBooksSchema, reply);
}
