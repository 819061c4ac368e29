import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCameraAccess } from '@/hooks/stock/useCameraAccess';
import { toast } from '@/hooks/toast';
import { Pill } from '../../ui/Pill';
import { CameraTrouble } from './CameraTrouble';
import { TypedCode } from './TypedCode';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  /** Called once for each showing of a code, and for each one typed. */
  onCode: (code: string) => void;
  /** What the last code did, such as "Soybean oil 1 L added". */
  status?: string;
  /** Lets codes pass uncounted. One that is still in view afterwards is not counted either. */
  isPaused?: boolean;
  isTall?: boolean;
}

/** The camera, open for item after item. Without it, the code is typed. */
export function Scanner({ onCode, status, isPaused, isTall }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const [isTyping, setTyping] = useState(false);

  function take(code: string | undefined): void {
    if (isPaused) return;
    if (code === undefined) return toast.problem(t('stock.scanner.notAProductCode'));
    void impactAsync(ImpactFeedbackStyle.Medium);
    onCode(code);
  }

  const outcome = status ? <Pill tone="toward" icon="checkmark" label={status} /> : undefined;

  if (camera.access === 'refused' || camera.access === 'failed') {
    return (
      <View className="gap-2">
        <CameraTrouble camera={camera} text={t(`stock.scanner.${camera.access}`)} />
        <TypedCode onCode={take} autoFocus={false} />
        <View aria-live="polite" className="items-start">
          {outcome}
        </View>
      </View>
    );
  }

  return (
    <View className="gap-2">
      <Viewfinder
        isAllowed={camera.access === 'granted'}
        isTall={isTall && !isTyping}
        onShown={take}
        onFailed={camera.onFailed}
        onType={() => setTyping(!isTyping)}
      >
        <View aria-live="polite" className="max-w-full">
          {outcome ?? <Pill tone="quiet" icon="barcode-outline" label={t('stock.scanner.aim')} />}
        </View>
      </Viewfinder>
      {isTyping && <TypedCode onCode={take} autoFocus />}
    </View>
  );
}
