import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePhotoUri } from '@/hooks/sync/usePhotoUri';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Thumbnail } from './Thumbnail';

interface AttachedPhotoProps {
  photoId: string;
  /** Left out where the record cannot be edited. */
  onRemove?: () => void;
}

/** A record's photo, which opens large at a tap. */
export function AttachedPhoto({ photoId, onRemove }: AttachedPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { uri, isMissing } = usePhotoUri(photoId);
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="flex-row items-center gap-3">
      <Tappable
        role="button"
        aria-label={t('kit.photos.view')}
        disabled={!uri}
        onPress={() => setOpen(true)}
        className="h-20 w-20 items-center justify-center rounded-xl bg-line active:opacity-70"
      >
        <Thumbnail
          photoId={uri && photoId}
          size={80}
          fallback={<Icon name="image-outline" size={28} />}
        />
      </Tappable>
      <View className="flex-1 items-start gap-1">
        {isMissing && (
          <Text size="small" ink="quiet">
            {t('kit.photos.notHere')}
          </Text>
        )}
        {onRemove && (
          <Button
            look="danger"
            shape="compact"
            icon="trash-outline"
            label={t('kit.photos.remove')}
            onPress={onRemove}
          />
        )}
      </View>
      {isOpen && (
        <Sheet title={t('kit.photos.title')} onClose={() => setOpen(false)}>
          <Image
            accessible
            accessibilityLabel={t('kit.photos.title')}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            style={{ height: height * 0.65 }}
          />
        </Sheet>
      )}
    </View>
  );
}
