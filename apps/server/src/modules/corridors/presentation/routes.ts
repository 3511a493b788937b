import { corridorEndpoints } from '@traffic/contract/corridors';
import type { Routes } from '../../../platform';
import type { Corridors } from '../application/corridors';

export function corridorsRoutes(routes: Routes<{ corridors: Corridors }>): void {
  routes.handle(corridorEndpoints.list, ({ city }) => city.corridors.summaries());
  routes.handle(corridorEndpoints.get, ({ city, params }) => city.corridors.detailOf(params.id));
  routes.handle(corridorEndpoints.create, ({ city: { corridors }, actor, body }) =>
    corridors.create(actor, body).then(corridors.detailOf),
  );
  routes.handle(corridorEndpoints.update, ({ city: { corridors }, actor, params: { id }, body }) =>
    corridors.update(actor, id, body).then(() => corridors.detailOf(id)),
  );
  routes.handle(corridorEndpoints.setCoordination, ({ city: { corridors }, actor, params: { id }, body }) =>
    corridors.setCoordination(actor, id, body).then(() => corridors.detailOf(id)),
  );
  routes.handle(corridorEndpoints.remove, ({ city, actor, params }) => city.corridors.remove(actor, params.id));
}
