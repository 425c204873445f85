import type { Routes } from '../../platform/context.ts';
import { readDashboard } from './service.ts';

export const dashboardRoutes = {
  getDashboard: (visit, { query }) => readDashboard(visit, query),
} satisfies Partial<Routes>;
