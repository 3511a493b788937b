import { CityMap } from './city-map';

export function LiveMap() {
  return <CityMap label="Map" />;
}
