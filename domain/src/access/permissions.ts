export const ROLES = ['owner', 'leader', 'employee'] as const;
export type Role = (typeof ROLES)[number];

const GRANTED_TO = {
  /** Clock oneself, and read what that takes. */
  work: ['owner', 'leader', 'employee'],
  /** Read and write batches, and read the clients, species, sizes and rates behind them. */
  recordProduction: ['owner', 'leader'],
  /** Clock others and correct hours. */
  leadCrew: ['owner', 'leader'],
  readDashboard: ['owner', 'leader'],
  /** Without it, the three above reach only the locations that the member leads. */
  reachAllLocations: ['owner'],
  seeHourlyCosts: ['owner'],
  manageSetup: ['owner'],
  manageInvoices: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTED_TO;

export function may(role: Role, permission: Permission): boolean {
  return GRANTED_TO[permission].some((granted) => granted === role);
}
