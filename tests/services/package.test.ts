// The packed tarball, installed into an empty folder, runs the demo with nothing of the checkout or of Expo.
import { callerFor } from '@traffic/contract/client';
import { sessionEndpoints } from '@traffic/contract/identity';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder, startCommand } from '../support/command';

// The settings that npm passes to its scripts would tie the new folder to this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache|userconfig))|INIT_CWD|NODE_ENV)/.test(name),
  ),
);
const npm = (args, cwd) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

test('the tarball gives a working demo, web console included', { timeout: 900_000 }, async () => {
  const { path: folder, remove } = scratchFolder();
  onTestFinished(remove);
  await npm(['pack', '--pack-destination', folder], join(import.meta.dirname, '../..'));
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(['install', '--no-audit', '--no-fund', `./${tarball}`], folder);
  expect(readdirSync(join(folder, 'node_modules')).filter((name) => /expo|react|tsx|typescript/.test(name))).toEqual(
    [],
  );

  const demo = startCommand(['demo', '--port', '0'], {
    cwd: folder,
    program: [join(folder, 'node_modules/.bin/traffic')],
  });
  onTestFinished(() => demo.stop('SIGKILL'));
  const [, serverUrl, email, password] = await demo.printed(/(http:\S+)[\s\S]*?(operator@\S+) +(\S+)\n/);
  const page = await (await fetch(`${serverUrl}/incidents`, { headers: { accept: 'text/html' } })).text();
  const script = await (await fetch(new URL(/<script src="(.+?)"/.exec(page)[1], serverUrl))).text();
  expect((await fetch(new URL(/"(\/assets\/[^"]+\.ttf)"/.exec(script)[1], serverUrl))).status).toBe(200);
  expect((await fetch(`${serverUrl}/api/v1/docs/static/swagger-ui-bundle.js`)).status).toBe(200);

  const { token } = await callerFor({ serverUrl })(sessionEndpoints.signIn, { body: { email, password } });
  const operator = callerFor({ serverUrl, token });
  expect(await operator(trafficEndpoints.feedHealth)).toMatchObject({ state: 'live' });
  await expect
    .poll(async () => (await operator(junctionEndpoints.list)).filter(({ obstacle }) => obstacle))
    .toEqual([]);
  expect(await demo.stop()).toMatchObject({ code: 0 });
});
