import { analyticsEndpoints, exportFileName } from '@traffic/contract/analytics';
import { Download, type Routes } from '../../../platform';
import type { Analytics } from '../application/analytics';
import { reportCsv } from './report-csv';

export function analyticsRoutes(routes: Routes<{ analytics: Analytics }>): void {
  routes.handle(analyticsEndpoints.report, ({ city, params, query }) => city.analytics.report(params, query));
  routes.handle(analyticsEndpoints.exportCsv, async ({ city, context, params, query }) => {
    const report = await city.analytics.report(params, query);
    const fileName = exportFileName(report, query.language);
    return new Download(reportCsv(report, query.language, context.tenant.timezone, context.clock.now()), { fileName });
  });
}
