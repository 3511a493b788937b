import { sampleNetwork, sampleRoad, signalGrid } from '@traffic/core/sample-networks';
import { MINUTE_MS } from '@traffic/core/time';
import { importNetwork } from '../support/network';
import { feedSpeeds } from '../support/readings';
import { DESK, expect, expectRoads, mapCanvas, test } from './support';

const street = sampleNetwork([
  sampleRoad(
    [
      [0, 0],
      [100, 0],
    ],
    { name: 'İnönü Caddesi', highway: 'primary', oneway: 'yes', free_flow_kmh: 50 },
  ),
]);

test('Check 3: Speed colour', async ({ page, city, signIn }) => {
  await importNetwork(city, street);
  await feedSpeeds(city, 45);
  await signIn('operator');
  await expectRoads(page, 'green');

  await feedSpeeds(city, 18);
  await expectRoads(page, 'red');
});

test('after a quick run along the slider, the roads have the colours of where it stopped', async ({
  page,
  city,
  signIn,
}) => {
  await importNetwork(city, street);
  await feedSpeeds(city, (_, minutesAgo) => (minutesAgo === 1 ? 15 : 48), 60);
  await (await city.inside()).city.analysis.settled();
  await signIn('operator');
  await expectRoads(page, 'red');

  for (const [last, colour] of [
    ['End', 'green'],
    ['Home', 'red'],
  ] as const) {
    for (const key of ['End', 'Home', 'End', 'Home', last]) await page.getByRole('slider').press(key);
    await expectRoads(page, colour);
  }
});

test('Check 4: Stale data', async ({ page, city, signIn }) => {
  await importNetwork(city, street);
  await feedSpeeds(city, 30);
  await page.clock.install();
  await signIn('operator');
  await expectRoads(page, 'amber');

  await city.clock.advance(4 * MINUTE_MS);
  await page.clock.fastForward(4 * MINUTE_MS);
  await expectRoads(page, 'grey');
  await expect(page.getByText(/No traffic data since \d\d:\d\d, detection paused/)).toBeVisible();
});

test('Check 10: Forecast slider', async ({ page, city, signIn }) => {
  await importNetwork(city, street);
  // An hour of free flow and then one slow minute: red now, and expected to have cleared within the hour.
  await feedSpeeds(city, (_, minutesAgo) => (minutesAgo === 1 ? 15 : 48), 60);
  const { analysis } = (await city.inside()).city;
  await analysis.settled();
  expect(Math.min(...analysis.forecast().layers[60].speedKmh)).toBeGreaterThan(35);
  await signIn('operator');
  await expectRoads(page, 'red');

  await page.getByRole('slider').press('End');
  await expect(page.getByText(/^Forecast \+60 min · \d\d:\d\d$/)).toBeVisible();
  await expectRoads(page, 'green');

  await page.getByRole('button', { name: 'Now' }).click();
  await expect(page.getByText(/^Forecast/)).toBeHidden();
  await expectRoads(page, 'red');
});

test('a tapped segment opens its detail, which has an address of its own', async ({ page, city, signIn }) => {
  const { segments } = await importNetwork(city, street);
  await feedSpeeds(city, 18, 10);
  await signIn('planner');
  await expectRoads(page, 'red');

  const { width, height } = await mapCanvas(page).boundingBox();
  await mapCanvas(page).click({ position: { x: width / 2 + 40, y: height / 2 } });
  await expect(page).toHaveURL(`${city.url}/segments/${segments[1].id}`);
  await page.reload();
  for (const fact of ['İnönü Caddesi', '18 km/h', '50 km/h', '50 m'])
    await expect(page.getByText(fact, { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('img', { name: /Speed in km\/h over the last 60 minutes/ })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Live map' })).toBeVisible();
});

test('the desk keeps list, map and detail side by side, and search finds a road without its accents', async ({
  page,
  city,
  signIn,
}) => {
  const grid = signalGrid({ rows: 1, columns: 1 });
  const { junctions } = await importNetwork(
    city,
    sampleNetwork([
      ...grid.features,
      sampleRoad(
        [
          [0, 900],
          [300, 900],
        ],
        { name: 'İnönü Caddesi' },
      ),
    ]),
  );
  await page.setViewportSize(DESK);
  await signIn('operator');

  await page.getByRole('button', { name: `${junctions[0].name}, Normal` }).click();
  await expect(page).toHaveURL(`${city.url}/junctions/${junctions[0].id}`);
  await expect(page.getByRole('heading', { name: 'Live map' })).toBeVisible();
  await expect(mapCanvas(page)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page).toHaveURL(`${city.url}/`);

  await page.getByRole('button', { name: 'Find a road or junction' }).click();
  await page.getByRole('searchbox').fill('INONU');
  await page.getByRole('button', { name: /İnönü Caddesi, Road/ }).click();
  await expect(page.getByRole('button', { name: 'İnönü Caddesi', exact: true })).toBeInViewport();
});

test('pins show and open while the roads have still not arrived', async ({ page, city, signIn }) => {
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  await page.route('**/map/roads/**', () => {});
  await signIn('operator');

  const pin = page.getByRole('button', { name: `${junctions[0].name}, Normal` });
  await expect(pin).toBeVisible();
  await expect(page.getByText(/^Loading.*roads/)).toBeVisible();
  await pin.click();
  await expect(page).toHaveURL(`${city.url}/junctions/${junctions[0].id}`);
});

test('without WebGL the roads are drawn on a plain background, and still open', async ({ page, city, signIn }) => {
  await importNetwork(city, street);
  await feedSpeeds(city, 18);
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await signIn('operator');
  const plain = page.getByRole('img', { name: 'Live map' });
  await expect(plain.locator('path')).toHaveCount(2);
  await plain.click();
  await expect(page.getByRole('heading', { name: 'Segment' })).toBeVisible();
});

test('a self-hosted style goes under the roads, and the roads show without it when it fails', async ({
  page,
  city,
  signIn,
}) => {
  await importNetwork(city, street);
  await feedSpeeds(city, 18);
  // Its ground is the amber of a slow road, which the pixel count can then find.
  const ground = { id: 'land', type: 'background', paint: { 'background-color': '#c77700' } };
  let backdrop = { json: { version: 8, sources: {}, layers: [ground] } };
  await page.route('**/map/settings', (route) => route.fulfill({ json: { styleUrl: `${city.url}/backdrop.json` } }));
  await page.route('**/backdrop.json', (route) => route.fulfill(backdrop));
  await signIn('operator');
  await expectRoads(page, 'amber', 'red');

  backdrop = { status: 500 };
  await page.reload();
  await expectRoads(page, 'red');
});
