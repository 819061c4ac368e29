import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
} from 'expo-speech-recognition';
import type { SpeechListener, SpeechProblem, SpeechRecognizer } from '../device';

const LOCALES = { bn: 'bn-BD', en: 'en-IN' };

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'language',
  network: 'network',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
};

let phase: 'idle' | 'asking' | 'listening' = 'idle';

export const speechRecognizer: SpeechRecognizer = {
  async start(language, listener) {
    if (!recognition.isRecognitionAvailable()) return listener.onEnd('unavailable');
    phase = 'asking';
    if (!(await recognition.requestPermissionsAsync()).granted) return listener.onEnd('denied');
    // Answering the permission dialog lifts the finger, and the microphone must not open after that.
    if (phase !== 'asking') return listener.onEnd('silence');

    phase = 'listening';
    relayTo(listener);
    recognition.start({ lang: LOCALES[language], interimResults: true });
  },

  stop() {
    if (phase === 'listening') recognition.stop();
    phase = 'idle';
  },
};

function relayTo(listener: SpeechListener): void {
  let hasHeard = false;
  const subscriptions = [
    recognition.addListener('result', ({ results: [best] }) => {
      if (!best?.transcript) return;
      hasHeard = true;
      listener.onTranscript(best.transcript);
    }),
    // When iOS cannot create its recogniser, no `end` follows the error.
    recognition.addListener('error', ({ error }) => finish(PROBLEMS[error] ?? 'unavailable')),
    recognition.addListener('end', () => finish('silence')),
  ];

  function finish(problem: SpeechProblem): void {
    phase = 'idle';
    for (const subscription of subscriptions) subscription.remove();
    listener.onEnd(hasHeard && problem === 'silence' ? undefined : problem);
  }
}
