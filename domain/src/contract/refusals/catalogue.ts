import type { Wording } from '../../language.ts';

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 502 | 503;

/** Refusals by their stable code. */
export type Catalogue = Record<string, Wording & { status: RefusalStatus }>;
