import { mapEndpoints } from '@traffic/contract/map';
import { Download, type Routes } from '../../../platform';
import type { CityMap } from '../application/map';

const KEEP_FOR_GOOD = { 'cache-control': 'private, max-age=604800, immutable' };

const asBuffer = ({ buffer, byteOffset, byteLength }: Uint8Array) => Buffer.from(buffer, byteOffset, byteLength);

export function mapRoutes(routes: Routes<{ map: CityMap }>): void {
  routes.handle(mapEndpoints.roads, ({ city, params, query }) => {
    const roads = city.map.roads();
    return new Download(asBuffer(roads.encoded(params)), {
      headers: query.edition === roads.edition ? KEEP_FOR_GOOD : {},
    });
  });
  routes.handle(
    mapEndpoints.colours,
    ({ city, params, query }) => new Download(asBuffer(city.map.colours(params, query.horizonMin, query.level))),
  );
  routes.handle(mapEndpoints.settings, ({ context }) => ({ styleUrl: context.settings.mapStyleUrl ?? null }));
}
