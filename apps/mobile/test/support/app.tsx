import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { SwitcherGuard } from '@/device/adapters/SwitcherGuard';
import type { Device } from '@/device/device';
import { translatorFor } from '@/language/i18n';
import { App } from '@/navigation/App';
import { Account } from '@/services/account/account';
import type { NodeDevice } from '../../../../dev/stand-ins/node-device';
import type { Phone } from '../../../../test/support/phones';

export const API_URL = process.env.TEST_API_URL;
export const t = translatorFor('en');

const opening = jest.spyOn(Account.prototype, 'open');

configure({ asyncUtilTimeout: 60_000 });
setupAllComponents();

beforeEach(() => {
  registerCSS(process.env.TEST_CSS, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  // Storage and sync answer in their own time, as on a phone, so updates also come outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await Promise.all(opening.mock.results.splice(0).map(({ value }) => value));
  for (const account of opening.mock.contexts.splice(0)) {
    await account.close();
    expect(account.device.reported.splice(0)).toEqual([]);
  }
});

/** Starts the whole app, as a link such as `contact/ID` would. */
export function launch(core: NodeDevice, path = '') {
  const device: Device = {
    ...core,
    photoPicker: { choose: async () => undefined, shrink: async () => '/9j/2Q==' },
    speech: { start: async (_, listener) => listener.onEnd('unavailable'), stop() {} },
    biometrics: { support: async () => 'fingerprint', unlock: async () => 'failed' },
    messenger: { hasWhatsApp: async () => true, async composeSms() {}, async composeWhatsApp() {} },
    addressBook: { pick: async () => undefined },
    sharer: {
      async shareText() {},
      async shareFile() {},
      async sharePdf() {},
      forgetFile() {},
      async print() {},
    },
    async runInBackground() {},
    keepAwake: () => () => {},
    pickFile: async () => undefined,
    DayPicker: () => null,
    SwitcherGuard,
  };
  jest.mocked(Linking.getInitialURL).mockReturnValue(`jorakhata://${path}`);
  render(<App device={device} />);
  return device;
}

export async function launchSignedIn(phone: Phone, path?: string) {
  await phone.books.idle();
  await phone.device.tokens.write(JSON.stringify(phone.session));
  launch(phone.device, path);
}

/** Covered screens and tabs are hidden, so they do not count. */
export const sees = (text: string | RegExp) => screen.findAllByText(text, { exact: false });

export async function tap(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
