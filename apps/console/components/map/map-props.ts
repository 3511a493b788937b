// What a screen can ask of a map. The roads and their colours are always there.
import type { LonLat } from '@traffic/core/graph';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';

export interface MapLine {
  points: LonLat[];
  tone: Tone;
  dashed?: boolean;
}

export interface MapMarker {
  id: string;
  position: LonLat;
  /** For screen readers, and the tooltip. */
  label: string;
  tone: Tone;
  /** Without an icon or text it is a small ring. */
  icon?: IconName;
  /** In place of an icon, such as the "50" of a speed sign. */
  text?: string;
  /** Written beside the marker. */
  caption?: string;
  /** Larger, with a halo. */
  prominent?: boolean;
  /** A ring shrinks to a dot. */
  distant?: boolean;
  /** Drawn in place of the pin. */
  content?: ReactNode;
  /** Moves smoothly to each new position, as a vehicle does. */
  glides?: boolean;
  onPress?(): void;
}

export interface TappedSegment {
  id: string;
  roadName: string;
  /** The point of the segment nearest to the tap. */
  position: LonLat;
  /** The nearer of its two ends, for joining a new road to it. */
  nearestEnd: LonLat;
}

export interface MapTap {
  position: LonLat;
  /** The map's scale, for judging what counts as near. */
  metresPerPixel: number;
  /** The nearest segment, if one is within a finger's width. */
  segment?: TappedSegment;
}

export interface MapOverlay {
  /** The view moves to hold these points whenever they change. Without them it shows the whole network. */
  focus?: LonLat[];
  /** The record that the focus belongs to. While it stays the same, a map that the user has moved is left alone. */
  focusId?: string;
  /** Segments to underline. */
  segmentIds?: string[];
  lines?: MapLine[];
  markers?: MapMarker[];
  /** A line being drawn, with a dot at each point. */
  draft?: LonLat[];
  onTap?(tap: MapTap): void;
}

export interface CityMapProps extends MapOverlay {
  /** What the map shows, for screen readers. */
  label: string;
}
