import { beforeEach, expect, jest, test } from '@jest/globals';
import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speechRecognizer } from '@/device/adapters/speech';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: new (jest.requireActual('expo').EventEmitter)(),
}));

const answering = (granted) => jest.fn(async () => ({ granted }));
const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
const hold = () => speechRecognizer.start('bn', listener);
const hear = (transcript) => native.emit('result', { results: [{ transcript }] });

function fail(error) {
  native.emit('error', { error });
  native.emit('end');
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(native, {
    isRecognitionAvailable: () => true,
    getPermissionsAsync: answering(true),
    requestPermissionsAsync: answering(true),
    start: jest.fn(),
    stop: jest.fn(),
  });
});

test('the last words come after the button is let go, and no request interrupts the hold', async () => {
  await hold();
  expect(native.start).toHaveBeenCalledWith({ lang: 'bn-BD', interimResults: true });
  native.emit('audiostart');
  hear('করিমকে');
  speechRecognizer.stop();
  expect(native.stop).toHaveBeenCalledTimes(1);
  hear('করিমকে ২৫০ দিলাম');
  native.emit('result', { results: [] });
  native.emit('end');

  expect(listener.onTranscript.mock.calls.flat()).toEqual(['করিমকে', 'করিমকে ২৫০ দিলাম']);
  expect(listener.onEnd.mock.calls).toEqual([[undefined]]);
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a quick tap closes the microphone once it has opened, and counts as silence', async () => {
  await hold();
  speechRecognizer.stop();
  expect(native.stop).not.toHaveBeenCalled();
  native.emit('audiostart');
  expect(native.stop).toHaveBeenCalledTimes(1);
  fail(Platform.OS === 'ios' ? 'no-speech' : 'client');
  expect(listener.onEnd.mock.calls).toEqual([['silence']]);
});

test('a recogniser that ended by itself is not stopped again', async () => {
  await hold();
  native.emit('audiostart');
  hear('gave Karim 250');
  fail('no-speech');
  speechRecognizer.stop();
  expect(native.stop).not.toHaveBeenCalled();
  expect(listener.onEnd.mock.calls).toEqual([[undefined]]);
});

test.each([
  [true, 'silence'],
  [false, 'denied'],
])('the microphone stays shut after the permission dialog (granted: %s)', async (granted, end) => {
  native.getPermissionsAsync = answering(false);
  native.requestPermissionsAsync = async () => {
    speechRecognizer.stop();
    return { granted };
  };
  await hold();
  expect(native.start).not.toHaveBeenCalled();
  expect(listener.onEnd.mock.calls).toEqual([[end]]);
});

test.each([
  ['language-not-supported', 'language'],
  ['network', 'network'],
  ['service-not-allowed', 'unavailable'],
  ['client', 'unavailable'],
])('%s under a held button is told once, as %s', async (error, problem) => {
  await hold();
  fail(error);
  expect(listener.onEnd.mock.calls).toEqual([[problem]]);
});

test('an iPhone is tried whatever its own language, and an Android without the service is not', async () => {
  native.isRecognitionAvailable = () => false;
  await speechRecognizer.start('en', listener);
  hear('gave Karim 250');
  native.emit('end');
  expect(listener.onEnd.mock.calls).toEqual([[Platform.OS === 'ios' ? undefined : 'unavailable']]);
});
