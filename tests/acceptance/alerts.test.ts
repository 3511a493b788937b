import { buildIncidentTown } from '../support/incident-town';
import { expect, test } from './support';

test('with notifications denied and the stream down, alerts still arrive and open their record', async ({
  page,
  city,
  signIn,
}) => {
  const town = await buildIncidentTown(city);
  await page.routeWebSocket('**/stream', (socket) => socket.close());
  await signIn('operator', '/alerts');
  await expect(page.getByText(/Background alerts are off/)).toBeVisible();
  await expect(page.getByText('No alerts yet')).toBeVisible();

  const { incident } = await town.raise();
  await expect(page.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible();
  await page.getByRole('button', { name: /Accident.*New$/ }).click();
  await expect(page).toHaveURL(`${city.url}/incidents/${incident.id}`);

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a list restored from the device after a reload still takes in new alerts', async ({ page, city, signIn }) => {
  const town = await buildIncidentTown(city);
  await signIn('operator', '/alerts');
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('pageParams');
  await page.reload();
  await expect(page.getByText('No alerts yet')).toBeVisible();

  await town.raise();
  await expect(page.getByRole('button', { name: /Accident.*New$/ })).toBeVisible();
});

test('a severe incident sounds, and its toast opens it', async ({ page, city, signIn }) => {
  const town = await buildIncidentTown(city);
  await page.addInitScript(() => {
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (when) {
      window.sounded = true;
      start.call(this, when);
    };
  });
  await signIn('operator');

  const { incident } = await town.raise({ severity: 4 });
  await page.getByText('Open', { exact: true }).click();
  await expect(page).toHaveURL(`${city.url}/incidents/${incident.id}`);
  expect(await page.evaluate(() => window.sounded)).toBe(true);
});
