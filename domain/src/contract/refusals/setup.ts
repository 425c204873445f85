import type { Catalogue } from './catalogue.ts';

export const setupRefusals = {} as const satisfies Catalogue;
