import type { Endpoint } from './endpoint.ts';

export const invoiceEndpoints = {} as const satisfies Record<string, Endpoint>;
