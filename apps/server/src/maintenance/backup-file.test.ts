import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { linesOf } from './backup-file';

const folder = mkdtempSync(join(tmpdir(), 'traffic-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));

const lines = ['first', 'a pasted\u2028note\u2029', 'ş'.repeat(100_000), 'last'];
const whole = gzipSync(`${lines.join('\n')}\n`);

async function read(bytes: Uint8Array) {
  const [file, found] = [join(folder, 'backup'), [] as string[]];
  writeFileSync(file, bytes);
  for await (const line of linesOf(file)) found.push(line);
  return found;
}

test('only a line feed ends a line, however long it is', async () => {
  expect(await read(whole)).toEqual(lines);
});

test('a file that was cut short is an error', async () => {
  await expect(read(whole.subarray(0, -4))).rejects.toMatchObject({ code: 'Z_BUF_ERROR' });
});
