import { publicationEndpoints } from '@traffic/contract/publication';
import { Refusal } from '@traffic/core/text';
import { Download, type Routes } from '../../../platform';
import type { NetworkView } from '../../network';
import type { Publication } from '../application/publication';
import { messages } from '../messages';
import { publicPage } from './public-page';

function published(publication: Publication) {
  const current = publication.published();
  if (!current) throw new Refusal('not_found', messages.nothingPublished);
  return current;
}

export function publicationRoutes(routes: Routes<{ publication: Publication; network: NetworkView }>): void {
  routes.handle(publicationEndpoints.review, ({ city }) => city.publication.review());
  routes.handle(publicationEndpoints.decide, ({ city, actor, body }) => city.publication.decide(actor, body));
  routes.handle(publicationEndpoints.list, ({ city, query }) => city.publication.list(query));

  routes.handle(publicationEndpoints.publicJson, ({ city }) => published(city.publication).estimate);

  // Anyone may ask for this, and it can be a megabyte, so it is written once for each publication.
  const geoJsonOf = new WeakMap<object, Buffer>();
  routes.handle(publicationEndpoints.publicGeoJson, ({ city }) => {
    const { estimate, stretches } = published(city.publication);
    if (!geoJsonOf.has(stretches)) {
      const features = stretches.map(({ line, ...properties }) => ({
        type: 'Feature',
        properties,
        geometry: { type: 'LineString', coordinates: line },
      }));
      const collection = { type: 'FeatureCollection', city: estimate.city, issuedAt: estimate.issuedAt, features };
      geoJsonOf.set(stretches, Buffer.from(JSON.stringify(collection)));
    }
    return new Download(geoJsonOf.get(stretches)!);
  });

  routes.handle(publicationEndpoints.publicPage, ({ city, context: { tenant }, query, language }) => {
    const { fromOpenStreetMap } = city.network;
    const settings = {
      city: tenant.name,
      timezone: tenant.timezone,
      language: query.language ?? language,
      fromOpenStreetMap,
      simulated: tenant.simulated,
    };
    return new Download(publicPage(city.publication.published()?.estimate, settings));
  });
}
