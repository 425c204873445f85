import type { Endpoint } from './endpoint.ts';

export const dashboardEndpoints = {} as const satisfies Record<string, Endpoint>;
