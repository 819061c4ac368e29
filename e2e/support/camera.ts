import { type Browser, chromium, type Page } from '@playwright/test';
import bwip from 'bwip-js';
import { rmSync } from 'node:fs';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from '../../dev/chromium';

const FRAME = { width: 640, height: 360 };

const FRAMES_PER_SECOND = 2;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** What the camera sees for a while: a barcode, a picture, or with neither an empty counter. */
interface Scene {
  code?: string;
  /** A bwip-js name. EAN-13 unless given. */
  format?: string;
  /** From `pictureOf`. */
  picture?: Uint8Array;
  seconds?: number;
}

/**
 * Starts a Chromium whose camera is allowed and shows the scenes in turn, 3 s each unless they say.
 * They start over when they end and whenever the camera is opened. A bare string is an EAN-13.
 * Hand it to `open` as `browser`, and close it afterwards.
 */
export async function browserWithCamera(...scenes: (Scene | string)[]): Promise<Browser> {
  const folder = await mkdtemp(join(tmpdir(), 'jorakhata-camera-'));
  const file = join(folder, 'scenes.y4m');
  await writeFile(
    file,
    videoOf(scenes.map((code) => (typeof code === 'string' ? { code } : code))),
  );
  const browser = await chromium.launch(
    launchOptions(
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ),
  );
  return browser.on('disconnected', () => rmSync(folder, { recursive: true }));
}

/**
 * Gives a page a camera that shows one barcode until it is handed the next. A long video would
 * run on while a busy machine falls behind.
 */
export async function handFedCamera(page: Page): Promise<(scene: Scene) => Promise<void>> {
  const lens = await page.evaluateHandle((size) => {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const view = new ImageData(size.width, size.height);
    setInterval(() => canvas.getContext('2d').putImageData(view, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
    return view.data.fill(255);
  }, FRAME);
  return (scene) =>
    lens.evaluate(
      (view, picture) =>
        picture.forEach((grey, point) => view.fill(grey, point * 4, point * 4 + 3)),
      Uint8Array.from(scene.picture ?? draw(scene)),
    );
}

function* videoOf(scenes: Scene[]) {
  const { width, height } = FRAME;
  const colour = Buffer.alloc((width * height) / 2, NO_COLOUR);
  yield `YUV4MPEG2 W${width} H${height} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  for (const { seconds = 3, ...scene } of scenes) {
    const frame = Buffer.concat([Buffer.from('FRAME\n'), scene.picture ?? draw(scene), colour]);
    for (let count = 0; count < seconds * FRAMES_PER_SECOND; count++) yield frame;
  }
}

function draw({ code, format = 'ean13' }: Scene) {
  const picture = Buffer.alloc(FRAME.width * FRAME.height, WHITE);
  if (code === undefined) return picture;

  const rows = modulesOf(format, code);
  const [across, down] = rows.length === 1 ? [rows[0].length > 150 ? 2 : 3, 140] : [7, 7];
  const left = Math.floor((FRAME.width - rows[0].length * across) / 2);
  const top = Math.floor((FRAME.height - rows.length * down) / 2);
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
