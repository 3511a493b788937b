// The one parameter set of adaptive control. Everything particular to a junction is learned as it runs.
export const tuning = {
  /** Between queued vehicles crossing the stop line. */
  headwaySec: 1.9,
  /** From green to the first standing vehicle crossing. */
  startLossSec: 0.7,
  /** The part of a yellow that vehicles too close to stop still use. */
  usedYellowSec: 0.4,
  accelerationMs2: 2,
  vehicleSpacingM: 7,
  /** What coming to a stop costs a moving vehicle, beyond the wait itself. */
  stopCostSec: 3,
  /** A queue has cleared when the next vehicle is further behind than this. */
  gapSec: 2.5,
  /** Extra headway for a turn that gives way, per opposing vehicle a second. */
  giveWaySecPerFlow: 4,
  /** Give-way turners that can wait inside the junction without blocking their lane. */
  giveWayStorage: 0.8,
  /** How far ahead vehicles not yet seen are expected. */
  horizonSec: 55,
  /** Expected vehicles are gathered into packets of at least this size. */
  packetVehicles: 0.25,
  /** A vehicle that has waited this long counts double. */
  patienceSec: 80,
  /** The memory of learned flows. */
  flowMemorySec: 400,
  /** The share of vehicles that a sensor is assumed to miss. */
  missedShare: 0.03,
  /** People assumed to reach a crossing each second. */
  crossingFlow: 1 / 60,
  /** How long a lane that did not move on green is taken to stay blocked. */
  blockedSec: 4,
  /** Changes of phase that are searched in full, before a simple rule plays out the rest. */
  searchDepth: 2,
  firstEnds: 6,
  laterEnds: 2,
  feed: 1,
  packetSec: 3,
  rest: 0,
  discountSec: 1000,
  unseenCost: 0.5,
  turnSec: 0,
  phaseDepth: 1,
  hasteCost: 0,
  changeCost: 2,
  boxSec: 1.5,
  ownSpeed: 1,
  backlogGapSec: 2.8,
  learn: 1,

  pressure: 1,
  movingLossSec: 1,
  room: 1,
};
