// Opens every screen by its address, with records to show, and checks it in both themes.
import { corridorEndpoints } from '@traffic/contract/corridors';
import { createRequire } from 'node:module';
import { makeJunctionWork, stopDevices } from '../support/field';
import { buildIncidentTown } from '../support/incident-town';
import { feedSpeeds } from '../support/readings';
import { DESK, expect, expectAccessible, PHONE, test } from './support';

const { routes } = createRequire(import.meta.url)('../../apps/console/app/navigation/routes.ts');

test.afterEach(stopDevices);

async function furnish(city) {
  const town = await buildIncidentTown(city);
  const [sign] = await town.addMessageSigns();
  const junctionIds = [0, 400].map((eastM) => town.junctionAt(eastM).id);
  await makeJunctionWork(city, junctionIds[0]);
  const corridor = await city.supervisor(corridorEndpoints.create, { body: { name: 'Sahil Yolu', junctionIds } });
  await feedSpeeds(city, (segment) => 10 + (segment % 40), 5);
  const { incident } = await town.raise();
  return {
    Segment: town.eastboundAt(125),
    Incident: incident.id,
    Device: sign.id,
    Corridor: corridor.id,
    junction: junctionIds[0],
  };
}

for (const [name, size] of Object.entries({ phone: PHONE, desk: DESK })) {
  test(`every screen is accessible on the ${name}, light and dark`, async ({ page, city, signIn }) => {
    test.setTimeout(900_000);
    const ids = await furnish(city);
    await page.setViewportSize(size);
    await signIn('supervisor');

    for (const [screen, { path }] of Object.entries(routes)) {
      const address = `/${path.replace(/\/:\w+\?$/, '').replace(/:\w+/, ids[screen] ?? ids.junction)}`;
      // As the browser's own history does, without loading the console again.
      await page.evaluate((to) => {
        history.pushState(null, '', to);
        dispatchEvent(new PopStateEvent('popstate'));
      }, address);
      await expect(page).toHaveURL(city.url + address);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(
        page.getByText(/This screen hit a problem|Could not load this/).filter({ visible: true }),
        screen,
      ).toHaveCount(0);
      await expectAccessible(page, screen);
    }
  });
}
