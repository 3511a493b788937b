import type { Page } from '@playwright/test';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { signalGrid } from '@traffic/core/sample-networks';
import { SimulatedController } from '@traffic/simulator/field';
import { makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { DESK, expect, expectAccessible, test } from './support';

test.afterEach(stopDevices);

test('an operator holds a phase and ends the hold, and the controller follows', async ({ page, city, signIn }) => {
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  const controller = await makeJunctionWork(city, junctions[0].id);
  await signIn('operator', '/junctions');
  await expectAccessible(page, 'Junctions');
  await page.getByRole('button', { name: /^1\. Cadde.*Normal/ }).click();

  await page.getByRole('radio', { name: 'Manual hold' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: '1. Cadde' }).click();
  await sheet.getByRole('radio', { name: 'Police request' }).click();
  await sheet.getByRole('button', { name: 'Hold for 5 min' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^[45]:\d\d$/);
  await expect.poll(() => controller.state.following).toBe('hold');

  await city.clock.advance(20_000);
  await expect(page.getByText('1. Cadde, eastbound').last().locator('..')).toContainText('Green');
  await expect(page.getByText(/for 5 min: Police request/)).toBeVisible();
  await expectAccessible(page, 'Junction Detail');

  await page.getByRole('button', { name: 'End the hold' }).click();
  await sheet.getByRole('radio', { name: 'Traffic is back to normal' }).click();
  await sheet.getByRole('button', { name: 'Switch to adaptive' }).click();
  await expect(page.getByRole('radio', { name: 'Adaptive' })).toBeChecked();
  await expect.poll(() => controller.state.following).toBe('own_plan');
});

test('a supervisor attaches a controller and confirms its plan with no terminal', async ({ page, city, signIn }) => {
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  const junctionPage = `/junctions/${junctions[0].id}`;
  await signIn('supervisor', junctionPage);
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Cabinet 7');
  await expectAccessible(page, 'Device set-up');
  await page.getByRole('button', { name: 'Add a device' }).last().click();

  const shown = async (label: string) =>
    (
      await page
        .getByRole('button', { name: `Copy: ${label}` })
        .locator('xpath=preceding-sibling::*')
        .textContent()
    ).trim();
  const [brokerUrl, username, secret, topicPrefix] = await Promise.all(
    ['MQTT broker', 'User name', 'Secret', 'Topic prefix'].map(shown),
  );
  const controller = new SimulatedController({
    brokerUrl,
    credential: { brokerUrl, username, secret, topicPrefix },
    nowMs: city.clock.now,
  });
  await controller.link.connect();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Nothing has been sent to it yet.')).toBeVisible();
  await expectAccessible(page, 'Device');

  await page.goto(city.url + junctionPage);
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByLabel('Yellow (s)').first().fill('4');
  await page.getByRole('button', { name: 'Save the plan' }).click();
  await expectAccessible(page, 'Signal plan');
  await page.getByRole('button', { name: 'Confirm the plan' }).click();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect.poll(() => controller.plan?.phases[0].yellowSec).toBe(4);
  await controller.link.disconnect();
});

/** As for a quick hand or a busy machine, the pointer will have left the place it pressed before the next frame. */
const holdFramesUntilDragged = (page: Page) =>
  page.evaluate(() => {
    const requestFrame = window.requestAnimationFrame;
    const held: FrameRequestCallback[] = [];
    window.requestAnimationFrame = (callback) => -held.push(callback);
    addEventListener('pointermove', function release({ buttons }) {
      if (!buttons) return;
      removeEventListener('pointermove', release);
      window.requestAnimationFrame = requestFrame;
      for (const callback of held) requestAnimationFrame(callback);
    });
  });

test.describe('on the desk', () => {
  test.use({ viewport: DESK });

  test('a corridor is reordered by keyboard and by dragging, then switched on', async ({ page, city, signIn }) => {
    const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 3 }));
    const [west, middle, east] = junctions.sort((one, other) => one.location[0] - other.location[0]);
    for (const { id } of junctions) await makeJunctionWork(city, id);
    const { id } = await city.supervisor(corridorEndpoints.create, {
      body: { name: 'Sahil', junctionIds: [east.id, middle.id, west.id] },
    });
    await signIn('supervisor', `/corridors/${id}`);
    await page.getByRole('button', { name: 'Edit the corridor' }).click();
    const row = (place: number, { name }) =>
      page.getByText(`${place} · ${name}`, { exact: true }).filter({ visible: true });

    await page.getByRole('button', { name: `Move ${east.name} down` }).focus();
    await page.keyboard.press('Enter');
    await expect(row(2, east)).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(row(3, east)).toBeVisible();
    await expectAccessible(page, 'Corridor set-up');

    const handle = ({ id }) => page.getByTestId(`handle-${id}`);
    const topOf = async (junction) => (await handle(junction).boundingBox()).y;
    // The rows are numbered at once, and take their places a frame or more later.
    await expect.poll(async () => (await topOf(middle)) < (await topOf(west))).toBe(true);
    await expect.poll(async () => (await topOf(west)) < (await topOf(east))).toBe(true);
    await handle(west).hover();
    const top = await handle(middle).boundingBox();
    const handleX = top.x + top.width / 2;
    await holdFramesUntilDragged(page);
    await page.mouse.down();
    await page.mouse.move(handleX, (await topOf(west)) + 5);
    await expect(async () => {
      await page.mouse.move(handleX, top.y + 20, { steps: 10 });
      await page.mouse.move(handleX, top.y + 5, { steps: 3 });
      expect(await topOf(middle)).toBeGreaterThan(top.y + 30);
    }).toPass({ timeout: 30_000 });
    await page.mouse.up();
    await expect(row(1, west)).toBeVisible();
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('switch', { name: 'Coordination' }).click();
    await page.getByRole('radio', { name: 'Peak hour' }).click();
    await page.getByRole('button', { name: 'Switch on' }).click();
    await expect(page.getByRole('button', { name: /^3 · .*400 m.*Coordinated/ })).toBeVisible();
    await expectAccessible(page, 'Corridor');
    expect((await city.operator(corridorEndpoints.get, { params: { id } })).junctionIds).toEqual([
      west.id,
      middle.id,
      east.id,
    ]);
  });
});
