import type { Page } from '@playwright/test';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { networkEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { SimulatedController } from '@traffic/simulator/field';
import { readFile } from 'node:fs/promises';
import { importNetwork } from '../support/network';
import { DESK, expect, expectAccessible, expectRoads, mapCanvas, test } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

async function typePlace(page: Page, eastM: number, northM: number) {
  await field(page, 'Latitude, longitude').fill(samplePoint(eastM, northM).toReversed().join(', '));
  await page.keyboard.press('Enter');
}

/** Where a point of the drawn line is on the screen, once the map has stopped moving. */
async function dotAt(page: Page, number: number) {
  const dot = page.getByTitle(`Point ${number}`, { exact: true });
  let box = await dot.boundingBox();
  await expect
    .poll(
      async () =>
        JSON.stringify(box) === JSON.stringify((box = await page.waitForTimeout(600).then(() => dot.boundingBox()))),
    )
    .toBe(true);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('Check 1: Empty tenant', async ({ page, signIn }) => {
  await signIn('supervisor');
  await expect(page.getByText('Add your first junction')).toBeVisible();
  await expect(mapCanvas(page)).toBeVisible();
  await expectRoads(page);
});

test.describe('at the desk', () => {
  test.use({ viewport: DESK });

  test('Check 2: Create segment', async ({ page, city, signIn }) => {
    await signIn('supervisor', '/setup');
    await button(page, /^Roads,/).click();
    await button(page, 'Draw a road').click();
    // Two typed points give the map's scale; the road's end is then tapped.
    await typePlace(page, 0, 0);
    await typePlace(page, 100, 0);
    for (let times = 0; times < 2; times++) {
      await dotAt(page, 1);
      await button(page, 'Zoom in').click();
    }
    const [start, hundred] = [await dotAt(page, 1), await dotAt(page, 2)];
    await button(page, 'Undo').click();
    await page.mouse.click(Math.round(start.x + 1.2 * (hundred.x - start.x)), Math.round(start.y));
    await expect(page.getByText('2 points · 120 m')).toBeVisible();
    await field(page, 'Road name').fill('Sahil Yolu');
    await expectAccessible(page, 'Drawing a road');
    await button(page, 'Save road').click();

    await expect(page.getByText('3 segments created: 50 m, 50 m, 20 m')).toBeVisible();
    expect((await city.supervisor(segmentEndpoints.list)).items.map(({ lengthM }) => lengthM)).toEqual([50, 50, 20]);
    await expectRoads(page, 'grey');

    await page.mouse.click((start.x + hundred.x) / 2 + 20, start.y);
    await expect(page.getByText('1 segment · 50 m')).toBeVisible();
    await expectAccessible(page, 'Editing a road');
    await page.getByRole('radio', { name: 'Whole road' }).click();
    await button(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No roads yet')).toBeVisible();
    await expectRoads(page);
  });

  test('a file is previewed, imported and exported', async ({ page, city, signIn }) => {
    async function upload(content: string) {
      const chooser = page.waitForEvent('filechooser');
      await button(page, 'Choose a file').click();
      await (
        await chooser
      ).setFiles({ name: 'city.geojson', mimeType: 'application/geo+json', buffer: Buffer.from(content) });
    }
    await signIn('supervisor', '/setup');
    await button(page, /^Import network,/).click();
    await upload('{"type": "FeatureCollection",\n"features": [');
    await expect(page.getByText('The JSON file is corrupt or cut short at line 2')).toBeVisible();
    await upload(JSON.stringify(signalGrid({ rows: 2, columns: 2 })));
    await expect(page.getByText('4.8 km')).toBeVisible();
    await expectAccessible(page, 'Import');
    expect((await city.supervisor(networkEndpoints.summary)).segments).toBe(0);
    await button(page, 'Import').click();
    await expect(page.getByText('The network is imported')).toBeVisible();

    await button(page, 'Back').click();
    await expect(button(page, '1. Cadde / 1. Sokak, 4 approaches, No controller')).toBeVisible();
    await expectAccessible(page, 'Network Setup');
    const download = page.waitForEvent('download');
    await button(page, /^Export network,/).click();
    const { features } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(features.filter(({ properties }) => properties.segment_id)).toHaveLength(96);
  });
});

test('a supervisor gets from nothing to a working junction', async ({ page, city, signIn }) => {
  await signIn('supervisor');
  await button(page, 'Add junction').click();
  await typePlace(page, 0, 0);
  await field(page, 'Junction name').fill('Meydan');
  await expect(field(page, 'Heading 4')).toHaveValue('270');
  await expectAccessible(page, 'Junction set-up');
  await button(page, 'Save junction').click();

  await button(page, /^Signal plan, Review/).click();
  await button(page, 'Confirm the plan').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText('Confirmed, and in use.')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Signal controller, Attach/).click();
  await field(page, 'Name').fill('Meydan cabinet');
  const created = page.waitForResponse(
    (reply) => reply.url().endsWith('/devices') && reply.request().method() === 'POST',
  );
  await button(page, 'Add a device').click();
  const { credential } = await (await created).json();
  await expect(page.getByText(credential.secret)).toBeVisible();
  await button(page, 'Done').click();

  const controller = new SimulatedController({ brokerUrl: city.mqttUrl, credential, nowMs: city.clock.now });
  await controller.link.connect();
  const ticking = setInterval(() => controller.tick(), 500);
  try {
    await button(page, 'Back').click();
    await expect(page.getByText('Normal', { exact: true })).toBeVisible();
  } finally {
    clearInterval(ticking);
    await controller.link.disconnect();
  }
});

test('a corridor is made by tapping its junctions on the map', async ({ page, city, signIn }) => {
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 3 }));
  const [west, middle] = junctions.sort((one, other) => one.location[0] - other.location[0]);
  await signIn('supervisor', '/setup/corridors');
  await field(page, 'Name').fill('Sahil');
  await button(page, middle.name).click();
  await button(page, west.name).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sahil' })).toBeVisible();
  expect(await city.supervisor(corridorEndpoints.list)).toMatchObject([{ junctionIds: [middle.id, west.id] }]);
});
