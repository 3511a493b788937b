// HTTP for emergency vehicles, priority events and trackers.
import { priorityEndpoints, trackerEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import type { Routes, TenantContext } from '../../../platform';
import type { Priority } from '../application/priority';
import { fixFromJson, readOsmAndFix, type Arrival } from '../domain/read-fix';

const arrivalIn = ({ clock, tenant }: TenantContext): Arrival => ({ nowMs: clock.now(), timezone: tenant.timezone });

export function priorityRoutes(routes: Routes<{ priority: Priority }>): void {
  routes.handle(vehicleEndpoints.list, ({ city }) => city.priority.fleet.list());
  routes.handle(vehicleEndpoints.create, ({ city, actor, body }) => city.priority.fleet.create(actor, body));
  routes.handle(vehicleEndpoints.update, ({ city, actor, params, body }) =>
    city.priority.fleet.update(actor, params.id, body),
  );
  routes.handle(vehicleEndpoints.renewSecret, ({ city, actor, params }) =>
    city.priority.fleet.renewSecret(actor, params.id),
  );
  routes.handle(vehicleEndpoints.remove, ({ city, actor, params }) => city.priority.fleet.remove(actor, params.id));

  routes.handle(priorityEndpoints.now, ({ city }) => city.priority.now());
  routes.handle(priorityEndpoints.events, ({ city, query }) => city.priority.listEvents(query));

  routes.handle(trackerEndpoints.sendFix, ({ city, context, key, body }) => ({
    dropped: city.priority.takeFix(key.subjectId, fixFromJson(body, context.clock.now())),
  }));
  routes.handle(trackerEndpoints.osmAndGet, ({ city, context, key, query }) => ({
    dropped: city.priority.takeFix(key.subjectId, readOsmAndFix(query, '', arrivalIn(context))),
  }));
  routes.handle(trackerEndpoints.osmAndPost, ({ city, context, key, query, file }) => ({
    dropped: city.priority.takeFix(key.subjectId, readOsmAndFix(query, file.toString(), arrivalIn(context))),
  }));
}
