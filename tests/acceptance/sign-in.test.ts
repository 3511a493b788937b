import { sessionEndpoints, userEndpoints } from '@traffic/contract/identity';
import { PASSWORD } from '../support/stand-in';
import { expect, expectAccessible, signInAs, test } from './support';

test('a wrong password is explained, and the right one opens the address that was asked for', async ({
  page,
  city,
}) => {
  await page.goto(`${city.url}/alerts`);
  await signInAs(page, city.operator.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/e-mail or password/i);
  await expectAccessible(page, 'Sign-in');

  await signInAs(page, ` ${city.operator.email.toUpperCase()} `);
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
});

test('a user without a municipality is told whom to ask', async ({ page, city }) => {
  await city.supervisor(userEndpoints.unassign, { params: { id: city.planner.user.id } });
  await page.goto(city.url);
  await signInAs(page, city.planner.email);
  await expect(page.getByText('Account not assigned — contact your supervisor')).toBeVisible();
});

test('an invitation code sets a password and signs in', async ({ page, city }) => {
  const body = { email: `invited-${city.tenant.id}@example.org`, displayName: 'Invited Planner', role: 'planner' };
  const { code } = await city.supervisor(userEndpoints.invite, { body });
  await page.goto(city.url);
  await page.getByRole('button', { name: 'I have an invitation or reset code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('tab')).toHaveText([/Map/, /Analytics/, /More/]);
});

test('a session that the server ends returns to Sign-in', async ({ page, city, signIn }) => {
  await signIn('operator');
  const body = { currentPassword: PASSWORD, password: 'another long password' };
  await city.operator(sessionEndpoints.changePassword, { body });
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
});

test('signing out leaves nothing of the account in the browser, and the next sign-in opens the Map', async ({
  page,
  city,
  signIn,
}) => {
  await signIn('operator', '/more');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await page.getByLabel('E-mail').fill(city.operator.email);
  await page.keyboard.press('Enter');
  await expect(page.locator('form input[type=password]')).toBeFocused();
  await page.keyboard.type(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Live map' })).toBeVisible();
});
