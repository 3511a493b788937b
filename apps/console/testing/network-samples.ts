// Records for the tests of the Network Setup screens.
import { TENANT_ID } from './render-screen';

export const emptySummary = {
  version: 0,
  segments: 0,
  lengthKm: 0,
  junctions: 0,
  fromOpenStreetMap: false,
  bounds: null,
};

export const sampleSegment = {
  id: TENANT_ID,
  tenantId: TENANT_ID,
  providerId: 'a41',
  roadName: 'Sahil Yolu',
  geometry: {
    type: 'LineString',
    coordinates: [
      [29, 41],
      [29.0006, 41],
    ],
  },
  bearingDeg: 90,
  lengthM: 50,
  freeFlowKmh: 50,
  limitKmh: 50,
  lanes: 2,
  roadClass: 'primary',
  level: 'meso',
  twoWay: false,
  archived: false,
};

export const sampleSite = {
  id: '5d1c7a52-3b1e-4f0c-8a0d-2f6f4f1d0001',
  version: 3,
  name: 'Meydan',
  location: [29, 41],
  approaches: [
    { name: 'Sahil Yolu', bearingDeg: 90, segmentIds: [TENANT_ID] },
    { name: 'Liman Sokağı', bearingDeg: 180, segmentIds: [] },
  ],
};
