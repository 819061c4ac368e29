import { useEffect, useRef, useState } from 'react';
import { useDevice, useShop } from '@/providers/contexts';
import { exportBooks } from '@/services/account/export/exports';
import { letScreenDraw } from '@/services/stock/import/let-screen-draw';

const DRAW_EVERY_MS = 100;

export interface Exporting {
  /** Set while the file is being written. */
  percent?: number;
  start: () => Promise<void>;
  stop: () => void;
}

export function useExportBooks(): Exporting {
  const shop = useShop();
  const { sharer } = useDevice();
  const [percent, setPercent] = useState<number>();
  const isWanted = useRef(false);
  const drawnAt = useRef(0);

  // Saves wait for an export, so none may go on out of sight.
  useEffect(() => () => void (isWanted.current = false), []);

  async function follow(fraction: number): Promise<void> {
    if (!isWanted.current) throw new Error('The export was stopped');
    if (shop.device.now() - drawnAt.current < DRAW_EVERY_MS) return;
    setPercent(Math.floor(fraction * 100));
    await letScreenDraw();
    drawnAt.current = shop.device.now();
  }

  function stop(): void {
    isWanted.current = false;
    setPercent(undefined);
  }

  function start(): Promise<void> {
    isWanted.current = true;
    drawnAt.current = shop.device.now();
    return sharer
      .shareFile(exportBooks(shop, follow))
      .catch((error: unknown) => {
        if (isWanted.current) throw error;
      })
      .finally(stop);
  }

  return { percent, start, stop };
}
