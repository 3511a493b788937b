// Turns a tap on the map, or a road found by name, into a directed segment.
import { incidentEndpoints } from '@traffic/contract/incidents';
import { networkEndpoints } from '@traffic/contract/network';
import type { LonLat } from '@traffic/core/graph';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRead } from './use-read';

const MOST_ROADS = 4;

export function usePlacePicker(
  segmentId: string | undefined,
  choose: (segmentId: string | undefined) => void,
  startAt?: LonLat,
) {
  const [picked, setPicked] = useState<LonLat>();
  const [foundAt, setFoundAt] = useState<LonLat>();
  const [search, setSearch] = useState('');
  const point = picked ?? startAt;
  const query = { lon: point?.[0], lat: point?.[1] };
  const near = useRead(incidentEndpoints.placesNear, { query }, { enabled: Boolean(point), transient: true });
  const searching = search.trim() !== '';
  const roads = useRead(
    networkEndpoints.searchRoads,
    { query: { search, limit: MOST_ROADS } },
    { enabled: searching, transient: true, keepPrevious: true },
  );

  const places = near.data;
  // With two directions the operator must say which: a wrong guess would slow the other carriageway.
  const chooseIfPlain = useEffectEvent(() => places?.length === 1 && choose(places[0]!.segmentIds[0]));
  useEffect(() => void (picked && chooseIfPlain()), [picked, places]);

  function pick(position: LonLat) {
    setPicked(position);
    choose(undefined);
  }

  return {
    point,
    places,
    error: near.error,
    chosen: places?.find(({ segmentIds }) => segmentIds[0] === segmentId),
    /** A tap leaves the view where it is. */
    focus: foundAt ?? startAt,
    pick,
    search,
    setSearch,
    roads: searching ? roads.data : undefined,
    pickRoad(position: LonLat) {
      pick(position);
      setFoundAt(position);
      setSearch('');
    },
  };
}
