// What the server lets go of by itself. Records are aged in the database, since months of seconds would take too long.
import { alertEndpoints } from '@traffic/contract/alerts';
import { sessionEndpoints } from '@traffic/contract/identity';
import { STREAM_UNAUTHENTICATED } from '@traffic/contract/stream';
import { MINUTE_MS } from '@traffic/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { buildIncidentTown } from '../support/incident-town';
import { startStandIn } from '../support/stand-in';
import { openStream } from '../support/stream';

async function justBeforeMidnight() {
  const city = await startStandIn({ startMs: Date.parse('2027-01-06T23:59:50Z') });
  onTestFinished(() => city.close());
  const { context } = await city.inside();
  return { city, execute: (sql) => context.transaction((tx) => tx.execute(sql)) };
}

test('alerts are kept for 90 days', async () => {
  const { city, execute } = await justBeforeMidnight();
  const town = await buildIncidentTown(city);
  const ageAll = (days) => execute(`UPDATE alerts SET created_at = created_at - interval '${days} days'`);
  await town.raise({ eastM: 125 });
  await ageAll(2);
  const kept = await town.raise({ eastM: 725 });
  await ageAll(89);

  await city.clock.advance(MINUTE_MS);
  await expect
    .poll(async () => (await city.operator(alertEndpoints.list)).items)
    .toMatchObject([{ refId: kept.incident.id }]);
});

test('a session ends after 30 days, and its stream with it', async () => {
  const { city, execute } = await justBeforeMidnight();
  const stream = await openStream(city.url, city.operator.token);
  const age = ({ user }, days) =>
    execute(`UPDATE sessions SET expires_at = expires_at - interval '${days} days' WHERE user_id = '${user.id}'`);
  await age(city.operator, 30);
  await age(city.supervisor, 29);

  await city.clock.advance(MINUTE_MS);
  expect(await stream.closed).toBe(STREAM_UNAUTHENTICATED);
  await expect(city.operator(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });
  expect(await city.supervisor(sessionEndpoints.account)).toMatchObject({ user: { role: 'supervisor' } });
});
