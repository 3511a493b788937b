import { callerFor } from '@traffic/contract/client';
import { feedEndpoints, READINGS_CSV_HEADER } from '@traffic/contract/feed';
import { sessionEndpoints } from '@traffic/contract/identity';
import { PASSWORD } from '../support/stand-in';
import { expect, expectAccessible, test } from './support';

test('a supervisor invites, promotes and deactivates, and the audit trail says so', async ({ page, city, signIn }) => {
  const dialog = page.getByRole('dialog');
  await signIn('supervisor', '/users');
  await page.getByRole('button', { name: 'Invite a user' }).click();
  await dialog.getByLabel('E-mail').fill(` New-${city.tenant.id}@Example.org `);
  await dialog.getByLabel('Name').fill('New Operator');
  await dialog.getByRole('button', { name: 'Create invitation' }).click();
  await expect(dialog.getByText('Code for New Operator')).toBeVisible();
  await dialog.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /^New Operator, new-.*Invited/ })).toBeVisible();
  await expectAccessible(page, 'Users');

  await page.getByRole('button', { name: /^Test Supervisor/ }).click();
  await dialog.getByRole('radio', { name: 'Planner' }).click();
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(
    page
      .getByText(/supervisor/i)
      .filter({ hasText: /last|at least one/i })
      .first(),
  ).toBeVisible();
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: /^Test Planner/ }).click();
  await dialog.getByRole('radio', { name: 'Operator' }).click();
  await expectAccessible(page, 'A user');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Test Planner.*Operator/ }).click();
  await dialog.getByRole('button', { name: 'Deactivate' }).click();
  await dialog.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('button', { name: /^Test Planner.*Deactivated/ })).toBeVisible();
  await expect(city.planner(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });

  await page.goto(`${city.url}/audit`);
  await expect(page.getByText(/New Operator/)).toBeVisible();
  await expectAccessible(page, 'Audit trail');
});

test('a feed key works from when it is issued until it is revoked', async ({ page, city, signIn }) => {
  const dialog = page.getByRole('dialog');
  await signIn('supervisor', '/setup/keys');
  await page.getByRole('button', { name: 'Issue a key' }).click();
  await dialog.getByLabel('Name').fill('Provider');
  const issued = page.waitForResponse((reply) => reply.url().endsWith('/keys') && reply.request().method() === 'POST');
  await dialog.getByRole('button', { name: 'Issue a key' }).click();
  const { secret } = await (await issued).json();
  await expect(dialog.getByText(secret)).toBeVisible();
  await dialog.getByRole('button', { name: 'Done' }).click();
  await expectAccessible(page, 'Keys');
  const deliver = () =>
    callerFor({ serverUrl: city.url, token: secret })(feedEndpoints.deliver, { file: READINGS_CSV_HEADER });
  await deliver();

  await page.getByRole('button', { name: 'Revoke Provider' }).click();
  await dialog.getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('Key revoked')).toBeVisible();
  await expect(deliver()).rejects.toMatchObject({ status: 401 });
});

test('a changed password signs in', async ({ page, city, signIn }) => {
  const password = 'another long password';
  await signIn('planner', '/password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat the new password').fill(password);
  await expectAccessible(page, 'Change password');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await city.anyone(sessionEndpoints.signIn, { body: { email: city.planner.email, password } });
});
