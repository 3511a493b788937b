import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LABEL_RULE = 'label-content-name-mismatch';

/** axe leaves out the lines of a card that the screen's edge cuts off, so such a card is judged again in full view. */
async function labelMatchesInFullView(page: Page, selector: string) {
  await page.locator(selector).evaluate((control) => control.scrollIntoView({ block: 'center' }));
  const { violations } = await new AxeBuilder({ page }).include(selector).withRules(LABEL_RULE).analyze();
  return violations.length === 0;
}

/** Checks what is on screen against WCAG 2.1 AA, in both themes. */
export async function expectAccessible(page: Page, what = page.url()) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    const found: string[] = [];
    for (const { id, nodes } of violations) {
      for (const { html, failureSummary, target } of nodes) {
        if (id === LABEL_RULE && (await labelMatchesInFullView(page, String(target[0])))) continue;
        found.push(`${id}: ${failureSummary} ${html}`);
      }
    }
    expect.soft(found, `${what}, ${colorScheme}`).toEqual([]);
  }
}
