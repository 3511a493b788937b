import type { Analysis } from '../../analysis';
import type { Corridors } from '../../corridors';
import type { Devices } from '../../devices';
import type { Incidents } from '../../incidents';
import type { Network } from '../../network';
import type { Signals } from '../../signals';
import type { Traffic } from '../../traffic';

/** The modules that strategies build on. */
export interface Lower {
  network: Network;
  devices: Devices;
  traffic: Traffic;
  analysis: Analysis;
  incidents: Incidents;
  signals: Signals;
  corridors: Corridors;
}
