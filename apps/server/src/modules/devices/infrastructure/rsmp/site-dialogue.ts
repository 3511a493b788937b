// Questions and commands to one controller. Its responses carry no request id, so the caller awaits each in turn.
import type { RsmpMessage } from '@traffic/contract/rsmp';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { setTimeout as sleep } from 'node:timers/promises';
import { NotAcknowledged, type RsmpConnection } from '../../../../platform';
import { statuses, type SitePicture, type StatusName } from './site-picture';

const RESPONSE_PATIENCE_MS = 10_000;
const READ_BACK_WAITS_MS = [0, 100, 400, 1_500];

const commands = {
  timePlan: { cCI: 'M0002', cO: 'setPlan' },
  route: { cCI: 'M0005', cO: 'setEmergency' },
  input: { cCI: 'M0006', cO: 'setInput' },
  fixedTime: { cCI: 'M0007', cO: 'setFixedTime' },
  bands: { cCI: 'M0014', cO: 'setCommands' },
  offset: { cCI: 'M0015', cO: 'setOffset' },
  cycle: { cCI: 'M0018', cO: 'setCycleTime' },
  priority: { cCI: 'M0022', cO: 'requestPriority' },
  fallback: { cCI: 'M0023', cO: 'setTimeout' },
} as const;
export type CommandName = keyof typeof commands;

export type SiteDialogue = ReturnType<typeof siteDialogue>;

export function siteDialogue(
  connection: RsmpConnection,
  picture: SitePicture,
  mapping: RsmpMapping,
  maySend: () => boolean,
) {
  const address = { cId: mapping.componentId, ntsOId: '', xNId: '' };
  const { securityCode } = mapping;

  async function exchange(message: object, responseType: RsmpMessage['type']): Promise<void> {
    let responded = () => {};
    const response = new Promise<void>((resolve) => (responded = resolve));
    const listener = ({ type }: RsmpMessage) => type === responseType && responded();
    connection.on('message', listener).on('close', responded);
    try {
      await connection.send({ ...address, ...message });
      // Some controllers acknowledge a command and never respond; reading the status back settles it either way.
      await Promise.race([response, sleep(RESPONSE_PATIENCE_MS, undefined, { ref: false })]);
    } catch (error) {
      if (error instanceof NotAcknowledged) error.message = error.message.replaceAll(securityCode, '…');
      throw error;
    } finally {
      connection.off('message', listener).off('close', responded);
    }
  }

  /** False when the controller does not have this status. */
  const ifOffered = (asking: Promise<void>) =>
    asking.then(
      () => true,
      (error: unknown) => (error instanceof NotAcknowledged ? false : Promise.reject(error as Error)),
    );
  const read = (name: StatusName) =>
    ifOffered(exchange({ type: 'StatusRequest', sS: [statuses[name]] }, 'StatusResponse'));

  return {
    read,
    offers: async (name: StatusName) => picture.knows(name) || ((await read(name)) && picture.knows(name)),
    /** One at a time, since a controller refuses a whole list for one status that it lacks. */
    subscribe: (name: StatusName) =>
      ifOffered(
        connection.send({ ...address, type: 'StatusSubscribe', sS: [{ ...statuses[name], uRt: '0', sOc: true }] }),
      ),

    async command(name: CommandName, values: Record<string, string | number>): Promise<void> {
      if (!maySend()) return connection.close('This process no longer controls the junction');
      const all = name === 'priority' ? values : { ...values, securityCode };
      const arg = Object.entries(all).map(([n, value]) => ({ ...commands[name], n, v: String(value) }));
      await exchange({ type: 'CommandRequest', arg }, 'CommandResponse');
    },

    /** Reads a status back until it shows that a command took effect. */
    async confirms(name: StatusName, holds: () => boolean): Promise<boolean> {
      for (const waitMs of READ_BACK_WAITS_MS) {
        if (waitMs > 0) await sleep(waitMs);
        if (!(await read(name))) return false;
        if (picture.knows(name) && holds()) return true;
      }
      return false;
    },
  };
}
