// MQTT as modules see it, whichever broker carries it.
import { EventEmitter } from 'node:events';
import type { Logger } from '../log';

const MAX_PAYLOAD_BYTES = 64 * 1024;

export const deviceTopic = (tenantId: string, deviceId: string, direction: 'up' | 'down', name: string): string =>
  `traffic/${tenantId}/${deviceId}/${direction}/${name}`;

export interface TenantLink {
  /** Whether this is the device's current secret; undefined while the tenant is starting. Only the embedded broker asks. */
  verify(deviceId: string, secret: string): boolean | undefined;
  receive(topic: string, payload: Buffer): void;
}

export interface Broker {
  /** Where devices connect, with no credentials in it. */
  url: string;
  isConnected(): boolean;
  /** Returns the function that detaches the tenant again. */
  attach(tenantId: string, link: TenantLink): Promise<() => void>;
  publish(topic: string, payload: string, qos: 0 | 1): void;
  /** For a broker that keeps accounts of its own. Both come before the commit, and end the device's connection. */
  admit?(tenantId: string, deviceId: string, secret: string): Promise<void>;
  expel?(deviceId: string): Promise<void>;
  /** For a broker that asks `verify`. It comes after the commit, since until then the old secret would reconnect. */
  hangUp?(deviceId: string): void;
  close(): Promise<void>;
}

export interface Credentials {
  verify: TenantLink['verify'];
  isAdmitted(deviceId: string): boolean;
}

export type TenantBroker = ReturnType<typeof tenantBroker>['broker'];

export function tenantBroker(shared: Broker, tenantId: string, holdsLease: () => boolean, log: Logger) {
  const arrivals = new EventEmitter<Record<`up/${string}`, [deviceId: string, payload: unknown]>>();
  let credentials: Credentials | undefined;
  let started = false;

  const link: TenantLink = {
    verify: (deviceId, secret) => (started ? credentials?.verify(deviceId, secret) : undefined),
    receive(topic, payload) {
      const [, , deviceId = '', , ...name] = topic.split('/');
      if (!credentials?.isAdmitted(deviceId) || payload.length > MAX_PAYLOAD_BYTES) return;
      try {
        arrivals.emit(`up/${name.join('/')}`, deviceId, JSON.parse(payload.toString()));
      } catch (err) {
        log.warn({ err, deviceId }, 'A device message was dropped');
      }
    },
  };

  const broker = {
    url: shared.url,
    /** Sends JSON to `down/<name>`, never retained. Dropped when this process has lost the tenant's lease. */
    publish(deviceId: string, name: string, payload: unknown, { qos = 1 }: { qos?: 0 | 1 } = {}): void {
      if (holdsLease()) shared.publish(deviceTopic(tenantId, deviceId, 'down', name), JSON.stringify(payload), qos);
    },
    /** Parsed JSON from `up/<name>`, from a device or tracker with a live key. Check its shape before use. */
    onMessage(name: string, handle: (deviceId: string, payload: unknown) => void): void {
      arrivals.on(`up/${name}`, handle);
    },
    // The rest are for the identity module, which owns the keys.
    useCredentials: (source: Credentials) => void (credentials = source),
    admit: (deviceId: string, secret: string) => shared.admit?.(tenantId, deviceId, secret),
    expel: (deviceId: string) => shared.expel?.(deviceId),
    hangUp: (deviceId: string) => shared.hangUp?.(deviceId),
  };
  /** Once every module listens. A device let in sooner would lose its first status, and wait for its orders. */
  const letDevicesIn = () => void (started = true);
  return { broker, link, letDevicesIn };
}
