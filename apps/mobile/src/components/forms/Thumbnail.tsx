import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { usePhotoUri } from '@/hooks/sync/usePhotoUri';

interface ThumbnailProps {
  photoId: string | undefined;
  /** Shown when there is no photo, and until it has reached this phone. */
  fallback: ReactNode;
  size?: number;
}

/** A photo as it leads a row. The row's text names it, so screen readers pass over it. */
export function Thumbnail(props: ThumbnailProps): ReactNode {
  return props.photoId ? <Photo {...props} /> : props.fallback;
}

function Photo({ photoId, fallback, size = 44 }: ThumbnailProps): ReactNode {
  const { uri } = usePhotoUri(photoId);
  if (!uri) return fallback;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={photoId}
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: 12 }}
    />
  );
}
