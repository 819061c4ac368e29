import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useShop } from '@/providers/contexts';
import { exportBooks } from '@/services/account/export/exports';
import { letScreenDraw } from '@/services/stock/import/let-screen-draw';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ExportProgress({ percent, stop }: BooksExport): ReactNode {
  const { t } = useTranslation();
  if (percent === undefined) return null;
  return (
    <Sheet
      title={t('account.settings.exporting')}
      onClose={stop}
      footer={<Button look="outline" label={t('account.settings.stopExport')} onPress={stop} />}
    >
      <Text ink="quiet">{t('account.settings.exportingHint')}</Text>
      <ProgressBar label={t('account.settings.exporting')} fraction={percent / 100} />
    </Sheet>
  );
}

const DRAW_EVERY_MS = 100;

export interface BooksExport {
  /** Set while the file is being written. */
  percent?: number;
  start: () => Promise<void>;
  stop: () => void;
}

export function useExportBooks(): BooksExport {
  const shop = useShop();
  const { sharer } = useDevice();
  const [percent, setPercent] = useState<number>();
  const isWanted = useRef(false);
  const drawnAt = useRef(0);

  // Stop the export on unmount, because it blocks saves while it runs.
  useEffect(() => () => void (isWanted.current = false), []);

  async function showProgress(fraction: number): Promise<void> {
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
      .shareFile(exportBooks(shop, showProgress))
      .catch((error: unknown) => {
        if (isWanted.current) throw error;
      })
      .finally(stop);
  }

  return { percent, start, stop };
}
