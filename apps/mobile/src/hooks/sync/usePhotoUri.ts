import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShop } from '@/providers/contexts';
import { reportUnexpected } from '@/services/errors';
import { backOffMs, pause } from '@/services/sync/back-off';
import { fetchPhoto } from '@/services/sync/photos';

/** Keeps trying for as long as it is shown, because a record can arrive ahead of its photo. */
export function usePhotoUri(photoId: string | undefined): { uri?: string; isMissing?: boolean } {
  const shop = useShop();
  const connection = useStore(shop.sync.status, (status) => photoId && status.connection);
  const [found, setFound] = useState<{ photoId: string; uri?: string }>();

  useEffect(() => {
    const hidden = new AbortController();
    const { signal } = hidden;

    async function load(id: string): Promise<void> {
      for (let failures = 1; !signal.aborted; failures++) {
        const uri = await fetchPhoto(shop, id, signal).catch((error: unknown) =>
          reportUnexpected(shop.device.crashes, error),
        );
        if (!signal.aborted) setFound({ photoId: id, uri });
        if (uri) return;
        await pause(backOffMs(failures), signal);
      }
    }

    if (photoId) void load(photoId);
    return () => hidden.abort();
  }, [shop, photoId, connection]);

  return found && found.photoId === photoId ? { uri: found.uri, isMissing: !found.uri } : {};
}
