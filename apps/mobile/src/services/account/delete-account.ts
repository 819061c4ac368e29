import { deletionAnswerSchema } from '@jorakhata/domain/account/deletion';
import { connect } from '../api';
import { isExpected } from '../explain';
import type { ShopSession } from '../shop-session';

/** Removes the user from the server. It is never queued: the user has to see that it was done. */
export async function deleteAccount({ api }: ShopSession): Promise<void> {
  await api({ method: 'POST', path: '/account/delete' });
}

/** True only if the server confirms the deletion. An unknown account may just have been lost. */
export async function wasDeleted(apiUrl: string, userId: string): Promise<boolean> {
  try {
    const reply = await connect(apiUrl)({
      method: 'POST',
      path: '/account/was-deleted',
      body: { userId },
    });
    return deletionAnswerSchema.parse(reply).isDeleted;
  } catch (error) {
    if (!isExpected(error)) throw error;
    return false;
  }
}
