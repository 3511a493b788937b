// One incident with its strategies. Opening it acknowledges it.
import type { CallInput, CallOutput, Endpoint } from '@traffic/contract/endpoint';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOffline } from '@/stores/connection';
import { useAction } from './use-action';
import { useRead } from './use-read';
import { pollWhileApplying, useRefreshIncidents, useStrategyOutcome } from './use-strategy-outcome';

export function useIncident(id: string) {
  const input = { params: { id } };
  const incident = useRead(incidentEndpoints.get, input);
  const board = useRead(strategyEndpoints.board, input, { everyMs: (data) => pollWhileApplying(data?.actions) });
  useStrategyOutcome(board.data?.actions);

  const acknowledge = useAction(incidentEndpoints.acknowledge, { silent: true });
  const mayAct = acknowledge.allowed;
  const offline = useOffline();
  const isNew = incident.data?.status === 'detected';
  const takeOver = useEffectEvent(() => void acknowledge.run(input));
  useEffect(() => {
    if (isNew && mayAct && !offline) takeOver();
  }, [id, isNew, mayAct, offline]);

  // The two reads arrive apart, and either may be the newer.
  const version = Math.max(incident.data?.version ?? 0, board.data?.version ?? 0);
  return { incident, board, version, mayAct };
}

/** What every sheet that acts on an incident is given. It is mounted per opening. */
export interface IncidentSheetProps {
  id: string;
  version: number;
  onClose(): void;
}

type BodyOf<Declared extends Endpoint> =
  CallInput<Declared> extends { body: infer Body } ? Omit<Body, 'version'> : never;

/**
 * Sends the version that was on screen when the sheet opened, so that a colleague's action in the meantime is not
 * overridden unseen. Once that has been refused and read, the sheet stays open and sends the current version.
 */
export function useIncidentAction<Declared extends Endpoint>(
  declared: Declared,
  { id, version, onClose }: IncidentSheetProps,
  { success, onDone }: { success?: string; onDone?(output: CallOutput<Declared>): void } = {},
) {
  const [seenVersion, setSeenVersion] = useState<number | undefined>(version);
  const refresh = useRefreshIncidents();
  const action = useAction(declared, { success, onDone });

  async function send(body: BodyOf<Declared>): Promise<void> {
    const input = { params: { id }, body: { ...body, version: seenVersion ?? version } };
    const worked = await action.run(input as unknown as CallInput<Declared>);
    refresh();
    if (worked) onClose();
    else setSeenVersion(undefined);
  }
  return { ...action, send };
}
