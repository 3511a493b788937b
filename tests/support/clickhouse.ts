// A ClickHouse cluster of two shards, from Debian's package, on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './free-port';

const configOf = (folder, { http, tcp }, nodes) => `<yandex>
  <logger><level>warning</level><log>${folder}/server.log</log></logger>
  <listen_host>127.0.0.1</listen_host><http_port>${http}</http_port><tcp_port>${tcp}</tcp_port>
  <path>${folder}/data/</path><mark_cache_size>67108864</mark_cache_size>
  <users_config>config.xml</users_config>
  <profiles><default/></profiles><quotas><default/></quotas>
  <users><default>
    <password/><networks><ip>127.0.0.1</ip></networks><profile>default</profile><quota>default</quota>
  </default></users>
  <remote_servers><city>
    ${nodes.map((node) => `<shard><replica><host>127.0.0.1</host><port>${node.tcp}</port></replica></shard>`).join('')}
  </city></remote_servers>
</yandex>`;

async function startShard(ports, nodes) {
  const folder = await mkdtemp(join(tmpdir(), 'traffic-clickhouse-'));
  await writeFile(join(folder, 'config.xml'), configOf(folder, ports, nodes));
  const origin = `http://127.0.0.1:${ports.http}`;
  const query = async (body: string) => (await (await fetch(origin, { method: 'POST', body })).text()).trim();
  let server;

  async function start() {
    server = spawn('/usr/sbin/clickhouse-server', ['--config-file=config.xml'], { cwd: folder, stdio: 'ignore' });
    await once(server, 'spawn');
    while ((await query('SELECT 1').catch(() => '')) !== '1') {
      if (server.exitCode !== null) throw new Error(`ClickHouse did not start; see ${folder}/server.log`);
      await sleep(100);
    }
  }
  async function kill() {
    if (server.exitCode === null && server.signalCode === null)
      await Promise.all([once(server, 'exit'), server.kill('SIGKILL')]);
  }

  await start();
  return { origin, query, start, kill, remove: () => kill().then(() => rm(folder, { recursive: true })) };
}

export async function startClickHouse() {
  const [firstHttp, firstTcp, secondHttp, secondTcp] = await Promise.all(Array.from({ length: 4 }, freePort));
  const nodes = [
    { http: firstHttp, tcp: firstTcp },
    { http: secondHttp, tcp: secondTcp },
  ];
  const shards = await Promise.all(nodes.map((ports) => startShard(ports, nodes)));
  return {
    shards,
    urlOf: (database: string) => `${shards[0].origin}/${database}?cluster=city&peer=${shards[1].origin}`,
    stop: () => Promise.all(shards.map((shard) => shard.remove())),
  };
}
