import type { Catalogue } from './catalogue.ts';

export const clockingRefusals = {} as const satisfies Catalogue;
