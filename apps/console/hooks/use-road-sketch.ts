// The points of a road being drawn. A tap shows at once, and then moves onto a nearby road if there is one.
import { MAX_DRAWN_POINTS, networkEndpoints } from '@traffic/contract/network';
import type { LonLat } from '@traffic/core/geo';
import { useState } from 'react';
import type { MapTap } from '@/components/map/map-props';
import { call } from '@/services/api/call';

const SNAP_PIXELS = 14;
/** Zoomed far out, a finger covers whole streets. */
const FURTHEST_SNAP_M = 40;

export function useRoadSketch() {
  const [points, setPoints] = useState<LonLat[]>([]);
  const add = (point: LonLat) => setPoints((before) => [...before, point].slice(0, MAX_DRAWN_POINTS));

  async function addTap({ position, metresPerPixel }: MapTap) {
    add(position);
    const query = {
      lon: position[0],
      lat: position[1],
      radiusM: Math.min(FURTHEST_SNAP_M, SNAP_PIXELS * metresPerPixel),
    };
    // With no answer the point stays where it was tapped, and the offline banner says why.
    const snapped = (await call(networkEndpoints.snap, { query }).catch(() => undefined))?.match?.point;
    if (snapped) setPoints((before) => before.map((point) => (point === position ? snapped : point)));
  }

  return { points, add, addTap, undo: () => setPoints((before) => before.slice(0, -1)), clear: () => setPoints([]) };
}

export type RoadSketch = ReturnType<typeof useRoadSketch>;
