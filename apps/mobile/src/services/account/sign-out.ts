import { type SignedInPhones, signedInPhonesSchema } from '@jorakhata/domain/account/access';
import { unsentCount } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import { parseReply, sendCommand } from '../api';
import { isExpectedError } from '../errors';
import type { ShopSession } from '../shop-session';
import type { Account } from './account';

/** What erasing this phone's books would lose: changes not sent yet, and those the server refused. */
export function onlyOnPhoneCount({ position, refused }: BooksState): number {
  return unsentCount(position) + refused.size;
}

/** Works offline too. The server then keeps a session whose token nobody holds any more. */
export async function signOut(account: Account, books: 'keep' | 'erase'): Promise<void> {
  const { shop } = account.state.getState();
  await account.leave(books);
  await shop?.api({ method: 'POST', path: '/auth/sign-out' }).catch((error: unknown) => {
    if (!isExpectedError(error)) throw error;
  });
}

export async function signOutOthers({ api }: ShopSession): Promise<void> {
  await sendCommand(api, { path: '/auth/sign-out-others' });
}

export async function fetchSignedInPhones({ api }: ShopSession): Promise<SignedInPhones> {
  return parseReply(signedInPhonesSchema, await api({ method: 'GET', path: '/auth/sessions' }));
}

export function signOutPhone({ api }: ShopSession, id: string): Promise<void> {
  return sendCommand(api, { path: `/auth/sessions/${id}/end` });
}
