// The commands that need no running server.
import { signalGrid } from '@traffic/core/sample-networks';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createTenantByCommand, runCommand, scratchFolder } from '../support/command';

const folder = scratchFolder();
afterAll(folder.remove);

const refusal = (text: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^(Building.*\\n)?.*${text}.*\\n$`)),
});

function inspect(content: string) {
  const file = join(folder.path, 'roads.geojson');
  writeFileSync(file, content);
  return runCommand(['network', 'inspect', file, '--json']);
}

test('network inspect prints only its JSON, and refuses a corrupt file in one line', async () => {
  const network = JSON.stringify(signalGrid({ rows: 2, columns: 2 }));
  const { code, stdout } = await inspect(network);
  expect([code, JSON.parse(stdout)]).toEqual([0, { segments: 96, lengthKm: 4.8, junctions: 4, warnings: [] }]);
  expect(await inspect(network.slice(0, -40))).toEqual(refusal('JSON'));
  expect(await runCommand(['network', 'inspect', 'absent.pbf'])).toEqual(refusal('no such file or folder: absent.pbf'));
});

test('tenant create names a wrong time zone, and reset-password gives a new code for a known account', async () => {
  const data = ['--data', join(folder.path, 'data')];
  const details = ['--name', 'Kadıköy', '--timezone', 'Istanbul', '--supervisor', 'first@example.org'];
  expect(await runCommand(['tenant', 'create', ...details, ...data])).toEqual(refusal('not a time zone'));

  const first = await createTenantByCommand('First', data);
  const { stdout } = await runCommand(['tenant', 'reset-password', 'First@Example.org', ...data]);
  expect(stdout).toMatch(/code for first@example\.org: (\w{4}-){3}\w{4}\n/);
  expect(stdout).not.toContain(first);
});
