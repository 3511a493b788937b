// One tenant's modules, low to high. Each is handed those before it, and may not know of those after it.
import { alertsRoutes, startAlerts } from './modules/alerts';
import { analysisRoutes, startAnalysis } from './modules/analysis';
import { analyticsRoutes, startAnalytics } from './modules/analytics';
import { auditRoutes, startAudit } from './modules/audit';
import { corridorsRoutes, startCorridors } from './modules/corridors';
import { devicesRoutes, startDevices } from './modules/devices';
import { identityRoutes, startIdentity } from './modules/identity';
import { incidentsRoutes, startIncidents } from './modules/incidents';
import { mapRoutes, startMap } from './modules/map';
import { networkRoutes, startNetwork } from './modules/network';
import { priorityRoutes, startPriority } from './modules/priority';
import { publicationRoutes, startPublication } from './modules/publication';
import { signalsRoutes, startSignals } from './modules/signals';
import { strategiesRoutes, startStrategies } from './modules/strategies';
import { trafficRoutes, startTraffic } from './modules/traffic';
import type { Routes, TenantContext } from './platform';

function assemble<Lower extends object>(context: TenantContext, started: Promise<Lower>) {
  return {
    started,
    add<Name extends string, Module>(name: Name, start: (context: TenantContext, lower: Lower) => Module) {
      const withModule = async (lower: Lower) =>
        ({ ...lower, [name]: await start(context, lower) }) as Lower & Record<Name, Awaited<Module>>;
      return assemble(context, started.then(withModule));
    },
  };
}

export const startCity = (context: TenantContext) =>
  assemble(context, Promise.resolve({}))
    .add('audit', startAudit)
    .add('identity', startIdentity)
    .add('alerts', startAlerts)
    .add('network', startNetwork)
    .add('devices', startDevices)
    .add('traffic', startTraffic)
    .add('analysis', startAnalysis)
    .add('incidents', startIncidents)
    .add('signals', startSignals)
    .add('corridors', startCorridors)
    .add('priority', startPriority)
    .add('publication', startPublication)
    .add('strategies', startStrategies)
    .add('map', startMap)
    .add('analytics', startAnalytics).started;

export type City = Awaited<ReturnType<typeof startCity>>;

export function addRoutes(routes: Routes<City>): void {
  auditRoutes(routes);
  identityRoutes(routes);
  alertsRoutes(routes);
  networkRoutes(routes);
  devicesRoutes(routes);
  trafficRoutes(routes);
  analysisRoutes(routes);
  incidentsRoutes(routes);
  signalsRoutes(routes);
  corridorsRoutes(routes);
  priorityRoutes(routes);
  publicationRoutes(routes);
  strategiesRoutes(routes);
  mapRoutes(routes);
  analyticsRoutes(routes);
}
