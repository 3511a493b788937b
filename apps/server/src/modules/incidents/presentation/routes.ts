import { incidentEndpoints, worksEndpoints } from '@traffic/contract/incidents';
import { linesOf } from '@traffic/core/incidents';
import type { Routes } from '../../../platform';
import type { Network } from '../../network';
import type { Incidents } from '../application/incidents';
import { placeOf, segmentsAtTap } from '../domain/place';

export function incidentsRoutes(routes: Routes<{ incidents: Incidents; network: Network }>): void {
  routes.handle(incidentEndpoints.list, ({ city: { incidents }, query: { type, status } }) =>
    incidents
      .open()
      .filter(
        (incident) => incident.type === (type ?? incident.type) && incident.status === (status ?? incident.status),
      )
      .map(incidents.viewOf),
  );
  routes.handle(incidentEndpoints.listClosed, ({ city, query }) => city.incidents.closedPage(query));
  routes.handle(incidentEndpoints.get, ({ city, params }) => city.incidents.detailOf(params.id));
  routes.handle(incidentEndpoints.placesNear, ({ city: { network }, query }) =>
    segmentsAtTap(network.graph, [query.lon, query.lat]).map((segment) => ({
      ...placeOf(network, [segment]),
      lines: linesOf(network.graph, [segment]),
    })),
  );

  routes.handle(incidentEndpoints.detect, async ({ city: { incidents }, body }) =>
    incidents.viewOf(await incidents.post(body)),
  );
  routes.handle(incidentEndpoints.report, async ({ city: { incidents }, actor, body }) =>
    incidents.detailOf(await incidents.report(actor, body)),
  );
  routes.handle(incidentEndpoints.acknowledge, async ({ city: { incidents }, actor, params }) => {
    await incidents.acknowledge(params.id, actor);
    return incidents.detailOf(params.id);
  });
  routes.handle(incidentEndpoints.correct, async ({ city: { incidents }, actor, params, body }) => {
    await incidents.correct(params.id, actor, body);
    return incidents.detailOf(params.id);
  });
  routes.handle(incidentEndpoints.addNote, async ({ city: { incidents }, actor, params, body }) => {
    await incidents.addNote(params.id, actor, body.text);
    return incidents.detailOf(params.id);
  });
  routes.handle(incidentEndpoints.resolve, async ({ city: { incidents }, actor, params, body }) => {
    await incidents.close(params.id, actor, 'resolved', body);
    return incidents.detailOf(params.id);
  });
  routes.handle(incidentEndpoints.markFalseAlarm, async ({ city: { incidents }, actor, params, body }) => {
    await incidents.close(params.id, actor, 'false_alarm', body);
    return incidents.detailOf(params.id);
  });

  routes.handle(worksEndpoints.list, ({ city }) => city.incidents.works.list());
  routes.handle(worksEndpoints.create, ({ city, actor, body }) => city.incidents.works.create(actor, body));
  routes.handle(worksEndpoints.update, ({ city, actor, params, body }) =>
    city.incidents.works.update(actor, params.id, body),
  );
  routes.handle(worksEndpoints.remove, ({ city, actor, params }) => city.incidents.works.remove(actor, params.id));
}
