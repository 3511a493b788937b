import { straightRoad } from '@traffic/core/sample-networks';
import { stopDevices } from '../support/field';
import { buildIncidentTown } from '../support/incident-town';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { expect, expectAccessible, expectRoads, test } from './support';

const BANNER = /^Offline — showing data from (\d\d:\d\d)$/;

test.afterEach(stopDevices);

test('Check 11: Offline', async ({ page, context, city, signIn }) => {
  const town = await buildIncidentTown(city);
  await town.addMessageSigns();
  await town.raise();
  const clockTime = () =>
    new Date(city.clock.now()).toLocaleTimeString('en-GB', { timeZone: city.tenant.timezone, timeStyle: 'short' });
  await signIn('operator');
  const marker = page.getByRole('button', { name: /^Map marker: Accident/ });
  await expect(marker).toBeVisible();

  const before = clockTime();
  await page.getByRole('radio', { name: 'Macro' }).click();
  await expect(page.getByText('No corridors yet')).toBeVisible();
  await context.setOffline(true);
  const [, shown] = BANNER.exec(await page.getByText(BANNER).innerText());
  expect([before, clockTime()]).toContain(shown);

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
  const stored = () => page.evaluate(() => Object.entries(localStorage).join());
  await expect.poll(stored).toMatch(/account:map/);
  await expect.poll(stored).toMatch(/lengthKm/);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(BANNER)).toBeVisible();
  await expectRoads(page, 'red');
  await page.clock.fastForward(4 * 60_000);
  await expectRoads(page, 'grey');
});
