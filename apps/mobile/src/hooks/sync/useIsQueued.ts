import { queuedActionOn } from '@/database/selectors';
import { useBooks } from '../useBooks';

/** Whether something that the user did to a record is still on its way to the server. */
export function useIsQueued(subjectId = ''): boolean {
  return useBooks((state) => queuedActionOn(state, subjectId) !== undefined);
}
