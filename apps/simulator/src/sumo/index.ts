export { sensingKinds, type SensingKind } from './approach-sensors';
export { SENSING_RANGE_M, type ApproachZone, type UpstreamSignal } from './approach-zone';
export { readModel, type SumoEdge, type SumoLane, type SumoLink, type SumoModel } from './model';
export { SignalSensors } from './signal-sensors';
export { signalsOf, type SumoSignal } from './signals';
export { Simulation, type SumoVehicle, type VehiclePosition, type VehiclesByLane } from './simulation';
export type { TraciClient } from './traci-client';
export { traciValue, type TraciValue } from './traci-wire';
export { roadNetworkOf, type SumoRoadNetwork } from './road-network';
