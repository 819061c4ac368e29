import type { Language } from '@jorakhata/domain/text/language';
import { useEffect, useRef, useState } from 'react';
import type { SpeechProblem } from '@/device/device';
import { useDevice } from '@/providers/contexts';

interface Listening {
  isListening: boolean;
  /** Why the last try came to nothing. */
  problem?: SpeechProblem;
  start: () => void;
  stop: () => void;
}

export function useListening(language: Language, onTranscript: (text: string) => void): Listening {
  const { speech, crashes } = useDevice();
  const [state, setState] = useState<Pick<Listening, 'isListening' | 'problem'>>({
    isListening: false,
  });
  const isRunning = useRef(false);
  useEffect(() => () => speech.stop(), [speech]);

  function onEnd(problem?: SpeechProblem): void {
    isRunning.current = false;
    setState({ isListening: false, problem });
  }

  function start(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isListening: true });
    speech.start(language, { onTranscript, onEnd }).catch((error: unknown) => {
      crashes.report(error);
      onEnd('unavailable');
    });
  }

  return { ...state, start, stop: () => speech.stop() };
}
