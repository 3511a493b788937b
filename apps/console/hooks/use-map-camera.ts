// Where a map looks: it starts on the whole network or on its focus, and follows the user from there.
import { networkEndpoints } from '@traffic/contract/network';
import { boundsOf, distanceM, type Bounds, type LonLat } from '@traffic/core/geo';
import { boundsOfView, positionAt, viewHolding, type MapView, type Size } from '@traffic/core/map';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '@/components/map/surface-props';
import { useRead } from './use-read';

/** Where a map opens while the municipality has nothing on it. */
const TURKEY: Bounds = [26, 36, 45, 42];
const CLOSEST_NETWORK_ZOOM = 17;
const CLOSEST_FOCUS_ZOOM = 15.5;
const CLEAR_SHARE = 0.86;
/** A city opens this much closer than fits, so that its centre fills the map and its outskirts run off it. */
const OPENING_CROP = { levels: 0.8, belowZoom: 13.5 };
/** A focus that is already in view moves the map only if it would be this many zoom levels closer. */
const WORTH_ZOOMING = 1.5;
/** A record that has just been opened is left where it is only within this share of the width, around the middle. */
const MIDDLE_SHARE = 0.4;

export type MapCamera = ReturnType<typeof useMapCamera>;

const holds = (outer: Bounds, inner: Bounds) =>
  outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];

const middleOf = ([west, south, east, north]: Bounds): Bounds => {
  const middle: LonLat = [(west + east) / 2, (south + north) / 2];
  return [...middle, ...middle];
};

const isSameView = (one: MapView, other: MapView) =>
  Math.abs(one.zoom - other.zoom) < 0.01 && distanceM(one.centre, other.centre) < 1;

const shiftedEast = (view: MapView, px: number): MapView =>
  px === 0 ? view : { ...view, centre: positionAt(px, 0, view, { width: 0, height: 0 }) };

interface CameraOptions {
  focus?: LonLat[];
  focusId?: string;
  /** How much of the map's height lies under controls. */
  coveredPx?: number;
  /** How much of its width lies under the desk's panel. */
  coveredRightPx?: number;
  startAt?: MapView;
}

/** What the view was last fitted to, and how wide the map then was. */
interface Followed {
  subject?: string;
  focusId?: string;
  width?: number;
}

export function useMapCamera({ focus, focusId, coveredPx = 0, coveredRightPx = 0, startAt }: CameraOptions) {
  const summary = useRead(networkEndpoints.summary);
  const [size, setSize] = useState<Size>();
  const [destination, setDestination] = useState(startAt);
  const [view, setView] = useState(startAt);
  const network = summary.data?.bounds ?? undefined;
  const clear = size && {
    width: (size.width - coveredRightPx) * CLEAR_SHARE,
    height: Math.max(size.height * 0.4, size.height * CLEAR_SHARE - coveredPx),
  };

  const uncovered = view && shiftedEast(view, -coveredRightPx / 2);

  /** Puts the centre in the middle of what is not covered. */
  function moveTo({ centre, zoom }: MapView) {
    const reachable = shiftedEast({ centre, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) }, coveredRightPx / 2);
    setDestination(reachable);
    // At once, so that the tiles load while the map is still on its way.
    setView(reachable);
  }
  const show = (bounds: Bounds, maxZoom = CLOSEST_FOCUS_ZOOM) => clear && moveTo(viewHolding(bounds, clear, maxZoom));
  const showNetwork = () => show(network ?? TURKEY, CLOSEST_NETWORK_ZOOM);

  const focused = focus?.length ? boundsOf(focus) : undefined;
  const subject = focused?.join() ?? (network ? 'network' : summary.isPending ? undefined : 'nothing');
  const [followed, setFollowed] = useState<Followed>({ subject: startAt && 'network' });
  if (clear && subject && (subject !== followed.subject || clear.width !== followed.width)) {
    setFollowed({ subject, focusId, width: clear.width });
    const movedByUser = view && destination && !isSameView(view, destination);
    if (focused) {
      const isNarrower = clear.width < (followed.width ?? 0);
      const sameRecord = subject === followed.subject || (focusId !== undefined && focusId === followed.focusId);
      const leftAlone = sameRecord && movedByUser && !isNarrower;
      const inView = uncovered && holds(boundsOfView(uncovered, clear), focused);
      const middle = uncovered && boundsOfView(uncovered, { ...clear, width: clear.width * MIDDLE_SHARE });
      const opensAtEdge = focusId !== undefined && !(middle && holds(middle, middleOf(focused)));
      const worthMoving =
        !inView || opensAtEdge || viewHolding(focused, clear, CLOSEST_FOCUS_ZOOM).zoom > uncovered.zoom + WORTH_ZOOMING;
      if (worthMoving && !leftAlone) show(focused);
    } else if (!view || (subject !== followed.subject && followed.subject === 'nothing' && view.zoom < 8)) {
      const { centre, zoom } = viewHolding(network ?? TURKEY, clear, CLOSEST_NETWORK_ZOOM);
      const crop = network ? Math.max(0, Math.min(OPENING_CROP.levels, OPENING_CROP.belowZoom - zoom)) : 0;
      moveTo({ centre, zoom: zoom + crop });
    }
  }

  return {
    size,
    view,
    /** Centred on the part that the user can see. */
    uncovered,
    coveredRightPx,
    destination,
    setView,
    moveTo,
    show,
    showNetwork,
    zoomBy: (levels: number) => uncovered && moveTo({ ...uncovered, zoom: uncovered.zoom + levels }),
    /** A hidden screen measures zero, and keeps the size that it had. */
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height }),
  };
}
