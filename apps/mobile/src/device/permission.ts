type PermissionCall = () => Promise<{ granted: boolean }>;

/**
 * Requests a permission only if it is not yet granted. Android pauses the app for a request even
 * when it shows no dialog, which would end a long press and show the lock overlay.
 */
export async function obtainPermission(
  check: PermissionCall,
  request: PermissionCall,
): Promise<boolean> {
  return (await check()).granted || (await request()).granted;
}
