import { urlOf } from '@traffic/contract/client';
import { publicationEndpoints } from '@traffic/contract/publication';
import { straightRoad } from '@traffic/core/sample-networks';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { expect, expectAccessible, test } from './support';

test.beforeEach(async ({ city }) => {
  await importNetwork(city, straightRoad(1000));
  await feedSpeeds(city, 8, 5);
  await (await city.inside()).city.analysis.settled();
});

test('Check 12: Publication guard', async ({ page, city, signIn }) => {
  await city.clock.advance(12 * 60_000);
  await signIn('supervisor', '/publication');
  await expect(page.getByText('Estimate to review')).toBeVisible();
  await expect(page.getByText('Forecast stale')).toBeHidden();

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('Forecast stale')).toBeVisible();
  expect((await city.supervisor(publicationEndpoints.list)).items).toEqual([]);
});

test('a published estimate is on the public page until it is withheld', async ({ page, context, city, signIn }) => {
  await signIn('supervisor', '/publication');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText(/The media see the estimate of/)).toBeVisible();
  await expectAccessible(page, 'Publication');

  const media = await context.newPage();
  await media.goto(urlOf(city.url, publicationEndpoints.publicPage, { params: { tenantId: city.tenant.id } }));
  await expect(media.getByRole('rowheader', { name: 'Sahil Yolu' }).first()).toBeVisible();
  await expectAccessible(media, 'The public page');

  await page.bringToFront();
  await page.getByRole('button', { name: 'Withhold' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withhold' }).click();
  await expect(page.getByText('The media see nothing at the moment.')).toBeVisible();
  await media.reload();
  await expect(media.getByText('No traffic estimate is published at the moment.')).toBeVisible();
});
