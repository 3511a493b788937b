// TLS for consoles and devices, and who may connect over RSMP.
import { frameOf, versionMessage } from '@traffic/contract/rsmp';
import { startServer } from '@traffic/server';
import mqtt from 'mqtt';
import { once } from 'node:events';
import { get } from 'node:https';
import { connect as connectPlain } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { authorityIn } from '../support/certificates';
import { scratchFolder } from '../support/command';

const scratch = scratchFolder();
const authority = authorityIn(scratch.path);
const { certFile, keyFile } = authority.issue('server');
const ca = authority.cert;
afterAll(scratch.remove);

async function start(environment) {
  const server = await startServer({ purpose: 'real', environment: { TRAFFIC_LOG_LEVEL: 'silent', ...environment } });
  onTestFinished(server.close);
  return server;
}

const answerTo = (socket, siteId) =>
  new Promise((closed) => {
    let reply = '';
    socket.on('error', () => {}).on('data', (data) => (reply += data));
    socket.on('close', () => closed(reply)).write(frameOf({ mId: 'a', ...versionMessage(siteId) }));
  });

test('one certificate serves HTTP, MQTT and RSMP, where a controller needs one made out to its site', async () => {
  const { url, mqttUrl, rsmpPort } = await start({
    TRAFFIC_TLS_CERT: certFile,
    TRAFFIC_TLS_KEY: keyFile,
    TRAFFIC_RSMP_PORT: '0',
    TRAFFIC_RSMP_CLIENT_CA: authority.certFile,
  });
  const [reply] = await once(get(`${url}/healthz`, { ca }), 'response');
  expect([reply.resume().statusCode, reply.headers['strict-transport-security']]).toEqual([200, expect.any(String)]);
  expect(mqttUrl).toMatch(/^mqtts:/);
  const stranger = mqtt.connectAsync(mqttUrl, { ca, username: 'a', password: 'b', reconnectPeriod: 0 }, false);
  await expect(stranger).rejects.toThrow(/not authorized/i);

  const dial = (identity) => connectTls({ host: '127.0.0.1', port: rsmpPort, ca, ...identity });
  const cabinet = authority.issue('site-1');
  expect(await answerTo(dial({}), 'site-1')).toBe('');
  expect(await answerTo(dial(authorityIn(scratch.path, 'forger').issue('site-2')), 'site-2')).toBe('');
  expect(await answerTo(dial(cabinet), 'site-2')).toContain('The certificate is not for site site-2');
  expect(await answerTo(dial(cabinet), 'site-1')).toContain('Site site-1 is not known here');
});

test('with a list of allowed addresses, RSMP hears only those', async () => {
  const { rsmpPort } = await start({ TRAFFIC_RSMP_PORT: '0', TRAFFIC_RSMP_ALLOW: '127.0.0.2, 127.0.1.0/24' });
  const from = (localAddress) => answerTo(connectPlain({ host: '127.0.0.1', port: rsmpPort, localAddress }), 'a');
  expect(await from('127.0.0.1')).toBe('');
  expect(await from('127.0.0.2')).toContain('not known');
  expect(await from('127.0.1.9')).toContain('not known');
});
