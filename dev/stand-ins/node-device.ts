import { randomBytes, randomUUID } from 'node:crypto';
import type { CoreDevice, PhotoStore, TokenStore } from '@/device/device';
import { MemoryStorage } from './memory-storage';
import { RecordingNotifier } from './recording-notifier';

export interface NodeDevice extends CoreDevice {
  storage: MemoryStorage;
  files: MemoryStorage;
  cache: MemoryStorage;
  notifier: RecordingNotifier;
  reported: unknown[];
}

/** A phone with no screen, for tests, benchmarks and demos. Replace a member to inject a fault. */
export function nodeDevice(apiUrl: string): NodeDevice {
  const reported: unknown[] = [];
  return {
    apiUrl,
    now: () => Date.now(),
    awakeMs: () => performance.now(),
    whenIdle: () => Promise.resolve(),
    randomUuid: randomUUID,
    randomBytes,
    preferredLanguage: 'en',
    storage: new MemoryStorage(),
    files: new MemoryStorage(),
    cache: new MemoryStorage(),
    tokens: memoryTokens(),
    connectivity: { onChange: () => () => undefined },
    notifier: new RecordingNotifier(),
    photos: memoryPhotos(),
    sharer: { forgetFile: () => undefined },
    crashes: { report: (error) => void reported.push(error) },
    reported,
  };
}

function memoryTokens(): TokenStore {
  let stored: string | undefined;
  const store = (secret?: string): Promise<void> => Promise.resolve(void (stored = secret));
  return { read: () => Promise.resolve(stored), write: store, clear: store };
}

function memoryPhotos(): PhotoStore {
  const photos = new Map<string, string>();
  return {
    write: (id, jpeg) => Promise.resolve(void photos.set(id, jpeg)),
    read: (id) => Promise.resolve(photos.get(id)),
    uriOf: (id) =>
      Promise.resolve(photos.has(id) ? `data:image/jpeg;base64,${photos.get(id)}` : undefined),
    remove: (id) => Promise.resolve(void photos.delete(id)),
    ids: () => Promise.resolve([...photos.keys()]),
  };
}
