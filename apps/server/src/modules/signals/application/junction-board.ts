// Every junction of the tenant, in memory, kept in step with the road network and its controller.
import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { junctionChannel } from '@traffic/contract/junctions';
import { modeOf } from '@traffic/core/claims';
import { Refusal } from '@traffic/core/text';
import { inSlices, type TenantContext } from '../../../platform';
import type { Devices } from '../../devices';
import type { Network } from '../../network';
import { untouchedSettings, type JunctionSettings } from '../domain/junction-settings';
import { liveOf } from '../domain/junction-views';
import { RunningJunction } from '../domain/running-junction';
import type { SignalEvents } from '../domain/signal-types';
import { siteOf, type Site } from '../domain/site';
import { deleteSettings, loadSettings } from '../infrastructure/settings-store';
import { messages } from '../messages';

export type JunctionBoard = Awaited<ReturnType<typeof startJunctionBoard>>;

export async function startJunctionBoard(
  context: TenantContext,
  { network, devices }: { network: Network; devices: Devices },
) {
  const { clock, stream } = context;
  const stored = await context.transaction(loadSettings);
  const running = new Map<string, RunningJunction>();
  const announced = new WeakMap<RunningJunction, string>();
  const events = new EventEmitter<SignalEvents>();

  const settingsOf = (site: Site): JunctionSettings => stored.get(site.id) ?? untouchedSettings(site);
  const pushLive = (junction: RunningJunction) =>
    stream.push(junctionChannel, junction.site.id, () => liveOf(junction, clock.now()));

  /** Tells consoles and the modules above when a junction's state has changed, and only then. */
  function announce(junction: RunningJunction): void {
    const mode = modeOf(junction.winner(clock.now()));
    const accepted = junction.controller?.answer()?.accepted;
    const { sensing, setAside } = junction.watch.picture;
    const state = `${mode} ${junction.obstacle} ${mode === 'manual' ? accepted : accepted === false} ${sensing} ${setAside.length}`;
    const before = announced.get(junction);
    if (state === before) return;
    announced.set(junction, state);
    if (before === undefined) return;
    stream.changed('junctions');
    pushLive(junction);
    events.emit('mode', junction.site.id);
  }

  function reconsider(junction: RunningJunction, afresh = false): void {
    junction.reconsider(clock.now(), afresh);
    announce(junction);
  }

  function configure(junction: RunningJunction, site: Site, afresh = false): void {
    const planChanged = junction.configure(site, settingsOf(site));
    reconsider(junction, afresh);
    if (planChanged) events.emit('plan', site.id);
  }

  /** Set up on first use, so that importing a thousand junctions stalls nothing. */
  function get(junctionId: string): RunningJunction | undefined {
    let junction = running.get(junctionId);
    const record = junction ? undefined : network.junction(junctionId);
    if (record) {
      const site = siteOf(network.graph, record);
      junction = new RunningJunction(site, settingsOf(site));
      junction.controller = devices.controllerAt(junctionId);
      running.set(junctionId, junction);
      reconsider(junction);
    }
    return junction;
  }

  const withJunction = (junctionId: string | null | undefined, work: (junction: RunningJunction) => void) => {
    const junction = junctionId ? get(junctionId) : undefined;
    if (junction) work(junction);
  };

  function followNetwork(junctionId: string): void {
    const [junction, record] = [running.get(junctionId), network.junction(junctionId)];
    if (!junction || !record) return void get(junctionId);
    const site = siteOf(network.graph, record);
    if (!isDeepStrictEqual(site, junction.site)) configure(junction, site);
  }

  async function forget(junctionIds: string[]): Promise<void> {
    for (const junctionId of junctionIds) running.delete(junctionId);
    const withSettings = junctionIds.filter((junctionId) => stored.delete(junctionId));
    if (withSettings.length > 0) await context.transaction((tx) => deleteSettings(tx, withSettings));
  }

  network.events.on('junctionsChanged', ({ added, updated, removed }) => {
    context.inBackground(() => forget(removed.map(({ id }) => id)));
    context.inBackground(() => inSlices([...updated, ...added], ({ id }) => followNetwork(id)));
    stream.changed('junctions');
  });
  // A road's lanes or limit can change without its junction changing.
  network.events.on('changed', () => context.inBackground(() => inSlices([...running.keys()], followNetwork)));

  devices.events.on('controller', (junctionId) =>
    withJunction(junctionId, (junction) => {
      junction.useController(devices.controllerAt(junctionId), clock.now());
      reconsider(junction);
    }),
  );
  devices.events.on('health', (deviceId) => {
    const record = devices.recordOf(deviceId);
    if (record?.kind === 'controller') withJunction(record.junctionId, reconsider);
  });
  devices.events.on('answer', ({ junctionId }) => withJunction(junctionId, announce));
  devices.events.on('sensors', (junctionId, reports) => get(junctionId)?.watch.takeReports(reports));
  devices.events.on('lamps', (junctionId, lamps) =>
    withJunction(junctionId, (junction) => {
      if (!junction.takeLamps(lamps, clock.now())) return;
      events.emit('lamps', junctionId, { ...lamps, fault: null });
      pushLive(junction);
    }),
  );

  await forget([...stored.keys()].filter((junctionId) => !network.junction(junctionId)));
  const setUpAll = () => inSlices(network.junctions(), ({ id }) => get(id));
  await setUpAll();

  return {
    events,
    get,
    withJunction,
    announce,
    pushLive,
    reconsider,
    all: () => setUpAll().then(() => network.junctions().map(({ id }) => get(id)!)),
    /** Those that have a controller. */
    controlled: () => [...running.values()].filter(({ controller }) => controller),
    isStored: (junctionId: string) => stored.has(junctionId),

    find(junctionId: string): RunningJunction {
      const junction = get(junctionId);
      if (!junction) throw new Refusal('not_found', messages.notFound);
      return junction;
    },

    /** Takes on settings that have been committed. */
    adopt(junction: RunningJunction, settings: JunctionSettings): void {
      stored.set(junction.site.id, settings);
      configure(junction, junction.site, junction.confirmed);
    },
  };
}
