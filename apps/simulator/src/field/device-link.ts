// What every simulated MQTT device has in common: the connection, the fencing epoch, expiry, acks and the heartbeat.
import type { Socket } from 'node:net';
import type { DeviceCredential } from '@traffic/contract/devices';
import { commandSchema, EPOCH_MEMORY_SEC, HEARTBEAT_SEC } from '@traffic/contract/field';
import type { FieldCommand, FieldStatus, Order, RefusalReason, upMessages } from '@traffic/contract/field';
import { connectAsync, type MqttClient } from 'mqtt';
import type { z } from 'zod';

export interface DeviceAddress {
  brokerUrl: string;
  credential: DeviceCredential;
  /** The device's clock, for tests that set the server's. */
  nowMs?: () => number;
}

/** The part that differs from one kind of device to another. */
export interface Equipment {
  /** Null when the order is now in force. */
  obey(order: Order, expiresAtMs: number): RefusalReason | null;
  /** The order in force has expired. */
  lapse(): void;
  status(): Partial<Omit<FieldStatus, 'commandId'>>;
  /** Sends whatever else goes with each status. */
  onStatus?(): void;
}

type UpMessages = typeof upMessages;

export class DeviceLink {
  /** `refuse` answers every command with a fault. `ignore` neither obeys nor answers. `withhold_ack` only obeys. */
  conduct: 'obey' | 'refuse' | 'ignore' | 'withhold_ack' = 'obey';
  /** Sees each command as it arrives. */
  onCommand: (command: FieldCommand) => void = () => {};
  readonly nowMs: () => number;
  private client: MqttClient | undefined;
  private inForce: { id: string; expiresAtMs: number } | null = null;
  private highest = { epoch: 0, seenAtMs: 0 };
  private lastStatus = { json: '', atMs: 0 };

  constructor(
    private readonly address: DeviceAddress,
    private readonly equipment: Equipment,
  ) {
    this.nowMs = address.nowMs ?? Date.now;
  }

  async connect(): Promise<void> {
    const { username, secret, topicPrefix } = this.address.credential;
    const will = { topic: `${topicPrefix}/up/offline`, payload: Buffer.from('{}'), qos: 1 } as const;
    const options = { username, password: secret, clientId: username, will, queueQoSZero: false };
    // A server that is still starting refuses even a good secret.
    const client = await connectAsync(this.address.brokerUrl, { ...options, reconnectOnConnackError: true }, false);
    this.client = client;
    // The client reconnects by itself, and there is nobody in a cabinet to tell.
    client.on('error', () => {});
    client.on('message', (_, payload) => this.receive(payload));
    const sendAtOnce = () => (client.stream as Socket).setNoDelay(true);
    sendAtOnce();
    client.on('connect', sendAtOnce).on('connect', () => this.sendStatus());
    await client.subscribeAsync(`${topicPrefix}/down/command`, { qos: 1 });
    this.sendStatus();
  }

  /** Drops the line without a goodbye, so that the broker sends the last will. `connect` brings it back. */
  async disconnect(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    await client?.endAsync(true);
  }

  send<Kind extends keyof UpMessages>(kind: Kind, message: z.input<UpMessages[Kind]>): void {
    if (!this.client?.connected) return;
    const topic = `${this.address.credential.topicPrefix}/up/${kind}`;
    this.client.publish(topic, JSON.stringify(message), { qos: kind === 'ack' ? 1 : 0 }, () => {});
  }

  /** Call it once a second, or after moving the clock. */
  tick(): void {
    if (this.inForce && this.inForce.expiresAtMs <= this.nowMs()) this.dropOrder();
    const isDue = this.nowMs() - this.lastStatus.atMs >= (HEARTBEAT_SEC - 1) * 1000;
    if (isDue || JSON.stringify(this.equipment.status()) !== this.lastStatus.json) this.sendStatus();
  }

  /** Forgets the order in force, as on expiry, a fault or a power cut. */
  dropOrder(): void {
    this.inForce = null;
    this.equipment.lapse();
    this.sendStatus();
  }

  private sendStatus(): void {
    const status = this.equipment.status();
    this.lastStatus = { json: JSON.stringify(status), atMs: this.nowMs() };
    this.send('status', { ...status, commandId: this.inForce?.id ?? null });
    this.equipment.onStatus?.();
  }

  private receive(payload: Buffer): void {
    const command = commandSchema.parse(JSON.parse(payload.toString()));
    this.onCommand(command);
    if (this.conduct === 'ignore') return;
    const reason = this.carryOut(command);
    if (this.conduct === 'withhold_ack') return;
    const commandId = command.id;
    this.send('ack', reason ? { commandId, accepted: false, reason } : { commandId, accepted: true });
    this.tick();
  }

  private carryOut({ id, epoch, expiresAt, order }: FieldCommand): RefusalReason | null {
    const nowMs = this.nowMs();
    if (epoch < this.highest.epoch && nowMs - this.highest.seenAtMs < EPOCH_MEMORY_SEC * 1000) return 'stale_epoch';
    this.highest = { epoch, seenAtMs: nowMs };
    const expiresAtMs = Date.parse(expiresAt);
    if (expiresAtMs <= nowMs) return 'expired';
    const reason = this.conduct === 'refuse' ? 'fault' : this.equipment.obey(order, expiresAtMs);
    if (!reason && order.type !== 'plan') this.inForce = { id, expiresAtMs };
    return reason;
  }
}
