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
  stopCostSec: 3.5,
  /** How long before reaching a red a driver starts to brake. */
  brakingLeadSec: 2.5,
  /** In vehicle-seconds. A change of phase has to be worth this, since it ties the junction to a minimum green. */
  changeCost: 3,
  /** A queue has cleared when the next vehicle is further behind than this. */
  gapSec: 2.5,
  /** Extra headway for a turn that gives way, per opposing vehicle a second. */
  giveWaySecPerFlow: 5,
  /** Give-way turners that can wait inside the junction without blocking their lane. */
  giveWayStorage: 0.8,
  /** How long each turner still inside the junction, after the first, holds up the next green. */
  insideSec: 1.5,
  /** How long a lane that did not move on green is taken to stay blocked, where no neighbour says. */
  blockedSec: 4,
  /** How far ahead vehicles not yet seen are expected. */
  horizonSec: 60,
  /** Their delay counts for less, since the schedule will be redone when they come into view. */
  unseenWeight: 0.5,
  /** They are gathered into packets of this many vehicles, or this many seconds of traffic. */
  packetVehicles: 0.2,
  packetSec: 3,
  /** Further ahead than this, packets are twice that size. */
  fineSec: 28,
  /** A vehicle that has waited this long counts double. */
  patienceSec: 80,
  /** The memory of learned flows. */
  flowMemorySec: 400,
  /** The share of vehicles that a sensor is assumed to miss. */
  missedShare: 0.03,
  /** People assumed to reach a crossing each second. */
  crossingFlow: 1 / 60,
};
