const pending = new Set<Promise<void>>();

/** Notes an alert that is being raised or scheduled. It must handle its own errors. */
export function trackAlert(raising: Promise<void>): void {
  pending.add(raising);
  void raising.then(() => pending.delete(raising));
}

/** A background task waits for this, because the system may stop the app as soon as the task ends. */
export async function alertsRaised(): Promise<void> {
  await Promise.all(pending);
}
