import type { Khata } from '../khata';

/** Removes the user from the server. It is never queued: the user has to see that it was done. */
export async function deleteAccount({ api }: Khata): Promise<void> {
  await api({ method: 'POST', path: '/account/delete' });
}
