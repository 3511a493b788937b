import { expect, test } from 'vitest';
import { readSettings } from './settings';

const read = (environment, host = '127.0.0.1') => readSettings({ purpose: 'real', host, port: 8080 }, environment);

test.each([
  [{ DATABASE_URL: 'mysql://user:hunter2@host/db' }, 'DATABASE_URL: must look like postgres://'],
  [{ MQTT_URL: 'localhost:1883' }, 'MQTT_URL: must look like'],
  [{ TRAFFIC_MQTT_PORT: '70000' }, 'TRAFFIC_MQTT_PORT'],
  [{ TRAFFIC_TLS_CERT: 'cert.pem' }, 'Set both'],
  [{ TRAFFIC_TLS_CERT: 'missing.pem', TRAFFIC_TLS_KEY: 'missing.key' }, 'cannot be used'],
])('%o is refused by name, without repeating a password', (environment, message) => {
  expect(() => read(environment)).toThrow(message);
  expect(() => read(environment)).not.toThrow('hunter2');
});

test('an empty variable is an unset one', () => {
  expect(read({ DATABASE_URL: '' }).databaseUrl).toBeUndefined();
});

test('beyond loopback, TLS is needed unless a proxy adds it', () => {
  expect(() => read({}, '0.0.0.0')).toThrow('needs TLS');
  expect(read({ TRAFFIC_BEHIND_PROXY: 'true' }, '0.0.0.0').host).toBe('0.0.0.0');
});

test('RSMP is off until it has a port, and beyond loopback needs certificates or a list of addresses', () => {
  const open = { TRAFFIC_RSMP_PORT: '12111', TRAFFIC_RSMP_HOST: '0.0.0.0' };
  expect(read({}).rsmp).toBeUndefined();
  expect(() => read(open)).toThrow('TRAFFIC_RSMP_CLIENT_CA');
  expect(() => read({ ...open, TRAFFIC_RSMP_ALLOW: 'cabinets' })).toThrow('must list addresses');
  expect(read({ ...open, TRAFFIC_RSMP_ALLOW: '127.0.0.2' }).rsmp.port).toBe(12111);
});
