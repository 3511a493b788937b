// One connected controller, shown to the rest of the server as a device that speaks the field contract.
import type { FieldCommand } from '@traffic/contract/field';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { isoOf, type RsmpConnection, type TenantContext } from '../../../../platform';
import type { DeviceInbox } from '../../domain/driver';
import { detectorReader } from './detector-reader';
import { lampReader } from './lamp-reader';
import { siteDialogue } from './site-dialogue';
import { SiteOrders } from './site-orders';
import { SitePicture, type StatusName } from './site-picture';
import { siteSteering } from './site-steering';

const HEARTBEAT_MS = 5_000;
const FOLLOWED: StatusName[] = [
  'lamps',
  'inputs',
  'switchedOn',
  'manualControl',
  'fixedTime',
  'yellowFlash',
  'timePlan',
  'cycles',
  'priorities',
  'routes',
];

export interface SiteSession {
  take(command: FieldCommand): void;
  everySecond(): void;
  /** Returns the controller to its own programme, and then closes. */
  leave(reason: string): void;
  close(reason: string): void;
}

export function openSiteSession(
  context: TenantContext,
  inbox: DeviceInbox,
  deviceId: string,
  mapping: RsmpMapping,
  connection: RsmpConnection,
): SiteSession {
  const { clock } = context;
  const picture = new SitePicture();
  const dialogue = siteDialogue(connection, picture, mapping, context.holdsLease);
  const orders = new SiteOrders(context, mapping, picture, siteSteering(dialogue, picture, mapping), (ack) =>
    // The caller of `take` has not noted the command yet.
    queueMicrotask(() => {
      inbox.ack(deviceId, ack);
      report();
    }),
  );
  const readLamps = lampReader(mapping);
  const detectors = detectorReader(mapping, clock.now());
  const reported = { status: '', lamps: '', heartbeatAtMs: -Infinity };
  let ready = false;
  let cabinetClockMs = -Infinity;

  function report(again = false): void {
    if (!ready) return;
    const { faults, localControl } = picture;
    const { inForce, plan } = orders;
    const status = { commandId: inForce.commandId, planVersion: plan?.planVersion ?? null, localControl, faults };
    if (again || JSON.stringify(status) !== reported.status) {
      reported.status = JSON.stringify(status);
      inbox.status(deviceId, status);
    }
    if (!plan || !picture.knows('lamps')) return;
    const lamps = readLamps(picture.text('lamps'), plan.plan, inForce.request, clock.now());
    const shown = JSON.stringify({ ...lamps, stageSec: 0 });
    if (again || shown !== reported.lamps) inbox.lamps(deviceId, lamps);
    reported.lamps = shown;
  }

  connection.on('message', (message) => {
    if (message.type === 'Watchdog') {
      // Watchdogs are never buffered. After a step back, all news would pass for history until the picture is made anew.
      if (Date.parse(message.wTs) < cabinetClockMs) connection.rejection = 'The controller’s clock was set back';
      cabinetClockMs = Date.parse(message.wTs);
    }
    if (picture.take(message).includes('detectors') && ready) detectors.take(picture.text('detectors'), clock.now());
    report();
  });
  function goOffline(): void {
    if (ready) inbox.offline(deviceId, {});
    ready = false;
  }
  connection.on('close', goOffline);
  const close = (reason: string) => connection.close(reason, 'info');

  // The answers queue behind any buffered messages, so nothing is reported until the controller has caught up.
  async function catchUp(): Promise<void> {
    for (const name of mapping.detectors.length > 0 ? [...FOLLOWED, 'detectors' as const] : FOLLOWED) {
      if (await dialogue.subscribe(name)) await dialogue.read(name);
      else connection.log.info({ status: name }, 'The controller does not offer a status; carrying on without it');
    }
    await connection.send({ type: 'Watchdog', wTs: isoOf(clock.now()) });
    ready = true;
    orders.letGo();
    report();
  }
  catchUp().catch((error: Error) => connection.close(error.message));

  return {
    take: (command) => void (ready && orders.take(command)),
    close,
    leave(reason) {
      if (!ready) return close(reason);
      goOffline();
      orders.letGo(() => close(reason));
    },
    everySecond() {
      if (!ready) return;
      const nowMs = clock.now();
      orders.letGoIfLapsed();
      const reports = detectors.drain(nowMs);
      if (reports.length > 0) inbox.sensors(deviceId, { reports });
      const heartbeatIsDue = Math.abs(nowMs - reported.heartbeatAtMs) >= HEARTBEAT_MS;
      if (!heartbeatIsDue) return report();
      reported.heartbeatAtMs = nowMs;
      // Only its acknowledgement shows that the controller is still there.
      connection.send({ type: 'Watchdog', wTs: isoOf(nowMs) }).then(
        () => report(true),
        () => {},
      );
    },
  };
}
