import type { Hono } from 'hono';
import sql from 'sql-template-tag';
import { accountRoutes } from './features/accounts/routes.ts';
import { batchRoutes } from './features/batches/routes.ts';
import { clockingRoutes } from './features/clocking/routes.ts';
import { companyRoutes } from './features/company/routes.ts';
import { dashboardRoutes } from './features/dashboard/routes.ts';
import { deliveryRoutes } from './features/delivery/routes.ts';
import { invoiceRoutes } from './features/invoices/routes.ts';
import { memberRoutes } from './features/members/routes.ts';
import { rateRoutes } from './features/rates/routes.ts';
import { setupRoutes } from './features/setup/routes.ts';
import { syncRoutes } from './features/sync/routes.ts';
import type { Routes, Services } from './platform/context.ts';
import { serveEndpoints } from './platform/http.ts';

const routes: Routes = {
  ...accountRoutes,
  ...companyRoutes,
  ...memberRoutes,
  ...setupRoutes,
  ...rateRoutes,
  ...batchRoutes,
  ...clockingRoutes,
  ...syncRoutes,
  ...dashboardRoutes,
  ...invoiceRoutes,
  ...deliveryRoutes,
  getHealth: ({ db }) => db.one(sql`select 'ok' as status`),
};

export function createApp(services: Services): Hono {
  return serveEndpoints(routes, services);
}
