import { junctionEndpoints } from '@traffic/contract/junctions';
import type { Routes } from '../../../platform';
import type { Signals } from '../application/signals';

export function signalsRoutes(routes: Routes<{ signals: Signals }>): void {
  routes.handle(junctionEndpoints.list, ({ city }) => city.signals.summaries(), { sameForAll: true });
  routes.handle(junctionEndpoints.get, ({ city, params }) => city.signals.detailOf(params.id));
  routes.handle(junctionEndpoints.live, ({ city, params }) => city.signals.liveOf(params.id));
  routes.handle(junctionEndpoints.changes, ({ city, params }) => city.signals.changesOf(params.id));
  routes.handle(junctionEndpoints.inForce, ({ city }) => city.signals.inForce());

  routes.handle(junctionEndpoints.setMode, ({ city: { signals }, actor, params: { id }, body }) =>
    signals.setMode(actor, id, body).then(() => signals.detailOf(id)),
  );
  routes.handle(junctionEndpoints.setTiming, ({ city: { signals }, actor, params: { id }, body }) =>
    signals.setTiming(actor, id, body).then(() => signals.detailOf(id)),
  );
  routes.handle(junctionEndpoints.addPlan, ({ city: { signals }, actor, params: { id }, body }) =>
    signals.addPlan(actor, id, body).then(() => signals.detailOf(id)),
  );
  routes.handle(junctionEndpoints.savePlan, ({ city: { signals }, actor, params: { id, planId }, body }) =>
    signals.savePlan(actor, id, planId, body).then(() => signals.detailOf(id)),
  );
  routes.handle(junctionEndpoints.confirmPlan, ({ city: { signals }, actor, params: { id, planId }, body }) =>
    signals.confirmPlan(actor, id, planId, body).then(() => signals.detailOf(id)),
  );
  routes.handle(junctionEndpoints.removePlan, ({ city: { signals }, actor, params: { id, planId } }) =>
    signals.removePlan(actor, id, planId).then(() => signals.detailOf(id)),
  );
}
