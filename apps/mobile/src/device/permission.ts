type Answer = () => Promise<{ granted: boolean }>;

/**
 * Requests only what is not yet granted. Android pauses the app for a request even when it shows
 * no question, which would end a held press and draw the lock's cover.
 */
export async function obtainPermission(check: Answer, request: Answer): Promise<boolean> {
  return (await check()).granted || (await request()).granted;
}
