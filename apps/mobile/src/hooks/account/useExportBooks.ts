import { oncePerObject } from '@jorakhata/domain/collections';
import type { DayRange } from '@jorakhata/domain/ledger/statement';
import pLimit from 'p-limit';
import { createStore, useStore } from 'zustand';
import { useAccount, useDevice, useShop } from '@/providers/contexts';
import { exportBooks } from '@/services/account/export/exports';
import { letScreenDraw } from '@/services/stock/import/let-screen-draw';

/** Taps and saves wait about this long for their turn. */
const DRAW_EVERY_MS = 50;

interface RunningExport {
  /** A token for the current export. An export with any other token stops at its next step. */
  wanted?: object;
  percent: number;
}

/** It belongs to the shop, so that an export goes on when its screen is left. */
const exportOf = oncePerObject(() => createStore<RunningExport>(() => ({ percent: 0 })));
/** A stopped export deletes its file before the next one starts on it. */
const inTurn = pLimit(1);

interface BooksExport {
  /** Set while the file is being written. */
  percent?: number;
  /** Resolves once the file has been handed over, or the export has been stopped. */
  start: (range?: DayRange) => Promise<void>;
  stop: () => void;
}

export function useExportBooks(): BooksExport {
  const [account, shop, device] = [useAccount(), useShop(), useDevice()];
  const running = exportOf(shop);
  const percent = useStore(running, (state) => state.wanted && state.percent);
  const stop = (): void => running.setState({ wanted: undefined });

  function start(range?: DayRange): Promise<void> {
    const wanted = { drawnAt: -Infinity };
    const isWanted = (): boolean =>
      running.getState().wanted === wanted && account.state.getState().shop === shop;

    async function showProgress(fraction: number): Promise<void> {
      if (!isWanted()) throw new Error('The export was stopped');
      if (device.awakeMs() - wanted.drawnAt < DRAW_EVERY_MS) return;
      running.setState({ percent: Math.floor(fraction * 100) });
      await letScreenDraw();
      wanted.drawnAt = device.awakeMs();
    }

    running.setState({ wanted, percent: 0 });
    const letSleep = device.keepAwake();
    return inTurn(() => device.sharer.shareFile(exportBooks(shop, showProgress, range)))
      .catch((error: unknown) => {
        if (isWanted()) throw error;
      })
      .finally(() => {
        letSleep();
        if (isWanted()) stop();
      });
  }

  return { percent, start, stop };
}
