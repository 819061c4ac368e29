import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
} from 'expo-speech-recognition';
import type { SpeechProblem, SpeechRecognizer } from '../device';

const LOCALES = { bn: 'bn-BD', en: 'en-IN' };

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'language',
  network: 'network',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
};

export const speechRecognizer: SpeechRecognizer = {
  async start(language, listener) {
    if (!recognition.isRecognitionAvailable()) return listener.onEnd('unavailable');
    if (!(await recognition.requestPermissionsAsync()).granted) return listener.onEnd('denied');

    let problem: SpeechProblem | undefined;
    const subscriptions = [
      recognition.addListener('result', ({ results }) =>
        listener.onTranscript(results[0]?.transcript ?? ''),
      ),
      recognition.addListener('error', ({ error }) => {
        problem = PROBLEMS[error] ?? 'unavailable';
      }),
      recognition.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        listener.onEnd(problem);
      }),
    ];
    recognition.start({ lang: LOCALES[language], interimResults: true });
  },

  stop: () => recognition.stop(),
};
