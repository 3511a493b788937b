// Turns what the centre wants into the commands that bring a controller there, each proved by reading it back.
import type { SignalRequest } from '@traffic/contract/field';
import { rsmpBoolean } from '@traffic/contract/rsmp';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { cycleSecOf, type SignalPlan, type Timing } from '@traffic/core/plans';
import { randomUUID } from 'node:crypto';
import { NotAcknowledged } from '../../../../platform';
import { holdInputsOf, routesOf } from './mapping-rules';
import type { CommandName, SiteDialogue } from './site-dialogue';
import { statuses, type SitePicture, type StatusName } from './site-picture';

// Tells this platform's priority requests from, say, a bus company's.
const OWN_REQUEST = 'traffic-';
const HIGHEST_PRIORITY = 14;
const GRANTED = ['queued', 'activated'];
const OPEN = ['received', ...GRANTED];

/** The controller understood, and did not do it. */
export class NoEffect extends Error {}
/** The controller may still do it: a new time plan often waits for the end of the cycle. */
export class NotYet extends Error {}

const lacking = (status: StatusName) => new NoEffect(`The controller does not offer status ${statuses[status].sCI}`);

export type Step = () => Promise<void>;

export function siteSteering(dialogue: SiteDialogue, picture: SitePicture, mapping: RsmpMapping) {
  const { timePlan } = mapping;
  let call: { approach: number; requestId: string } | undefined;
  // Unknown after connecting: the last centre may have left its plan selected.
  let planCommanded: boolean | undefined;
  let fallbackSet = false;

  const ensure =
    (status: StatusName, holds: () => boolean, command: CommandName, values: Record<string, string | number>): Step =>
    async () => {
      if (holds()) return;
      // What cannot be seen to be on would never be switched off again.
      if (!(await dialogue.offers(status))) throw lacking(status);
      await dialogue.command(command, values);
      if (await dialogue.confirms(status, holds)) return;
      throw new NoEffect(
        `The controller acknowledged a change, but its status ${statuses[status].sCI} does not show it`,
      );
    };

  const inputIsOn = (input: number) => picture.text('inputs')[input - 1] === '1';
  const routeIsOn = (route: number) => picture.list('routes').some(({ id }) => Number(id) === route);
  const stateOf = (requestId?: string) => picture.list('priorities').find(({ r }) => r === requestId)?.s ?? '';

  const setInput = (input: number, on: boolean) =>
    ensure('inputs', () => inputIsOn(input) === on, 'input', { status: rsmpBoolean(on), input });
  const setRoute = (emergencyroute: number, on: boolean) =>
    ensure('routes', () => routeIsOn(emergencyroute) === on, 'route', { status: rsmpBoolean(on), emergencyroute });
  const setFixedTime = (on: boolean) =>
    ensure('fixedTime', () => picture.isAny('fixedTime', 'True') === on, 'fixedTime', { status: rsmpBoolean(on) });

  /** Ends every hold and priority of ours but the wanted one, including those that an earlier centre left. */
  function clearAllBut(request: SignalRequest | null): Step[] {
    const approach = request?.kind === 'priority' ? request.approach : undefined;
    const keptInput = request?.kind === 'hold' ? mapping.phases[request.phase]!.holdInput : null;
    const keptRoute = approach === undefined ? null : mapping.approaches[approach]!.route;
    const cancelRequests: Step = async () => {
      if (call?.approach !== approach) call = undefined;
      for (const { r: requestId = '', s = '' } of picture.list('priorities')) {
        if (!requestId.startsWith(OWN_REQUEST) || requestId === call?.requestId || !OPEN.includes(s)) continue;
        await ensure('priorities', () => !OPEN.includes(stateOf(requestId)), 'priority', {
          requestId,
          type: 'cancel',
        })();
      }
    };
    return [
      cancelRequests,
      ...routesOf(mapping).flatMap((route) => (route === keptRoute ? [] : setRoute(route, false))),
      ...holdInputsOf(mapping).flatMap((input) => (input === keptInput ? [] : setInput(input, false))),
    ];
  }

  async function requestPriority(approach: number, signalGroupId: string): Promise<void> {
    if (call?.approach !== approach || !OPEN.includes(stateOf(call.requestId))) {
      call = { approach, requestId: OWN_REQUEST + randomUUID() };
      const details = { signalGroupId, level: HIGHEST_PRIORITY, vehicleType: 'emergency' };
      await dialogue.command('priority', { requestId: call.requestId, type: 'new', ...details });
    }
    const { requestId } = call;
    if (GRANTED.includes(stateOf(requestId))) return;
    await dialogue.confirms('priorities', () => stateOf(requestId) !== 'received');
    if (stateOf(requestId) === 'received') throw new NotYet();
    if (!GRANTED.includes(stateOf(requestId))) throw new NoEffect('The controller turned the priority request down');
  }

  /** M0022 comes first because it lapses by itself. */
  async function givePriority(approach: number): Promise<void> {
    const { signalGroupId, route } = mapping.approaches[approach]!;
    const mayRequest = signalGroupId && !(route && routeIsOn(route)) && (await dialogue.offers('priorities'));
    try {
      if (mayRequest) return await requestPriority(approach, signalGroupId);
    } catch (error) {
      if (!route || !(error instanceof NotAcknowledged)) throw error;
    }
    if (!route) throw lacking('priorities');
    await setRoute(route, true)();
  }

  const setFallback: Step = async () => {
    if (fallbackSet) return;
    const holds = () => Number(picture.text('fallback')) === mapping.fallbackMin;
    await dialogue.command('fallback', { status: mapping.fallbackMin });
    // S0034 is optional, so only a controller that has it and shows something else has failed.
    if (!(await dialogue.confirms('fallback', holds)) && picture.knows('fallback')) {
      throw new NoEffect('The controller did not take the fallback timeout');
    }
    fallbackSet = true;
  };

  const runsOurPlan = () => planCommanded === true && Number(picture.text('timePlan')) === timePlan;
  const selectOurPlan: Step = async () => {
    if (runsOurPlan()) return;
    planCommanded = true;
    await dialogue.command('timePlan', { status: rsmpBoolean(true), timeplan: timePlan });
    if (!(await dialogue.confirms('timePlan', runsOurPlan))) throw new NotYet();
  };
  const selectOwnProgramme: Step = async () => {
    if (planCommanded === false) return;
    await dialogue.command('timePlan', { status: rsmpBoolean(false), timeplan: timePlan });
    planCommanded = false;
  };

  function retime(plan: SignalPlan, timing: Timing): Step[] {
    const greensSec = timing.greensSec.map(Math.round);
    const cycleSec = Math.round(cycleSecOf(plan, greensSec));
    // RSMP adds its offset to the base counter, so it moves the cycle's start earlier; ours moves it later.
    const offsetSec = (cycleSec - (Math.round(timing.offsetSec) % cycleSec)) % cycleSec;
    const bands = mapping.phases.flatMap(({ band, baseGreenSec }, phase) =>
      band === null ? [] : [{ band, extensionSec: greensSec[phase]! - baseGreenSec }],
    );
    const bandsHold = () =>
      bands.every(({ band, extensionSec }) => picture.lookUp('bands', timePlan, band) === extensionSec);
    const bandList = bands.map(({ band, extensionSec }) => `${band}-${extensionSec}`).join();
    const setBands = ensure('bands', bandsHold, 'bands', { plan: timePlan, status: bandList });
    const setTableEntry = (status: StatusName, command: CommandName, value: number) =>
      ensure(status, () => picture.lookUp(status, timePlan) === value, command, { status: value, plan: timePlan });
    const setCycle = setTableEntry('cycles', 'cycle', cycleSec);
    // The greens have to fit the cycle at every moment.
    const cycleGrows = cycleSec > (picture.lookUp('cycles', timePlan) ?? 0);
    const lengths = cycleGrows ? [setCycle, setBands] : [setBands, setCycle];
    return [setFallback, ...lengths, setTableEntry('offsets', 'offset', offsetSec), selectOurPlan, setFixedTime(true)];
  }

  return {
    /** A step that finds its part already done sends nothing. */
    stepsTo(request: SignalRequest | null, plan: SignalPlan | undefined): Step[] {
      const clearing = clearAllBut(request);
      switch (request?.kind) {
        case undefined:
          return [...clearing, setFixedTime(false), selectOwnProgramme];
        case 'timing':
          return [...clearing, ...retime(plan!, request.timing)];
        case 'hold':
          return [...clearing, setInput(mapping.phases[request.phase]!.holdInput!, true)];
        case 'priority':
          return [() => givePriority(request.approach), ...clearing];
        case 'phase':
          throw new NoEffect('RSMP has no request for a single phase');
      }
    },

    /** Whether the controller still does what it accepted. */
    stillFollows(request: SignalRequest | null): boolean {
      if (request?.kind === 'timing') return runsOurPlan() && picture.isAny('fixedTime', 'True');
      if (request?.kind === 'hold') return inputIsOn(mapping.phases[request.phase]!.holdInput!);
      if (request?.kind !== 'priority') return true;
      return GRANTED.includes(stateOf(call?.requestId)) || routeIsOn(mapping.approaches[request.approach]!.route ?? 0);
    },
  };
}
