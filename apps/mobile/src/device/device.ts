import type { Day, Instant } from '@jorakhata/domain/calendar';
import type { PageSize } from '@jorakhata/domain/ledger/pages/paper';
import type { Point } from '@jorakhata/domain/stock/barcode/finder';
import type { Language } from '@jorakhata/domain/text/language';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** No call is atomic across keys, and no value may be large. */
export interface KeyValueStore {
  getMany(keys: readonly string[]): Promise<(string | undefined)[]>;
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** A file for each value. A stopped write can cut one short. */
export interface FileStore extends KeyValueStore {
  /** Adds to a value, or starts it. That costs much less than a new file. */
  append(key: string, text: string): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | undefined>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A hint of when to try again. Only a request's own result says whether the server answers. */
export interface Connectivity {
  onChange(listener: () => void): Unsubscribe;
}

/** `path` is the app's own link to open when the notification is tapped, such as `product/ID`. */
export interface Notifier {
  /** Asks the user the first time, and afterwards only reports their answer. */
  requestPermission(): Promise<boolean>;
  /** Replaces whatever is scheduled under the id. */
  schedule(id: string, at: Instant, title: string, body: string, path?: string): Promise<void>;
  cancel(id: string): Promise<void>;
  notifyNow(title: string, body: string, path?: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}

/** JPEGs in base64, by id. */
export interface PhotoStore {
  write(id: string, jpeg: string): Promise<void>;
  read(id: string): Promise<string | undefined>;
  /** An address that an image view can show, if the photo is on this phone. */
  uriOf(id: string): Promise<string | undefined>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** From the gallery, or nothing if the user backed out. */
  choose(): Promise<Picture | undefined>;
  /** A small JPEG in base64, or nothing if this phone cannot read the picture. */
  shrink(picture: Picture): Promise<string | undefined>;
}

export type SpeechProblem = 'denied' | 'unavailable' | 'language' | 'network' | 'silence';

export interface SpeechListener {
  onTranscript(text: string): void;
  /** Called once, also when the recogniser stops by itself. */
  onEnd(problem?: SpeechProblem): void;
}

export interface SpeechRecognizer {
  start(language: Language, listener: SpeechListener): Promise<void>;
  stop(): void;
}

export interface Biometrics {
  support(): Promise<'face' | 'fingerprint' | 'notEnrolled' | 'unavailable'>;
  /** Falls back to the passcode. `impossible` means that the phone no longer has any screen lock. */
  unlock(prompt: string): Promise<'unlocked' | 'failed' | 'impossible'>;
}

/** Opens another app with the message ready. Whether it was then sent is not known. */
export interface Messenger {
  composeSms(phone: string | undefined, text: string): Promise<void>;
  hasWhatsApp(): Promise<boolean>;
  composeWhatsApp(phone: string | undefined, text: string): Promise<void>;
}

export interface AddressBook {
  pick(): Promise<{ name: string; phones: string[] } | 'denied' | undefined>;
}

export type AppendBytes = (bytes: Uint8Array<ArrayBuffer>) => void;

/** A file that is written a piece at a time, so it need not fit in memory. */
export interface FileToWrite {
  name: string;
  mimeType: string;
  write: (append: AppendBytes) => Promise<void>;
}

export interface Sharer {
  shareText(text: string): Promise<void>;
  shareFile(file: FileToWrite): Promise<void>;
  /** Deletes the last shared file, which is kept for the other app to read. */
  forgetFile(): void;
  sharePdf(name: string, html: string, size: PageSize): Promise<void>;
  /** On A4 by default. Android's dialog ignores the size, and has the user choose one. */
  print(html: string, size?: PageSize): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface DayPickerProps {
  label: string;
  value: Day;
  min?: Day;
  max?: Day;
  onDone: (picked: Day | undefined) => void;
}

export interface CrashReporter {
  report(error: unknown): void;
}

/** What the books and sync need. None of it draws anything, so they also run in Node. */
export interface CoreDevice {
  apiUrl: string;
  now(): Instant;
  /** A steady count of milliseconds. It may stand still in deep sleep, and begins anew at a restart. */
  awakeMs(): number;
  /** Resolves once the screen has nothing left to draw. */
  whenIdle(): Promise<void>;
  /** `randomUuid` and `randomBytes` must be cryptographically secure. */
  randomUuid(): string;
  randomBytes(count: number): Uint8Array;
  preferredLanguage: Language;
  /** What the list of signed-in phones calls this one. */
  name?: string;
  storage: KeyValueStore;
  /** Second copies of some of `storage`, which outlive its loss. */
  files: FileStore;
  /** No backup or transfer to another phone includes this, and the phone may empty it at any time. */
  cache: FileStore;
  tokens: TokenStore;
  connectivity: Connectivity;
  notifier: Notifier;
  photos: PhotoStore;
  sharer: Pick<Sharer, 'forgetFile'>;
  crashes: CrashReporter;
}

/** All that the app takes from outside. An entry point hands it in. */
export interface Device extends CoreDevice {
  /** Where someone who is invited can get the app. */
  downloadUrl: string;
  photoPicker: PhotoPicker;
  speech: SpeechRecognizer;
  biometrics: Biometrics;
  messenger: Messenger;
  addressBook: AddressBook;
  sharer: Sharer;
  /** Has the system run the work now and then while the app is closed. Call it at every launch. */
  runInBackground(work: () => Promise<void>): Promise<void>;
  /** Keeps the screen on until the result is called. A phone that sleeps pauses the app. */
  keepAwake(): Unsubscribe;
  pickFile(): Promise<PickedFile | undefined>;
  /** For a camera that does not give a barcode's corners in its preview's points, as phones do. */
  placeInPreview?: (corner: Point) => Point;
  /** Shows the platform's calendar for as long as it is mounted. */
  DayPicker: ComponentType<DayPickerProps>;
  /** While mounted, blanks the app in the app switcher where the lock overlay would be too late. */
  SwitcherGuard: ComponentType;
}
