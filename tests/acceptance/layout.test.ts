import { stopDevices } from '../support/field';
import { buildIncidentTown } from '../support/incident-town';
import { DESK, expect, PHONE, test } from './support';

test.afterEach(stopDevices);

test('what is typed survives the window growing into a desk and back', async ({ page, city, signIn }) => {
  async function expectKeptWhileResizing(label: string) {
    const field = page.getByLabel(label, { exact: true }).filter({ visible: true });
    await field.fill('Half a thou');
    await page.setViewportSize(DESK);
    await expect(page.locator('[role=tab]', { hasText: 'Corridors' })).toHaveCount(1);
    await expect(field).toHaveValue('Half a thou');
    await page.setViewportSize(PHONE);
    await expect(page.locator('[role=tab]', { hasText: 'Corridors' })).toHaveCount(0);
    await expect(field).toHaveValue('Half a thou');
  }
  const town = await buildIncidentTown(city);
  await town.addMessageSigns();
  const { incident } = await town.raise();
  page.on('dialog', (leaving) => void leaving.accept());

  await signIn('supervisor', `/incidents/${incident.id}`);
  await page.getByRole('button', { name: 'Reject' }).click();
  await expectKeptWhileResizing('Reason');
  await page.goto(`${city.url}/report-incident`);
  await expectKeptWhileResizing('Note, such as who called');
  await page.goto(`${city.url}/setup/corridors`);
  await expectKeptWhileResizing('Name');
});

test('the desk comes back from a page to the list and the map that it left', async ({ page, city, signIn }) => {
  await (await buildIncidentTown(city)).raise();
  await page.setViewportSize(DESK);
  await signIn('supervisor');
  await page.getByRole('button', { name: '+30 min' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Users' }).click();
  await expect(page.getByRole('slider')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /^Accident/ })).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '+30 min');
});

test('a link to an incident that does not exist says so', async ({ page, signIn }) => {
  await page.setViewportSize(DESK);
  await signIn('operator', `/incidents/${crypto.randomUUID()}`);
  await expect(page.getByText('There is no such incident')).toBeVisible();
});

test.describe('with motion', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('a closed sheet fades out and leaves nothing behind', async ({ page, signIn }) => {
    await signIn('supervisor', '/users');
    await page.getByRole('button', { name: 'Invite a user' }).click();
    await page.evaluate(() => {
      const note = () => (window.faded ||= document.querySelector('[inert] [data-testid=sheet-panel]') !== null);
      new MutationObserver(note).observe(document.body, { childList: true });
    });
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByTestId('sheet-panel')).toHaveCount(0);
    expect(await page.evaluate(() => window.faded)).toBe(true);
  });
});
