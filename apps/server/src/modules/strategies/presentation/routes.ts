import { strategyEndpoints } from '@traffic/contract/strategies';
import type { Routes } from '../../../platform';
import type { Strategies } from '../application/strategies';

export function strategiesRoutes(routes: Routes<{ strategies: Strategies }>): void {
  routes.handle(strategyEndpoints.inForce, ({ city }) => city.strategies.inForce());
  routes.handle(strategyEndpoints.board, ({ city, params }) => city.strategies.boardOf(params.id));
  routes.handle(strategyEndpoints.apply, async ({ city: { strategies }, actor, params, body }) =>
    strategies.viewOf(await strategies.apply(params.id, actor, body)),
  );
  routes.handle(strategyEndpoints.change, async ({ city: { strategies }, actor, params, body }) => {
    await strategies.change(params.id, actor, body);
    return strategies.boardOf(params.id);
  });
  routes.handle(strategyEndpoints.reject, async ({ city: { strategies }, actor, params, body }) => {
    await strategies.reject(params.id, actor, body);
    return strategies.boardOf(params.id);
  });
  routes.handle(strategyEndpoints.end, async ({ city: { strategies }, actor, params, body }) => {
    await strategies.end(params.id, actor, body);
    return strategies.boardOf(params.id);
  });
}
