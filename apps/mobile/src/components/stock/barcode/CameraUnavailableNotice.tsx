import type { ReactNode } from 'react';
import type { CameraAccess } from '@/hooks/stock/useCameraAccess';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../../ui/Notice';

/** Shown when the camera was refused or failed to start, with a button to try again. */
export function CameraUnavailableNotice({
  camera,
  text,
}: {
  camera: CameraAccess;
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  const [attempt] = useAttempt();
  return (
    <Notice
      icon="videocam-off-outline"
      text={text}
      action={{
        label: t(camera.access === 'failed' ? 'kit.retry' : 'stock.scanner.allow'),
        onPress: () => attempt(camera.tryAgain),
      }}
    />
  );
}
