import '@expo/metro-runtime';
import { prepareZXingModule } from 'barcode-detector/polyfill';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import { start } from '@/start';
import { browserDevice } from './browser-device';
import { Drawer } from './Drawer';

// The camera's barcode decoder would otherwise be fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });

start(browserDevice);

// A phone has these in its bundle. A browser fetches them, and may be offline when they are needed.
setTimeout(() => {
  void Promise.allSettled([
    import('@/services/stock/import/csv-table'),
    import('@/services/stock/import/workbook-tables'),
  ]);
}, 5000);

const drawer = document.getElementById('drawer');
// It waits, so that it takes no time from the app's start.
if (drawer) setTimeout(() => requestIdleCallback(() => createRoot(drawer).render(<Drawer />)), 500);
