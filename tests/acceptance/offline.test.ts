import type { Page } from '@playwright/test';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { straightRoad } from '@traffic/core/sample-networks';
import { stopDevices } from '../support/field';
import { buildIncidentTown } from '../support/incident-town';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { expect, expectAccessible, expectRoads, test } from './support';

const BANNER = /^Offline — showing data from (\d\d:\d\d)$/;

const storedIn = (page: Page) => page.evaluate(() => Object.entries(localStorage).join());

test.afterEach(stopDevices);

test('Check 11: Offline', async ({ page, context, city, signIn }) => {
  const town = await buildIncidentTown(city);
  await town.addMessageSigns();
  await town.raise();
  const clockTime = (atMs: number) =>
    new Date(atMs).toLocaleTimeString('en-GB', { timeZone: city.tenant.timezone, timeStyle: 'short' });
  const signedInMs = city.clock.now();
  await signIn('operator');
  const marker = page.getByRole('button', { name: /^Map marker: Accident/ });
  await expect(marker).toBeVisible();

  // The incident can open offline only once it has been read ahead.
  for (const { path } of [incidentEndpoints.get, strategyEndpoints.board])
    await expect.poll(() => storedIn(page)).toContain(`"${path}"`);
  await context.setOffline(true);
  const [, shown] = BANNER.exec(await page.getByText(BANNER).innerText());
  const minutesOnline = [clockTime(city.clock.now())];
  for (let atMs = signedInMs; atMs < city.clock.now(); atMs += 60_000) minutesOnline.push(clockTime(atMs));
  expect(minutesOnline).toContain(shown);

  await marker.click();
  const apply = page.getByRole('button', { name: 'Apply', exact: true });
  await expect(apply).toBeDisabled();
  await expect(page.getByText(BANNER)).toBeVisible();
  await expectAccessible(page, 'offline');

  await context.setOffline(false);
  await expect(page.getByText(BANNER)).toBeHidden();
  await expect(apply).toBeEnabled();
});

test('a console started without its server shows the last map, which still turns grey', async ({
  page,
  city,
  signIn,
}) => {
  await importNetwork(city, straightRoad(100));
  await feedSpeeds(city, 5);
  await page.clock.install();
  await signIn('operator');
  await expectRoads(page, 'red');
  await expect.poll(() => storedIn(page)).toMatch(/account:map/);
  await expect.poll(() => storedIn(page)).toMatch(/lengthKm/);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(BANNER)).toBeVisible();
  await expectRoads(page, 'red');
  await page.clock.fastForward(4 * 60_000);
  await expectRoads(page, 'grey');
});
