import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { addressBook } from './adapters/address-book';
import { runInBackground } from './adapters/background-task';
import { biometrics } from './adapters/biometrics';
import { connectivityTo } from './adapters/connectivity';
import { crashReporter } from './adapters/crash-reporter';
import { DayPicker } from './adapters/DayPicker';
import { fileStore } from './adapters/file-store';
import { pickFile, sharer } from './adapters/files';
import { keepAwake } from './adapters/keep-awake';
import { messenger } from './adapters/messenger';
import { localNotifier } from './adapters/notifier';
import { photoPicker } from './adapters/photo-picker';
import { photoStore } from './adapters/photos';
import { speechRecognizer } from './adapters/speech';
import { storage, tokenStore } from './adapters/storage';
import { SwitcherGuard } from './adapters/SwitcherGuard';
import { whenIdle } from './adapters/when-idle';
import type { Device } from './device';

const buildSchema = z.object({
  apiUrl: z.url({
    protocol: /^https$/,
    error: 'Build the app with API_URL set to an https address',
  }),
  downloadUrl: z.url(),
  sentryDsn: z.string().optional(),
});

function randomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count));
}

export function realDevice(): Device {
  const { apiUrl, downloadUrl, sentryDsn } = buildSchema.parse(Constants.expoConfig?.extra);
  return {
    apiUrl,
    downloadUrl,
    now: Date.now,
    awakeMs: () => performance.now(),
    whenIdle,
    randomBytes,
    // Left to itself, this library draws on Math.random.
    randomUuid: () => uuid.v4({ random: [...randomBytes(16)] }),
    preferredLanguage: getLocales()[0].languageCode === 'bn' ? 'bn' : 'en',
    name: Constants.deviceName,
    storage,
    files: fileStore(Paths.document),
    cache: fileStore(Paths.cache),
    tokens: tokenStore,
    connectivity: connectivityTo(apiUrl),
    notifier: localNotifier(),
    photos: photoStore(),
    crashes: crashReporter(sentryDsn),
    photoPicker,
    speech: speechRecognizer,
    biometrics,
    messenger,
    addressBook,
    sharer,
    runInBackground,
    keepAwake,
    pickFile,
    DayPicker,
    SwitcherGuard,
  };
}
