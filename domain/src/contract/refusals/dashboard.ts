import type { Catalogue } from './catalogue.ts';

export const dashboardRefusals = {} as const satisfies Catalogue;
