// The RSMP project's own schemas, and a transcript of its controller emulator.
import { frameOf, rsmpMessageSchema } from '@traffic/contract/rsmp';
import Ajv from 'ajv/dist/2020';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SitePicture } from '../../apps/server/src/modules/devices/infrastructure/rsmp/site-picture';
import { buildIncidentTown } from '../support/incident-town';
import { addRsmpJunction, withRsmp } from '../support/rsmp';
import {
  applyAndRollBack,
  changeModes,
  connectRsmpJunction,
  passAmbulance,
  shortenGreens,
} from '../support/rsmp-story';
import { startStandIn } from '../support/stand-in';

const folder = join(process.env.TRAFFIC_TEST_DATA ?? '', 'rsmp');
const transcript = readFileSync(join(folder, 'controller-transcript.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .map((entry) => ({ direction: entry.dir, message: Object.values(entry).find((value) => value?.mType) }));
const recorded = (wanted) => transcript.filter(({ direction }) => direction === wanted).map(({ message }) => message);

function officialValidator() {
  const ajv = new Ajv({ strict: false, unicodeRegExp: false });
  const idOf = (file) => pathToFileURL(join(folder, 'schemas', file)).href;
  for (const file of readdirSync(join(folder, 'schemas'), { recursive: true }).filter((name) =>
    name.endsWith('.json'),
  )) {
    // Two of the patterns are written for Ruby.
    const text = readFileSync(new URL(idOf(file)), 'utf8')
      .replaceAll('(?-mix:', '(?:')
      .replace('\\\\g<item>', '\\\\d{1,2}-\\\\d{1,2}-\\\\d{1,2}');
    const { $schema, ...schema } = JSON.parse(text);
    ajv.addSchema({ ...schema, $id: idOf(file) });
  }
  return ajv.compile({ allOf: [{ $ref: idOf('core/3.2.2/rsmp.json') }, { $ref: idOf('tlc/1.2.1/rsmp.json') }] });
}

const isValid = officialValidator();
let standIn;
beforeAll(async () => void (standIn = await startStandIn(withRsmp)));
afterAll(() => standIn.close());

test('the validator catches the transcript’s one deliberate mistake', () => {
  expect(recorded('out').filter((message) => !isValid(message))).toHaveLength(1);
});

test('every message that the driver sends fits the official schemas', async () => {
  const city = await standIn.addTenant();
  const site = await connectRsmpJunction(city);
  await changeModes(site);
  await applyAndRollBack(city, site);
  await passAmbulance(city, site);
  site.unsupported.add('M0022');
  await passAmbulance(city, site);
  await shortenGreens(city, site);
  await site.eventually(site.commandCodes).toContain('M0018');
  site.link.send({ type: 'Unheard of' });
  await site.eventually(() => site.received.some(({ type }) => type === 'MessageNotAck')).toBe(true);

  const everyCommand = ['M0002', 'M0005', 'M0006', 'M0007', 'M0014', 'M0015', 'M0018', 'M0022', 'M0023'];
  expect([...new Set(site.commandCodes())].sort()).toEqual(everyCommand);
  expect(site.received.filter((message) => !isValid(message))).toEqual([]);
});

test('every message of the emulator is acknowledged', async () => {
  const city = await standIn.addTenant();
  const town = await buildIncidentTown(city);
  await addRsmpJunction(city, town.junctionAt(400).id, { siteId: recorded('in')[0].siteId[0].sId });
  const socket = connect(city.rsmpPort, '127.0.0.1');
  await once(socket, 'connect');
  let replies = '';
  socket.on('data', (data) => (replies += data)).write(recorded('in').map(frameOf).join(''));

  const acknowledged = () => [...replies.matchAll(/"MessageAck","oMId":"([^"]+)"/g)].map(([, id]) => id);
  await expect.poll(acknowledged).toEqual(recorded('in').flatMap(({ mId }) => mId ?? []));
  socket.destroy();
});

test('the emulator’s statuses and alarms are read as it meant them', () => {
  const picture = new SitePicture();
  for (const message of recorded('in')) picture.take(rsmpMessageSchema.parse(message));
  expect(picture.lookUp('bands', 1, 1)).toBe(7);
  expect(picture.lookUp('cycles', 2)).toBe(6);
  // It acknowledged an offset of 12, and kept 0.
  expect(picture.lookUp('offsets', 1)).toBe(0);
  expect(picture.list('priorities')).toMatchObject([{ r: 'c', s: 'received' }]);
  expect(picture.faults).toEqual([
    { code: 'yellow_flash', major: true },
    { code: 'A0302 DL1', major: false },
  ]);
});
