// The controller's end of an RSMP connection: it dials the supervisor, shakes hands, and dials again when cut off.
import { frameOf, frameSplitter, rsmpMessageSchema, versionMessage, type RsmpMessage } from '@traffic/contract/rsmp';
import { randomUUID } from 'node:crypto';
import { connect, type Socket } from 'node:net';

const REDIAL_MS = 1_000;

export interface Site {
  /** Commands and statuses may flow from here on. */
  established(): void;
  /** Returns the messages that follow its acknowledgement. Throwing refuses it, with the error's message. */
  answer(message: RsmpMessage): object[];
}

export class SiteLink {
  established = false;
  /** Sees each message from the supervisor as it was sent. */
  onMessage: (json: unknown) => void = () => {};
  private socket: Socket | undefined;
  private redial: NodeJS.Timeout | undefined;

  constructor(
    private readonly address: { host: string; port: number; siteId: string },
    private readonly site: Site,
    private readonly timestamp: () => string,
  ) {}

  async connect(): Promise<void> {
    const split = frameSplitter();
    const socket = connect(this.address.port, this.address.host).setNoDelay(true).setEncoding('utf8');
    this.socket = socket;
    socket.on('data', (text: string) => split(text).forEach((frame) => this.receive(JSON.parse(frame))));
    // It dials again, and there is nobody in a cabinet to tell.
    socket.on('error', () => {});
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.established = false;
      this.redial = setTimeout(() => void this.connect(), REDIAL_MS);
    });
    this.send(versionMessage(this.address.siteId));
  }

  async disconnect(): Promise<void> {
    clearTimeout(this.redial);
    this.socket?.destroy();
    [this.socket, this.established] = [undefined, false];
  }

  send(message: object): void {
    this.socket?.write(frameOf({ mId: randomUUID(), ...message }));
  }

  private receive(json: unknown): void {
    this.onMessage(json);
    const message = rsmpMessageSchema.parse(json);
    if (!('mId' in message)) return;
    let replies: object[];
    try {
      replies = message.type === 'Version' ? [{ type: 'Watchdog', wTs: this.timestamp() }] : this.site.answer(message);
    } catch (error) {
      this.socket?.write(frameOf({ type: 'MessageNotAck', oMId: message.mId, rea: (error as Error).message }));
      return;
    }
    this.socket?.write(frameOf({ type: 'MessageAck', oMId: message.mId }));
    for (const reply of replies) this.send(reply);
    if (message.type !== 'Watchdog' || this.established) return;
    this.established = true;
    this.site.established();
  }
}
