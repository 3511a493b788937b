import { readFile } from 'node:fs/promises';
import { straightRoad } from '@traffic/core/sample-networks';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { expect, expectAccessible, test } from './support';

test('a planner reports on a road, is held to 90 days, and downloads the CSV', async ({ page, city, signIn }) => {
  await importNetwork(city, straightRoad(500, { name: 'İnönü Caddesi' }));
  await feedSpeeds(city, 22.5, 5);
  await signIn('planner', '/analytics');
  await expect(page.getByText('No corridors yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Segment' }).click();
  await page.getByRole('searchbox', { name: 'Find a road' }).fill('inonu');
  await page.getByRole('button', { name: 'İnönü Caddesi' }).click();
  await expect(page.getByRole('img', { name: 'Average speed (km/h), from 22.5 to 22.5' })).toBeVisible();
  await expectAccessible(page, 'Analytics');

  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await expect(page.getByRole('alert')).toContainText('at most 90 days');
  await page.getByRole('radio', { name: '90 days' }).click();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^inonu-caddesi-eastbound-[\d-]+\.csv$/);
  const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(lines).toHaveLength(91);
  expect(lines.join()).toContain('Whole day,22.5,8,100,0');
});
