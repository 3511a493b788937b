import type { Page } from '@playwright/test';
import { auditEndpoints } from '@traffic/contract/identity';
import { worksEndpoints } from '@traffic/contract/incidents';
import { stopDevices } from '../support/field';
import { buildIncidentTown } from '../support/incident-town';
import type { TestCity } from '../support/stand-in';
import { DESK, expect, expectAccessible, test } from './support';

test.afterEach(stopDevices);

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function townWithSigns(city: TestCity) {
  const town = await buildIncidentTown(city);
  return { town, signs: await town.addMessageSigns() };
}

async function slideToApply(page: Page) {
  const track = button(page, /Confirm and apply/);
  // A trial click waits until the track is enabled, uncovered and at rest.
  await track.click({ trial: true });
  const { x, y, width, height } = (await track.boundingBox())!;
  await page.mouse.move(x + height / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('Check 5: Incident alert', async ({ page, city, signIn }) => {
  // Headless Chromium has no notification centre, so this one allows them and keeps what it is given.
  await page.addInitScript(`
    window.pushed = [];
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, { body }) { window.pushed.push(title + ': ' + body); }
    };`);
  const { town } = await townWithSigns(city);
  await signIn('operator', '/incidents');
  await expect(shown(page, 'No open incidents')).toBeVisible();

  await town.raise({ severity: 2, type: 'accident' });
  await expect.poll(() => page.evaluate('window.pushed')).toEqual(['Accident, severity 2: 1. Cadde, eastbound']);
  await expect(
    page.getByRole('button', { name: /^Accident, 1\. Cadde, eastbound, Severity 2, New.*Alternative route$/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('Check 6: Apply success', async ({ page, city, signIn }) => {
  const { town, signs } = await townWithSigns(city);
  const { incident } = await town.raise();
  await signIn('operator', `/incidents/${incident.id}`);
  await expect(shown(page, 'Acknowledged')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Apply').click();
  await expect(shown(page, '2 DEVICES WILL CHANGE')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Near sign')).toBeVisible();
  await expectAccessible(page);
  await slideToApply(page);

  await expect(shown(page, 'Active')).toBeVisible();
  await expect(shown(page, 'Mitigating')).toBeVisible();
  for (const sign of signs) expect(sign.text).toContain('İLERİDE KAZA');
  const { items } = await city.supervisor(auditEndpoints.list, { query: { refId: incident.id } });
  expect(items).toContainEqual(expect.objectContaining({ action: 'strategy.applied', userName: 'Test Operator' }));
});

test('Check 7: Apply failure', async ({ page, city, signIn }) => {
  const { town, signs } = await townWithSigns(city);
  const { incident } = await town.raise();
  signs[1].link.conduct = 'withhold_ack';
  await signIn('operator', `/incidents/${incident.id}`);
  await button(page, 'Apply').click();
  await slideToApply(page);
  await expect(shown(page, /^1 of 2 confirmed/)).toBeVisible();
  expect(signs[0].text).not.toBeNull();

  await city.clock.advance(60_000);
  // Once on the strategy's card, and once in the toast.
  await expect(page.getByText('Alternative route failed: Far sign did not confirm within 60 s.')).toHaveCount(2);
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect.poll(() => signs.map(({ text }) => text)).toEqual([null, null]);
  signs[1].link.conduct = 'obey';
  await expect(shown(page, 'All devices are reverted.')).toBeVisible();
  await expect(shown(page, 'Acknowledged')).toBeVisible();
});

test('Check 9: Role limit', async ({ page, city, signIn }) => {
  const { town } = await townWithSigns(city);
  const desk = await town.raise();
  await signIn('planner', `/incidents/${desk.incident.id}`);
  await expect(shown(page, 'Alternative route')).toBeVisible();
  await expect(page.getByRole('button', { name: /Apply|Reject|Change|Resolve|false alarm|Amend|note/ })).toHaveCount(0);
  expect((await desk.detail()).status).toBe('detected');
});

test('From alert to Apply in three actions, by keyboard, with the stream down', async ({ page, city, signIn }) => {
  await page.setViewportSize(DESK);
  await page.routeWebSocket(/stream/, (socket) => socket.close());
  const { town, signs } = await townWithSigns(city);
  await town.raise();
  await signIn('operator', '/alerts');

  await page.getByRole('button', { name: /^Accident, severity 2/ }).press('Enter');
  await button(page, 'Apply').press('Enter');
  await button(page, /Confirm and apply/).press('Enter');
  await expect(shown(page, 'Active')).toBeVisible();
  await expect(shown(page, 'Mitigating')).toBeVisible();
  expect(signs[0].text).not.toBeNull();
});

test('A refused place or date comes into view on a small screen', async ({ page, city, signIn }) => {
  await buildIncidentTown(city);
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn('operator', '/planned-works');
  await button(page, 'Enter planned works').click();
  const [title, error] = [page.getByLabel('What is being done'), page.getByRole('dialog').getByRole('alert')];
  await title.fill('Resurfacing');
  await button(page, 'Save').click();
  await expect(error.filter({ hasText: 'Tap the road' })).toBeInViewport({ ratio: 0.9 });

  await page.getByRole('searchbox').filter({ visible: true }).fill('1. cadde');
  await button(page, '1. Cadde').click();
  await page.getByRole('radio', { name: '1. Cadde, eastbound' }).click();
  await page.getByLabel('Ends').fill('2020-01-01T08:00');
  await title.click();
  await button(page, 'Save').click();
  await expect(error.filter({ hasText: 'must end after' })).toBeInViewport({ ratio: 0.9 });
});

test('A shift: report, correct, compare strategies, reject, resolve and plan works', async ({ page, city, signIn }) => {
  await townWithSigns(city);
  await signIn('operator', '/incidents');
  await button(page, 'Report incident').click();
  await page.getByRole('searchbox').filter({ visible: true }).fill('1. cadde');
  await button(page, '1. Cadde').click();
  await page.getByRole('radio', { name: '1. Cadde, eastbound' }).click();
  await page.getByLabel('Note, such as who called').fill('Police called');
  await expectAccessible(page);
  await button(page, 'Report incident').last().click();
  await expect(shown(page, 'Reported by Test Operator')).toBeVisible();

  await button(page, 'Amend').click();
  await page.getByRole('dialog').getByRole('radio', { name: '3 Serious' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Corrected by Test Operator: severity 2 to 3')).toBeVisible();

  await button(page, 'Change strategy').click();
  await expect(page.getByRole('dialog').getByText('There is no speed sign before the queue.')).toBeVisible();
  await page.getByLabel('Text on the signs').fill('YOL KAPALI');
  await expectAccessible(page);
  await button(page, 'Use this strategy').click();
  await expect(shown(page, '“YOL KAPALI”')).toBeVisible();

  await button(page, 'Reject').click();
  await page.getByRole('radio', { name: 'About to clear' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(shown(page, 'Alternative route rejected by Test Operator')).toBeVisible();
  await button(page, 'Resolve').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Resolve' }).click();
  await expect(shown(page, 'Resolved by Test Operator')).toBeVisible();

  await page.goto(`${city.url}/planned-works`);
  await button(page, 'Enter planned works').click();
  await page.getByLabel('What is being done').fill('Resurfacing');
  await page.getByRole('dialog').getByRole('searchbox').fill('2. cadde');
  await button(page, '2. Cadde').click();
  await page.getByRole('radio', { name: '2. Cadde, westbound' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Under way')).toBeVisible();
  expect(await city.planner(worksEndpoints.list)).toMatchObject([{ title: 'Resurfacing', lengthM: 100 }]);
});
