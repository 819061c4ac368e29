import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechListener, SpeechProblem, SpeechRecognizer } from '../device';
import { obtainPermission } from '../permission';

const LOCALES = { bn: 'bn-BD', en: 'en-IN' };

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'language',
  network: 'network',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
};

/** Aborted when the button is let go. */
let buttonPress: AbortController | undefined;

export const speechRecognizer: SpeechRecognizer = {
  async start(language, listener) {
    // iOS answers for the phone's own language, which may be one that it cannot listen in.
    if (Platform.OS === 'android' && !recognition.isRecognitionAvailable())
      return listener.onEnd('unavailable');

    buttonPress = new AbortController();
    const released = buttonPress.signal;
    const isAllowed = await obtainPermission(
      () => recognition.getPermissionsAsync(),
      () => recognition.requestPermissionsAsync(),
    );
    if (!isAllowed) return listener.onEnd('denied');
    // Answering the permission dialog lifts the finger, and the microphone must not open after that.
    if (released.aborted) return listener.onEnd('silence');

    forwardEvents(listener, released);
    recognition.start({ lang: LOCALES[language], interimResults: true });
  },

  stop: () => buttonPress?.abort(),
};

function forwardEvents(listener: SpeechListener, released: AbortSignal): void {
  let hasHeard = false;
  const stop = (): void => recognition.stop();
  const subscriptions = [
    // Stop only after audio starts: on iOS an earlier stop leaves the microphone open.
    recognition.addListener('audiostart', () =>
      released.aborted ? stop() : released.addEventListener('abort', stop),
    ),
    recognition.addListener('result', ({ results: [best] }) => {
      if (!best?.transcript) return;
      hasHeard = true;
      listener.onTranscript(best.transcript);
    }),
    // When iOS cannot create its recogniser, no `end` follows the error.
    recognition.addListener('error', ({ error }) => {
      // Android reports a `client` error when it is stopped while not listening.
      const isFromStop = error === 'client' && released.aborted;
      finish(isFromStop ? 'silence' : (PROBLEMS[error] ?? 'unavailable'));
    }),
    recognition.addListener('end', () => finish('silence')),
  ];

  function finish(problem: SpeechProblem): void {
    released.removeEventListener('abort', stop);
    for (const subscription of subscriptions) subscription.remove();
    listener.onEnd(hasHeard && problem === 'silence' ? undefined : problem);
  }
}
