// Browser checks: the built console against the real server, with a new city for each test.
import { test as base, expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { PASSWORD, startStandIn, type StandIn, type TestCity } from '../../support/stand-in';

export { expect };
export * from './accessibility';
export * from './map';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1600, height: 900 };

type Role = 'operator' | 'supervisor' | 'planner';

interface Fixtures {
  city: TestCity;
  /** Signs in through the form, and then opens the path. */
  signIn(role: Role, path?: string): Promise<void>;
}

export async function signInAs(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const test = base.extend<Fixtures, { standIn: StandIn }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const standIn = await startStandIn({
        flowing: true,
        consoleDir: join(import.meta.dirname, '../../../apps/console/dist'),
      });
      await use(standIn);
      await standIn.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  city: async ({ standIn }, use) => use(await standIn.addTenant()),

  async page({ page }, use) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes, 'errors that the page did not catch').toEqual([]);
  },

  async signIn({ page, city }, use) {
    await use(async (role, path) => {
      await page.goto(city.url);
      await signInAs(page, city[role].email);
      await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
      if (path) await page.goto(city.url + path);
    });
  },
});
