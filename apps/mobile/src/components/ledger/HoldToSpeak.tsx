import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface HoldToSpeakProps {
  isListening: boolean;
  /** Steps back once there is an entry to confirm. */
  isMain: boolean;
  start: () => void;
  stop: () => void;
}

export function HoldToSpeak({ isListening, isMain, start, stop }: HoldToSpeakProps): ReactNode {
  const { t } = useTranslation();
  const ink = isMain ? 'bright' : 'primary';
  const wasHeld = useRef(false);

  function hold(): void {
    wasHeld.current = true;
    start();
  }

  /** A screen reader presses without holding, so its presses start and stop in turn. */
  function press(): void {
    if (wasHeld.current) wasHeld.current = false;
    else if (isListening) stop();
    else start();
  }

  return (
    <Pressable
      role="button"
      onPressIn={hold}
      onPressOut={stop}
      pressRetentionOffset={120}
      onPress={press}
      className="min-h-16 select-none flex-row items-center justify-center gap-2 overflow-hidden rounded-2xl bg-primary-tint px-3 active:opacity-80"
    >
      {isMain && <Gradient />}
      <Icon name={isListening ? 'pulse' : 'mic'} ink={ink} size={26} />
      <Text size="lead" bold ink={ink}>
        {t(isListening ? 'ledger.voice.listening' : 'ledger.voice.hold')}
      </Text>
    </Pressable>
  );
}
