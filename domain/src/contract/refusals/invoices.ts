import type { Catalogue } from './catalogue.ts';

export const invoiceRefusals = {} as const satisfies Catalogue;
