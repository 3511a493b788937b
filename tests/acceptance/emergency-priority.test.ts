import { junctionEndpoints } from '@traffic/contract/junctions';
import { priorityEndpoints } from '@traffic/contract/priority';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { makeJunctionWork, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { addVehicle, headings } from '../support/trackers';
import { expect, expectAccessible, test } from './support';

test.afterEach(stopDevices);

test('Check 8: Emergency priority', async ({ page, city, signIn }) => {
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1, blockM: 400 }));
  const { id, name } = junctions[0];
  await makeJunctionWork(city, id);
  const ambulance = await addVehicle(city);
  const body = { mode: 'manual', phase: 0, minutes: 30, reason: 'Parade' } as const;
  await city.operator(junctionEndpoints.setMode, { params: { id }, body });
  await signIn('operator', `/junctions/${id}`);
  const badge = (text: string) => page.getByText(text, { exact: true }).first();
  await expect(badge('Manual')).toBeVisible();

  // The tracker goes on reporting from where it is, however long the browser takes.
  let eastM = -250;
  await ambulance.report(eastM, 0, headings.east);
  const tracker = setInterval(() => void ambulance.report(eastM, 0, headings.east), 1000);
  try {
    await expect(badge('Priority')).toBeVisible();
    await expect(badge('Granted')).toBeVisible();
    await expect(page.getByText(/green after \d+ s/)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: `Priority granted, AMB 34-12 at ${name}` }).click();
  } finally {
    clearInterval(tracker);
  }
  while (eastM < 30) {
    await city.clock.advance(1000);
    await ambulance.report((eastM += 28), 0, headings.east, 100);
  }

  await expect(badge('Manual')).toBeVisible();
  await expect(page.getByText(/passed \(\d+ s\)/)).toBeVisible();
  expect((await city.operator(priorityEndpoints.events)).items).toMatchObject([{ outcome: 'granted', junctionId: id }]);
});

test('a supervisor adds a vehicle, and its tracker works with the address that is shown', async ({ page, signIn }) => {
  await signIn('supervisor', '/setup/vehicles');
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByLabel('Call sign').fill('AMB 34-12');
  await page.getByLabel('Tracker ID').fill('356938035643809');
  await expectAccessible(page, 'Add vehicle');
  await page.getByRole('button', { name: 'Save' }).click();

  const address = await page.getByText(/trackers\/osmand/).innerText();
  await expectAccessible(page, 'Tracker set-up');
  await page.getByRole('button', { name: 'Done' }).click();
  const [lon, lat] = samplePoint(0, 0);
  await fetch(`${address}&lat=${lat}&lon=${lon}`);
  await fetch(`${address}&lat=0&lon=0`);
  await expect(page.getByText('Reporting', { exact: true })).toBeVisible();
  await expect(page.getByText(/the tracker had no GPS fix/)).toBeVisible();
  await expectAccessible(page, 'Emergency vehicles');
});
