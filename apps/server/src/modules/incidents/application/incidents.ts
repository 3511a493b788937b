// Puts the incidents module together.
import type { TenantContext } from '../../../platform';
import type { Alerts } from '../../alerts';
import type { Analysis } from '../../analysis';
import type { Audit } from '../../audit';
import type { Network } from '../../network';
import { placeLabelOf } from '../domain/place';
import { messages } from '../messages';
import { openHandling } from './handling';
import { openIntake } from './intake';
import { openLedger } from './ledger';
import { openReading } from './reading';
import { openWorks } from './works';

interface Lower {
  audit: Audit;
  alerts: Alerts;
  network: Network;
  analysis: Analysis;
}

export async function startIncidents(context: TenantContext, lower: Lower) {
  const { network } = lower;
  const ledger = await openLedger(context, lower);
  const works = await openWorks(context, lower);
  const intake = openIntake(context, ledger, lower);
  const reading = openReading(context, ledger, network);

  network.guardRemovals((removal) => {
    if (removal.kind !== 'segments') return [];
    const affected = ({ segments }: { segments: number[] }) =>
      segments.some((segment) => removal.segments.has(segment));
    return [
      ...reading
        .open()
        .filter(affected)
        .map(({ segments }) => messages.openIncident(placeLabelOf(network.graph, segments))),
      ...works
        .notOver()
        .filter(affected)
        .map(({ title }) => messages.works(title)),
    ];
  });

  const { events, read, edit, onEdit } = ledger;
  const { report, post } = intake;
  return { ...reading, ...openHandling(ledger, intake, lower), events, read, edit, onEdit, report, post, works };
}

export type Incidents = Awaited<ReturnType<typeof startIncidents>>;
