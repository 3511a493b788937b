// One controller's TCP connection: framing, acknowledgements and their deadline.
import { frameOf, frameSplitter, rsmpMessageSchema, type RsmpMessage } from '@traffic/contract/rsmp';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Socket } from 'node:net';
import { z } from 'zod';
import type { Logger } from '../log';

const ACK_PATIENCE_MS = 30_000;
// A controller back from an outage sends its whole buffer first, and our acknowledgement waits behind it.
const BUSY_PATIENCE_MS = 10 * ACK_PATIENCE_MS;
const MAX_UNREAD_BYTES = 4 * 2 ** 20;
const GOODBYE_MS = 1_000;

const envelopeSchema = z.object({ mType: z.literal('rSMsg'), mId: z.string().max(200).optional() });

/** The controller answered MessageNotAck. */
export class NotAcknowledged extends Error {}

interface Awaited {
  sentAtMs: number;
  resolve(): void;
  reject(cause: Error): void;
}

export class RsmpConnection extends EventEmitter<{ message: [RsmpMessage]; close: [] }> {
  /** A listener may set this to refuse the message that it is given, which also ends the connection. */
  rejection: string | undefined;
  private readonly awaited = new Map<string, Awaited>();
  private heardAtMs = performance.now();
  private closed = false;

  constructor(
    private readonly socket: Socket,
    public log: Logger,
  ) {
    super();
    const split = frameSplitter();
    const deadlineCheck = setInterval(() => this.checkDeadline(), 1_000);
    socket.setNoDelay(true).setEncoding('utf8');
    socket.on('data', (text: string) => {
      this.heardAtMs = performance.now();
      socket.cork();
      try {
        for (const frame of this.closed ? [] : split(text)) if (!this.closed) this.take(frame);
      } catch (error) {
        // A parser's message quotes the input, which may hold the security code.
        this.close(error instanceof SyntaxError ? 'A message is not JSON' : (error as Error).message);
      }
      socket.uncork();
    });
    socket.on('error', (error) => this.close(error.message));
    socket.on('close', () => {
      clearInterval(deadlineCheck);
      this.close('The controller hung up', 'info');
    });
  }

  /** Resolves when the controller has acknowledged it, which only means that it was understood. */
  send(message: object): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.closed) return reject(new Error('The connection is closed'));
      const mId = randomUUID();
      this.awaited.set(mId, { sentAtMs: performance.now(), resolve, reject });
      // After the acknowledgement of whichever message is being handled now.
      queueMicrotask(() => this.write({ mId, ...message }));
    });
  }

  close(reason: string, level: 'info' | 'warn' = 'warn'): void {
    if (this.closed) return;
    this.closed = true;
    this.log[level]({ reason }, 'An RSMP connection was closed');
    this.socket.end();
    setTimeout(() => this.socket.destroy(), GOODBYE_MS).unref();
    for (const { reject } of this.awaited.values()) reject(new Error(reason));
    this.awaited.clear();
    this.emit('close');
  }

  private write(message: object): void {
    if (this.socket.writableLength > MAX_UNREAD_BYTES) this.close('The controller has stopped reading');
    if (!this.closed) this.socket.write(frameOf(message));
  }

  private take(frame: string): void {
    const json: unknown = JSON.parse(frame);
    const envelope = envelopeSchema.safeParse(json).data;
    const message = rsmpMessageSchema.safeParse(json).data;
    if (!envelope || (!message && !envelope.mId)) throw new Error('A message is not RSMP');
    if (!message) return this.write({ type: 'MessageNotAck', oMId: envelope.mId, rea: 'Not understood' });

    if (message.type === 'MessageAck' || message.type === 'MessageNotAck') {
      const sent = this.awaited.get(message.oMId);
      this.awaited.delete(message.oMId);
      return message.type === 'MessageAck' ? sent?.resolve() : sent?.reject(new NotAcknowledged(message.rea));
    }
    this.emit('message', message);
    if (!this.rejection) return this.write({ type: 'MessageAck', oMId: message.mId });
    this.write({ type: 'MessageNotAck', oMId: message.mId, rea: this.rejection });
    this.close(this.rejection);
  }

  private checkDeadline(): void {
    const [oldest] = this.awaited.values();
    if (!oldest) return;
    const nowMs = performance.now();
    const silent = nowMs - Math.max(oldest.sentAtMs, this.heardAtMs) > ACK_PATIENCE_MS;
    if (silent || nowMs - oldest.sentAtMs > BUSY_PATIENCE_MS) this.close('A message was not acknowledged in time');
  }
}
