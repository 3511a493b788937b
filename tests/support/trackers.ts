// Scripted emergency vehicles, placed in the metres of the sample networks.
import { callerFor } from '@traffic/contract/client';
import { trackerEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { samplePoint } from '@traffic/core/sample-networks';
import type { TestCity } from './stand-in';

export const headings = { north: 0, east: 90, south: 180, west: 270 };

export async function addVehicle(city: Pick<TestCity, 'supervisor' | 'url'>, callSign = 'AMB 34-12') {
  const body = { callSign, kind: 'ambulance', trackerId: `IMEI ${callSign}`, active: true } as const;
  const issued = await city.supervisor(vehicleEndpoints.create, { body });
  const call = callerFor({ serverUrl: city.url, token: issued.secret });
  return {
    ...issued,
    /** Resolves to why the fix was dropped, or null. */
    async report(eastM: number, northM: number, headingDeg: number, speedKmh = 50, at?: string) {
      const [lon, lat] = samplePoint(eastM, northM);
      return (await call(trackerEndpoints.sendFix, { body: { lon, lat, headingDeg, speedKmh, at } })).dropped;
    },
  };
}
