import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Picture } from '@/device/device';
import { useIsLocked } from '@/hooks/account/useLock';
import { type CameraAccess, useCameraAccess } from '@/hooks/stock/useCameraAccess';
import { CameraTrouble } from '../stock/barcode/CameraTrouble';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** One of the few sizes that iOS knows. Unset, Android decodes the sensor's largest, twice over. */
const PICTURE_SIZE = '1920x1080';

interface CameraSheetProps {
  onTaken: (picture: Picture) => Promise<void>;
  /** Opens the gallery, for when the camera cannot be used. */
  onChoose: () => Promise<void>;
  onClose: () => void;
}

/** Android may end an app that waits behind the phone's own camera, and its unsaved form with it. */
export function CameraSheet({ onTaken, onChoose, onClose }: CameraSheetProps): ReactNode {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const isLocked = useIsLocked();
  return (
    <Sheet title={t('kit.photos.take')} onClose={onClose}>
      {camera.access === 'refused' || camera.access === 'failed' ? (
        <>
          <CameraTrouble camera={camera} text={t(`kit.photos.${camera.access}`)} />
          <Button icon="images-outline" label={t('kit.photos.choose')} onPress={onChoose} />
        </>
      ) : (
        !isLocked && <Shutter camera={camera} onTaken={onTaken} />
      )}
    </Sheet>
  );
}

function Shutter({
  camera,
  onTaken,
}: Pick<CameraSheetProps, 'onTaken'> & { camera: CameraAccess }): ReactNode {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const width = Math.min(screen.width - 32, screen.height * 0.42, 390);
  const view = useRef<CameraView>(null);
  // Android never answers a shot that comes before the camera is ready.
  const [isReady, setReady] = useState(false);

  /** Closing the sheet meanwhile gives the shot up, which iOS reports as a failure. */
  async function shoot(): Promise<void> {
    const picture = await view.current?.takePictureAsync().catch((error: unknown) => {
      if (view.current) throw error;
    });
    if (picture && view.current) await onTaken(picture);
  }

  return (
    <>
      <View
        className="self-center overflow-hidden rounded-2xl bg-night"
        style={{ width, height: (width * 4) / 3 }}
      >
        {camera.access === 'granted' && (
          <CameraView
            ref={view}
            style={StyleSheet.absoluteFill}
            facing="back"
            flash="auto"
            pictureSize={PICTURE_SIZE}
            onCameraReady={() => setReady(true)}
            onMountError={camera.onFailed}
          />
        )}
      </View>
      <Button icon="camera" label={t('kit.photos.shoot')} disabled={!isReady} onPress={shoot} />
    </>
  );
}
