// The incidents that pass the list's filters. Open ones are read whole; closed ones a page at a time.
import { incidentEndpoints, type IncidentStatus, type IncidentType } from '@traffic/contract/incidents';
import { useState } from 'react';
import { usePagedRead, useRead } from './use-read';

export function useOpenIncidents() {
  const read = useRead(incidentEndpoints.list);
  const open = read.data ?? [];
  return { read, open, newCount: open.filter(({ status }) => status === 'detected').length };
}

export function useIncidentList() {
  const [status, setStatus] = useState<IncidentStatus>();
  const [type, setType] = useState<IncidentType>();
  const { read, open, newCount } = useOpenIncidents();
  const closedStatus = status === 'resolved' || status === 'false_alarm' ? status : undefined;
  const closed = usePagedRead(
    incidentEndpoints.listClosed,
    { query: { status: closedStatus, type } },
    { enabled: Boolean(closedStatus) },
  );
  const matching = open.filter((one) => one.status === (status ?? one.status) && one.type === (type ?? one.type));
  return {
    filters: { status, setStatus, type, setType },
    counts: read.data && { open: open.length, new: newCount },
    read: closedStatus ? closed : read,
    items: closedStatus ? closed.data : matching,
  };
}
