import { getDocumentAsync } from 'expo-document-picker';
import { connectivityTo } from '@/device/adapters/connectivity';
import { photoPicker } from '@/device/adapters/photo-picker';
import { whenIdle } from '@/device/adapters/when-idle';
import type { Device, SpeechListener } from '@/device/device';
import { cache, files, photos, storage, tokens } from './browser-stores';
import { handOver, keepAwake, notifier, switches } from './panel';
import { apiUrl } from './tab';

let listening: SpeechListener | undefined;

/** Stand-ins for what a browser lacks. The camera, the photo picker and connectivity are real. */
export const browserDevice: Device = {
  apiUrl,
  downloadUrl: location.origin,
  now: () => Date.now(),
  awakeMs: () => performance.now(),
  whenIdle,
  randomUuid: () => crypto.randomUUID(),
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  preferredLanguage: navigator.language.startsWith('bn') ? 'bn' : 'en',
  storage,
  files,
  cache,
  tokens,
  photos,
  notifier,
  photoPicker,
  connectivity: connectivityTo(apiUrl),
  crashes: { report: (error) => reportError(error) },
  SwitcherGuard: () => null,
  runInBackground: () => Promise.resolve(),
  keepAwake,

  speech: {
    start(_, listener) {
      const { denied, spoken } = switches.getState();
      listening = denied.includes('microphone') ? undefined : listener;
      return Promise.resolve(listening ? listener.onTranscript(spoken) : listener.onEnd('denied'));
    },
    stop() {
      listening?.onEnd(switches.getState().spoken ? undefined : 'silence');
      listening = undefined;
    },
  },

  biometrics: {
    support: () => Promise.resolve(switches.getState().biometrics),
    unlock: () => Promise.resolve(switches.getState().unlocking),
  },

  messenger: {
    composeSms: (to, text) => handOver({ via: 'sms', to, text }),
    composeWhatsApp: (to, text) => handOver({ via: 'whatsapp', to, text }),
    hasWhatsApp: () => Promise.resolve(switches.getState().hasWhatsApp),
  },

  addressBook: {
    pick: () =>
      Promise.resolve(
        switches.getState().denied.includes('contacts')
          ? 'denied'
          : { name: 'Abdul Mannan', phones: ['+880 1700-000041', '01700 000042'] },
      ),
  },

  sharer: {
    shareText: (text) => handOver({ via: 'share', text }),
    print: (html) => handOver({ via: 'print', text: html }),
    sharePdf: (name, html) => handOver({ via: 'print', to: name, text: html }),
    forgetFile: () => undefined,
    async shareFile({ name, mimeType, write }) {
      const parts: BlobPart[] = [];
      await write((bytes) => parts.push(bytes));
      const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        size: file.size,
        bytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },

  // In a browser, expo-camera scales corners by the wrong sides and ignores the preview's cropping.
  placeInPreview(corner) {
    const video = document.querySelector('video');
    if (!video) return corner;
    const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
    const x = (corner.x * videoWidth) / clientHeight;
    const y = (corner.y * clientWidth) / videoHeight;
    const zoom = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
    return {
      x: clientWidth / 2 + (x - videoWidth / 2) * zoom,
      y: clientHeight / 2 + (y - videoHeight / 2) * zoom,
    };
  },

  DayPicker: ({ label, value, min, max, onDone }) => (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={min ?? '1900-01-01'}
      max={max}
      style={{ padding: 12, borderRadius: 12 }}
      onChange={({ target }) => target.value && target.validity.valid && onDone(target.value)}
    />
  ),
};
