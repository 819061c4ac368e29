import { scannedCode } from '@jorakhata/domain/stock/barcode/code';
import { BEAT_MS, Sightings } from '@jorakhata/domain/stock/barcode/sightings';
import type { BarcodeScanningResult } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * A handler for the camera's reads, which calls `onShown` once for each showing of a barcode.
 * The code is undefined when the barcode holds something other than a product's code.
 */
export function useCountedReads(
  onShown: (code: string | undefined) => void,
): (read: BarcodeScanningResult) => void {
  const [sightings] = useState(() => new Sightings());
  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latest = useRef(onShown);
  useEffect(() => {
    latest.current = onShown;
  });

  useEffect(() => {
    const timer = setInterval(() => sightings.beat(), BEAT_MS);
    return () => clearInterval(timer);
  }, [sightings]);

  return useCallback(
    (read) => {
      const code = scannedCode(read);
      if (sightings.read(code ?? read.data)) latest.current(code);
    },
    [sightings],
  );
}
