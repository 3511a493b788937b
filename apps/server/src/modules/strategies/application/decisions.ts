// What is on offer for an incident, and what operators decide about it.
import type { StrategyBoard, StrategyParams } from '@traffic/contract/strategies';
import { fallbackOrder, queueLengthM, mainWay, strategyStateAfter, strategyTypes } from '@traffic/core/incidents';
import type { StrategyType } from '@traffic/core/incidents';
import { Refusal } from '@traffic/core/text';
import { isoOf, type Actor, type TenantContext } from '../../../platform';
import type { IncidentRecord } from '../../incidents';
import type { Lower } from '../domain/lower';
import { measure } from '../domain/measure';
import { messages } from '../messages';
import type { ActionStore } from './action-store';
import type { Offer, Proposals } from './proposals';
import type { Running } from './running';

/** Travel time is measured from this far before the queue, so that a growing queue stays inside the stretch. */
const MEASURED_BEYOND_TAIL_M = 500;

interface Parts {
  store: ActionStore;
  proposals: Proposals;
  running: Running;
}

export function openDecisions(context: TenantContext, { store, proposals, running }: Parts, lower: Lower) {
  const { incidents, network, analysis } = lower;

  /** Taken in one go, since other changes can come in while a proposal is worked out. */
  const standingOf = (incident: IncidentRecord) => ({
    incident,
    ...store.choiceFor(incident.id),
    inForce: store.liveFor(incident.id),
    suggested: incidents.suggestionFor(incident),
  });
  type Standing = ReturnType<typeof standingOf>;

  const editsOf = ({ chosen }: Standing, type: StrategyType): StrategyParams =>
    chosen?.type === type ? chosen.params : {};
  const optionOf = (standing: Standing, type: StrategyType) =>
    proposals.of(standing.incident, type, editsOf(standing, type));

  /** The operator's choice, else the suggestion, else the next that can work; and never what is in force already. */
  async function offerFor(standing: Standing, optionFor = (type: StrategyType) => optionOf(standing, type)) {
    const { incident, chosen, rejection, inForce, suggested } = standing;
    if (incident.closedAt || rejection || inForce.some(({ state }) => state === 'applying')) return undefined;
    for (const type of [...(chosen ? [chosen.type] : []), ...fallbackOrder(suggested)]) {
      const option = await optionFor(type);
      if ('plan' in option) return option.proposal.fingerprint === inForce[0]?.fingerprint ? undefined : option;
    }
    return undefined;
  }

  async function requireOffer(incident: IncidentRecord): Promise<Offer> {
    const standing = standingOf(incident);
    const applying = standing.inForce.find(({ state }) => state === 'applying');
    if (applying) throw new Refusal('conflict', messages.stillApplying(applying.userName));
    const offer = await offerFor(standing);
    if (!offer) throw new Refusal('conflict', messages.nothingOnOffer);
    return offer;
  }

  function recordOf(incident: IncidentRecord, actor: Actor, { proposal }: Offer, step: 'apply' | 'reject') {
    const { type, params, fingerprint, sentence, detour } = proposal;
    const stretchM = queueLengthM(network.graph, incident.segments) + MEASURED_BEYOND_TAIL_M;
    return {
      ...{ type, params, fingerprint, sentence, detour },
      ...{ devices: [], limitZones: [], measurements: [], lostDeviceIds: [] },
      incidentId: incident.id,
      state: strategyStateAfter('proposed', step)!,
      segments: mainWay(network.graph, incident.segments[0]!, 'upstream', stretchM, new Set(incident.segments)),
      userId: actor.id,
      userName: actor.displayName,
    };
  }

  incidents.onEdit(async (edit, before) => {
    const { tx, incident } = edit;
    const { chosen, rejection } = store.choiceFor(incident.id);
    if (incident.closedAt && !before.closedAt) {
      await store.choose(tx, incident.id);
      for (const { type } of await running.endAll(edit)) {
        await edit.log({ text: messages.endedWithIncident(type), action: 'strategy.ended', minor: true });
      }
    } else if (rejection && incident.severity !== before.severity) {
      await store.choose(tx, incident.id, { chosen, rejection: null });
    }
  });

  return {
    async boardOf(incidentId: string): Promise<StrategyBoard> {
      // Read in turn with changes, so that the version, the offer and the actions agree with one another.
      const { standing, history } = await incidents.edit(incidentId, { actor: null }, async ({ tx, incident }) => ({
        standing: standingOf(incident),
        history: await store.historyOf(tx, incidentId),
      }));
      const { incident, chosen, rejection, suggested } = standing;
      const asked = new Map((incident.closedAt ? [] : strategyTypes).map((type) => [type, optionOf(standing, type)]));
      const options = await Promise.all(
        [...asked].map(async ([type, answer]) => {
          const option = await answer;
          const outcome =
            'plan' in option ? { proposal: option.proposal, unavailable: null } : { proposal: null, ...option };
          return { type, edits: editsOf(standing, type), ...outcome };
        }),
      );
      const offered = (await offerFor(standing, (type) => asked.get(type)!))?.proposal.type ?? null;
      return {
        version: incident.version,
        suggested,
        offered,
        chosenBy: chosen && chosen.type === offered ? chosen.userName : null,
        rejection,
        options,
        actions: history.map(store.viewOf),
      };
    },

    change: (
      id: string,
      actor: Actor,
      { version, type, params }: { version: number; type: StrategyType; params: StrategyParams },
    ) =>
      incidents.edit(id, { actor, version }, async (edit) => {
        const option = await proposals.of(edit.incident, type, params);
        if (!('plan' in option)) throw new Refusal('conflict', option.unavailable, 'type');
        const range = option.plan.limitRangeKmh;
        if (range && params.limitKmh !== undefined && (params.limitKmh < range.min || params.limitKmh > range.max)) {
          throw new Refusal('invalid', messages.limitOutOfRange(range), 'params.limitKmh');
        }
        await store.choose(edit.tx, id, { chosen: { type, params, userName: actor.displayName }, rejection: null });
        await edit.log({ text: messages.chosen(type, actor.displayName), action: 'strategy.changed' });
      }),

    apply: (id: string, actor: Actor, { version, fingerprint }: { version: number; fingerprint: string }) =>
      incidents.edit(id, { actor, version }, async (edit) => {
        const { tx, incident } = edit;
        const offer = await requireOffer(incident);
        if (offer.proposal.fingerprint !== fingerprint) throw new Refusal('conflict', messages.proposalChanged);
        const { orders } = offer.plan;
        const record = recordOf(incident, actor, offer, 'apply');
        const action = await store.add(tx, {
          ...record,
          devices: offer.proposal.devices,
          limitZones: orders
            .filter((order) => order.kind === 'limit')
            .map(({ segments, limitKmh }) => ({ segments, limitKmh })),
          measurements: [measure(lower, incident, record.segments, context.clock.now())],
          deadlineAt: running.deadlineFromNow(),
        });
        await running.begin(edit, action, orders);
        await edit.log({ text: messages.applied(action.type, actor.displayName), action: 'strategy.applied' });
        tx.afterCommit(() => analysis.recordVerdict(incident.detectionId, 'confirmed'));
        return action;
      }),

    reject: (id: string, actor: Actor, { version, reason }: { version: number; reason: string }) =>
      incidents.edit(id, { actor, version }, async (edit) => {
        const record = recordOf(edit.incident, actor, await requireOffer(edit.incident), 'reject');
        const { type, userName } = await store.add(edit.tx, { ...record, reason, endedAt: isoOf(context.clock.now()) });
        await store.choose(edit.tx, id, { chosen: null, rejection: { type, userName, reason } });
        edit.step('acknowledge');
        await edit.log({ text: messages.rejected(type, userName), quote: reason, action: 'strategy.rejected' });
      }),

    end: (id: string, actor: Actor, { version }: { version: number }) =>
      incidents.edit(id, { actor, version }, async (edit) => {
        const ended = await running.endAll(edit);
        if (ended.length === 0) throw new Refusal('conflict', messages.nothingToEnd);
        for (const { type } of ended)
          await edit.log({ text: messages.endedBy(type, actor.displayName), action: 'strategy.ended' });
      }),
  };
}
