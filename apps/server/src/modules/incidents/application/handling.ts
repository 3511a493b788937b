// What operators do with an incident.
import type { correctionSchema } from '@traffic/contract/incidents';
import { queueLengthM, mainWay } from '@traffic/core/incidents';
import type { Phrase } from '@traffic/core/text';
import type { z } from 'zod';
import type { Actor } from '../../../platform';
import type { Analysis } from '../../analysis';
import type { Network } from '../../network';
import { placeLabelOf, segmentInUse } from '../domain/place';
import { messages } from '../messages';
import { alertIfWorse, type Intake } from './intake';
import type { IncidentEdit, Ledger } from './ledger';

type Correction = z.output<typeof correctionSchema>;

export function openHandling(
  ledger: Ledger,
  intake: Intake,
  { network, analysis }: { network: Network; analysis: Analysis },
) {
  function moveQueue(edit: IncidentEdit, { segmentId, queueM }: Correction): Phrase[] {
    const { graph } = network;
    const { segments: before, reachedSegments } = edit.incident;
    const head = segmentId === undefined ? before[0]! : segmentInUse(network, segmentId, 'segmentId');
    const beforeM = queueLengthM(graph, before);
    if (head === before[0] && (queueM ?? beforeM) === beforeM) return [];

    const segments = mainWay(graph, head, 'upstream', queueM ?? beforeM, new Set(before));
    edit.set({ segments });
    // It was put on the wrong road, whose history must not count it.
    if (!segments.some((segment) => reachedSegments.includes(segment))) edit.set({ reachedSegments: segments });
    intake.follow(edit);
    return [
      ...(head === before[0] ? [] : [messages.newPlace(placeLabelOf(graph, segments))]),
      ...(queueM === undefined ? [] : [messages.newQueue(queueLengthM(graph, segments))]),
    ];
  }

  return {
    acknowledge: (id: string, actor: Actor) =>
      ledger.edit(id, { actor }, async (edit) => {
        if (edit.incident.status !== 'detected') return;
        edit.step('acknowledge');
        edit.set({ handledBy: actor.displayName });
        await edit.log({
          text: messages.acknowledged(actor.displayName),
          action: 'incident.acknowledged',
          minor: true,
        });
      }),

    addNote: (id: string, actor: Actor, note: string) =>
      ledger.edit(id, { actor }, (edit) =>
        edit.log({ text: messages.noted(actor.displayName), quote: note, action: 'incident.noted', minor: true }),
      ),

    correct: (id: string, actor: Actor, { version, ...correction }: Correction & { version: number }) =>
      ledger.edit(id, { actor, version }, async (edit) => {
        const before = edit.incident;
        const { type = before.type, severity = before.severity } = correction;
        const changes = moveQueue(edit, correction);
        if (type !== before.type) {
          edit.set({ type, typeConfidence: null });
          changes.push(messages.newType(type));
        }
        if (severity !== before.severity) {
          edit.set({ severity, overruledSeverity: Math.max(before.severity, before.overruledSeverity ?? 0) });
          changes.push(messages.newSeverity(before.severity, severity));
        }
        if (changes.length === 0) return;
        await edit.log({ text: messages.corrected(actor.displayName, changes), action: 'incident.corrected' });
        await alertIfWorse(edit);
      }),

    close: (
      id: string,
      actor: Actor,
      verdict: 'resolved' | 'false_alarm',
      { version, reason }: { version: number; reason?: string },
    ) =>
      ledger.edit(id, { actor, version }, async (edit) => {
        edit.step(verdict === 'resolved' ? 'resolve' : 'false_alarm');
        const text = (verdict === 'resolved' ? messages.resolved : messages.falseAlarm)(actor.displayName);
        await edit.log({ text, quote: reason, action: `incident.${verdict}` });
        edit.tx.afterCommit(() => analysis.recordVerdict(edit.incident.detectionId, verdict));
      }),
  };
}
