import type { ReactNode } from 'react';

/** The filters and the list, for a `<Page fill>`: the Incidents tab, and the desk's Map beside the map. */
export function IncidentList({ footer }: { footer?: ReactNode }) {
  return footer;
}
