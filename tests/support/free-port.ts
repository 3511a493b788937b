import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { until } from './until';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export const untilListening = (port: number): Promise<void> =>
  until(`port ${port}`, () => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').finally(() => socket.destroy());
  });
