import { type Browser, chromium, type Page } from '@playwright/test';
import bwip from 'bwip-js';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from '../../dev/chromium';
import { test as base } from './test';

const FRAME = { width: 640, height: 360 };
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** What the camera sees: a barcode, a picture, or with neither an empty counter. */
interface Scene {
  code?: string;
  /** A bwip-js name. EAN-13 unless given. */
  format?: string;
  /** Puts the barcode at the top of the frame, which the preview crops away. */
  isOutOfSight?: boolean;
  /** From `pictureOf`. */
  picture?: Uint8Array;
}

interface Camera {
  /** Hand it to `open`. Name `camera` before `open` in a test, so that it closes last. */
  browser: Browser;
  /** Holds a scene in view until the next, however slow the machine is. */
  show(scene: Scene): Promise<void>;
}

/** Chromium's fake camera reads each frame anew from its file, which here is one frame long. */
export const test = base.extend<{ camera: Camera }>({
  camera: async ({ headless }, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'jorakhata-camera-'));
    const file = join(folder, 'scene.y4m');
    await writeFile(file, videoOf({}));
    const options = launchOptions(
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    );
    const browser = await chromium.launch({ ...options, headless });
    await provide({ browser, show: (scene) => writeFile(file, videoOf(scene), { flag: 'r+' }) });
    await browser.close();
    await rm(folder, { recursive: true });
  },
});

function videoOf(scene: Scene) {
  const { width, height } = FRAME;
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    scene.picture ?? draw(scene),
    Buffer.alloc((width * height) / 2, NO_COLOUR),
  ]);
}

function draw({ code, format = 'ean13', isOutOfSight }: Scene) {
  const picture = Buffer.alloc(FRAME.width * FRAME.height, WHITE);
  if (code === undefined) return picture;

  const rows = modulesOf(format, code);
  const barHeight = isOutOfSight ? 44 : 140;
  const [across, down] = rows.length === 1 ? [rows[0].length > 150 ? 2 : 3, barHeight] : [7, 7];
  const left = Math.floor((FRAME.width - rows[0].length * across) / 2);
  const top = isOutOfSight ? 0 : Math.floor((FRAME.height - rows.length * down) / 2);
  for (let y = 0; y < rows.length * down; y++) {
    rows[Math.floor(y / down)].forEach((isDark, column) => {
      const start = (top + y) * FRAME.width + left + column * across;
      if (isDark) picture.fill(BLACK, start, start + across);
    });
  }
  return picture;
}

/** Rows of dark and light modules. A linear barcode has one row. */
function modulesOf(format: string, code: string): boolean[][] {
  const [symbol] = bwip.raw(format, code, {});
  if ('sbs' in symbol) {
    return [[...symbol.sbs].flatMap((width, index) => Array(width).fill(index % 2 === 0))];
  }
  const { pixs, pixx, pixy } = symbol;
  return Array.from({ length: pixy }, (_, row) =>
    [...pixs].slice(row * pixx, (row + 1) * pixx).map(Boolean),
  );
}

/** A PNG as the camera would see it, filling as much of the frame as it can. */
export function pictureOf(page: Page, png: Buffer): Promise<Uint8Array> {
  return page.evaluate(
    async ({ base64, width, height }) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const scale = Math.min(width / image.width, height / image.height);
      const [across, down] = [image.width * scale, image.height * scale];
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.imageSmoothingQuality = 'high';
      canvas.fillStyle = 'white';
      canvas.fillRect(0, 0, width, height);
      canvas.drawImage(image, (width - across) / 2, (height - down) / 2, across, down);
      const { data } = canvas.getImageData(0, 0, width, height);
      return Uint8Array.from({ length: width * height }, (_, point) => data[point * 4 + 1]);
    },
    { base64: png.toString('base64'), ...FRAME },
  );
}
