// Sizes that a network may not pass.
export const networkLimits = {
  segments: 2_000_000,
  junctions: 10_000,
  roadPoints: 10_000_000,
  osmNodes: 30_000_000,
  drawnRoadM: 50_000,
  idLength: 100,
  nameLength: 120,
  minSpeedKmh: 5,
  maxSpeedKmh: 200,
  maxLanes: 12,
} as const;
