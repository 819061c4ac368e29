import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Picture } from '@/device/device';
import { useIsLocked } from '@/hooks/account/useLock';
import { type CameraAccess, useCameraAccess } from '@/hooks/stock/useCameraAccess';
import { useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { keepPhoto } from '@/services/sync/photos';
import { CameraUnavailableNotice } from '../stock/barcode/CameraUnavailableNotice';
import { Button } from '../ui/Button';
import { Labelled } from '../ui/Field';
import type { FieldBinding } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { AttachedPhoto } from './AttachedPhoto';

export function PhotoField<Values extends FieldValues, Saved>(
  bound: FieldBinding<Values, Saved>,
): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { photoPicker } = useDevice();
  const { value: photoId, onChange } = useController(bound).field;
  const [isShooting, setShooting] = useState(false);
  const [isUnreadable, setUnreadable] = useState(false);

  async function attach(picture: Picture | undefined): Promise<void> {
    if (!picture) return;
    const jpeg = await photoPicker.shrink(picture);
    setUnreadable(!jpeg);
    if (jpeg) onChange(await keepPhoto(shop, jpeg));
    setShooting(false);
  }

  const choose = (): Promise<void> => photoPicker.choose().then(attach);

  return (
    <Labelled
      label={t('kit.photos.label')}
      error={isUnreadable ? t('kit.photos.unreadable') : undefined}
    >
      {photoId ? (
        <AttachedPhoto photoId={photoId} onRemove={() => onChange('')} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            look="tinted"
            shape="compact"
            className="flex-1"
            icon="camera-outline"
            label={t('kit.photos.take')}
            onPress={() => setShooting(true)}
          />
          <Button
            look="tinted"
            shape="compact"
            className="flex-1"
            icon="images-outline"
            label={t('kit.photos.choose')}
            onPress={choose}
          />
        </View>
      )}
      {isShooting && (
        <CameraSheet onTaken={attach} onChoose={choose} onClose={() => setShooting(false)} />
      )}
    </Labelled>
  );
}

/** One of the few sizes that iOS knows. Unset, Android decodes the sensor's largest, twice over. */
const PICTURE_SIZE = '1920x1080';

interface CameraSheetProps {
  onTaken: (picture: Picture) => Promise<void>;
  /** Opens the gallery, for when the camera cannot be used. */
  onChoose: () => Promise<void>;
  onClose: () => void;
}

/** An in-app camera, since Android may kill the app and its unsaved form behind the camera app. */
function CameraSheet({ onTaken, onChoose, onClose }: CameraSheetProps): ReactNode {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const isLocked = useIsLocked();
  return (
    <Sheet title={t('kit.photos.take')} onClose={onClose}>
      {camera.access === 'refused' || camera.access === 'failed' ? (
        <>
          <CameraUnavailableNotice camera={camera} text={t(`kit.photos.${camera.access}`)} />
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

  /** Closing the sheet during a shot cancels it. iOS reports that as an error, which is ignored. */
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
