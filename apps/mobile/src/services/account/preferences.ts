import { PAPERS } from '@jorakhata/domain/ledger/pages/paper';
import { type Language, LANGUAGES } from '@jorakhata/domain/text/language';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { CopiedValues } from '@/database/storage/copied-values';
import { parseStored } from '@/database/storage/damage';
import type { CoreDevice } from '@/device/device';

const KEY = 'preferences/1';
const inTurn = pLimit(1);

const chosenSchema = z.object({
  language: z.enum(LANGUAGES).optional(),
  lockEnabled: z.boolean().optional(),
  /** What was last printed on, and in which language. */
  printing: z.object({ paper: z.enum(PAPERS), language: z.enum(LANGUAGES) }).optional(),
  /** Who is signed in. Without the keychain's session, it shows that the session was lost. */
  signedIn: z.object({ userId: z.string(), phone: z.string() }).optional(),
  /** Signed-out users whose books are still on the phone. */
  keptUserIds: z.array(z.string()).optional(),
});

/** Choices that belong to the phone, whoever is signed in. */
export type Preferences = z.infer<typeof chosenSchema> & {
  language: Language;
  lockEnabled: boolean;
};

function valuesOn(device: CoreDevice): CopiedValues {
  return new CopiedValues(device, { onError: (error) => device.crashes.report(error) });
}

/** It tries twice, because a phone can read a value as empty once, and 1.0.0 wrote no copy. */
async function readChosen(device: CoreDevice): Promise<Partial<Preferences> | undefined> {
  const read = (): Promise<Partial<Preferences> | undefined> =>
    valuesOn(device).read(
      [KEY],
      (text) => chosenSchema.safeParse(parseStored(text), { jitless: true }).data,
    );
  return (await read()) ?? read();
}

export function defaultPreferences(device: CoreDevice): Preferences {
  return { language: device.preferredLanguage, lockEnabled: false };
}

export async function loadPreferences(device: CoreDevice): Promise<Preferences> {
  const chosen = await readChosen(device);
  if (!chosen) {
    // On iOS the keychain outlives an uninstall and the lock setting does not.
    await device.tokens.clear();
    await valuesOn(device).write([[KEY, '{}']]);
  }
  return { ...defaultPreferences(device), ...chosen };
}

/** Only what was chosen is stored, so the language follows the phone's until the user picks one. */
export async function savePreferences(
  { device, preferences }: { device: CoreDevice; preferences: StoreApi<Preferences> },
  choice: Partial<Preferences>,
): Promise<void> {
  await inTurn(async () => {
    const chosen = { ...(await readChosen(device)), ...choice };
    await valuesOn(device).write([[KEY, JSON.stringify(chosen)]]);
  });
  preferences.setState(choice);
}
