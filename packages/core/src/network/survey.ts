// What a file says about the roads, in one form for every format, before anything is cut or connected.
import type { LonLat, RoadClass, RoadNetwork } from '../graph';
import type { Phrase } from '../text';
import { Warnings } from './warnings';

/** One direction of travel. */
export interface Carriageway {
  roadName: string;
  roadClass: RoadClass;
  limitKmh: number;
  freeFlowKmh: number;
  lanes: number;
  flags: number;
}

export interface SurveyedRoad {
  /** Where it is in the file, for messages. */
  source: Phrase;
  points: LonLat[];
  forward?: Carriageway;
  backward?: Carriageway;
}

/** A data provider's directed segment, which is never cut. */
export interface ProviderSegment {
  source: Phrase;
  providerId: string;
  points: LonLat[];
  carriageway: Carriageway;
  lengthM?: number;
  fromName?: string;
  toName?: string;
}

export interface SurveyedSignal {
  source: Phrase;
  location: LonLat;
  name?: string;
  /** Given when the point stands for a whole junction, which is then joined with no other. */
  nodeNames?: string[];
}

/** A turn that is banned, or the only one allowed, by three points on its way. */
export interface SurveyedTurn {
  before: LonLat;
  at: LonLat;
  after: LonLat;
  only: boolean;
}

export class Survey {
  readonly roads: SurveyedRoad[] = [];
  readonly segments: ProviderSegment[] = [];
  readonly signals: SurveyedSignal[] = [];
  readonly turns: SurveyedTurn[] = [];
  readonly warnings = new Warnings();
}

export interface ImportedNetwork extends RoadNetwork {
  warnings: Phrase[];
}

/** Hears how much of the work is done, from 0 to 1. */
export type ProgressListener = (share: number) => void;
