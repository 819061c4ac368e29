import { LANGUAGES } from '@jorakhata/domain/text/language';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { CoreDevice } from '@/device/device';

const KEY = 'preferences/1';

const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  lockEnabled: z.boolean(),
  /** Signed-out users whose books are still on the phone. */
  keptUserIds: z.array(z.string()).optional(),
});

/** Choices that belong to the phone, whoever is signed in. */
export type Preferences = z.infer<typeof preferencesSchema>;

async function readChosen(device: CoreDevice): Promise<Partial<Preferences> | undefined> {
  const [stored] = await device.storage.getMany([KEY]);
  return stored === undefined ? undefined : preferencesSchema.partial().parse(JSON.parse(stored));
}

export function defaultPreferences(device: CoreDevice): Preferences {
  return { language: device.preferredLanguage, lockEnabled: false };
}

export async function loadPreferences(device: CoreDevice): Promise<Preferences> {
  const chosen = await readChosen(device);
  if (!chosen) {
    // On iOS the keychain outlives an uninstall and the lock setting does not.
    await device.tokens.clear();
    await device.storage.setMany([[KEY, '{}']]);
  }
  return { ...defaultPreferences(device), ...chosen };
}

/** Only what was chosen is stored, so the language follows the phone's until the user picks one. */
export async function savePreferences(
  { device, preferences }: { device: CoreDevice; preferences: StoreApi<Preferences> },
  choice: Partial<Preferences>,
): Promise<void> {
  await device.storage.setMany([
    [KEY, JSON.stringify({ ...(await readChosen(device)), ...choice })],
  ]);
  preferences.setState(choice);
}
