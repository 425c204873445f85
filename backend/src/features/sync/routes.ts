import type { Routes } from '../../platform/context.ts';
import { readSync } from './service.ts';

export const syncRoutes = {
  sync: (visit, { query }) => readSync(visit, query.cursor),
} satisfies Partial<Routes>;
