// Reads the pixels of MapLibre's own canvas, so that no legend or marker can pass for a road.
import { expect, type Page } from '@playwright/test';
import { createRequire } from 'node:module';

const { palettes } = createRequire(import.meta.url)('../../../apps/console/constants/theme.ts');

const ONLY_THE_CANVAS =
  'body * { visibility: hidden !important } .maplibregl-canvas { visibility: visible !important }';
const LEAST_PIXELS = 20;

export const mapCanvas = (page: Page) => page.locator('.maplibregl-canvas').filter({ visible: true }).last();

/** Which of green, amber, red and grey the map is drawing, in the light theme. */
export async function drawnColours(page: Page): Promise<string[]> {
  const picture = await mapCanvas(page).screenshot({ style: ONLY_THE_CANVAS });
  const counts = await page.evaluate(
    async ([png, colours]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0))]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      return Object.entries(colours).map(([name, hex]) => {
        const wanted = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
        let count = 0;
        for (let at = 0; at < data.length; at += 4) {
          if (wanted.every((value, channel) => Math.abs(data[at + channel] - value) <= 4)) count++;
        }
        return [name, count];
      });
    },
    [picture.toString('base64'), palettes.light.road],
  );
  return counts.filter(([, count]) => count >= LEAST_PIXELS).map(([name]) => name);
}

/** Waits until the roads have exactly these colours. */
export const expectRoads = (page: Page, ...colours: ('green' | 'amber' | 'red' | 'grey')[]) =>
  expect.poll(async () => (await drawnColours(page)).sort(), { timeout: 120_000 }).toEqual(colours.toSorted());
