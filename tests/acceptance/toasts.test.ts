import { buildIncidentTown } from '../support/incident-town';
import { feedSpeeds } from '../support/readings';
import { expect, expectAccessible, test } from './support';

test('an alert’s toast leaves an earlier refusal in view', async ({ page, city, signIn }) => {
  const town = await buildIncidentTown(city);
  await feedSpeeds(city, 45, 5);
  await (await city.inside()).city.analysis.settled();
  await city.clock.advance(12 * 60_000);
  await page.clock.install();
  await signIn('supervisor', '/publication');
  const [refusal, open] = [page.getByText('Forecast stale'), page.getByText('Open', { exact: true })];

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  // Toasts stay while they are pointed at.
  await refusal.hover();
  await town.raise();
  await expect(open).toBeVisible();
  await page.clock.fastForward(9_000);
  // A trial click waits until nothing lies over its target.
  await refusal.click({ trial: true });
  await expectAccessible(page, 'Toasts');

  await page.getByRole('button', { name: 'Dismiss' }).last().click();
  await expect(refusal).toBeHidden();
  await page.clock.fastForward(19_000);
  await expect(open).toBeHidden();
});
