import type { CheckedRequestOf, EndpointName, Endpoints, Language, ReplyOf, Role } from '@graat/domain';
import type { Logger } from 'pino';
import type { AccountingLink } from './accounting.ts';
import type { Database, Queries } from './database.ts';
import type { Mailer } from './mailer.ts';
import type { Printer } from './printer.ts';
import type { RateLimits } from './rate-limits.ts';

/** What the entry point hands to the app. */
export interface Services {
  db: Database;
  limits: RateLimits;
  mailer: Mailer;
  printer: Printer;
  accounting: AccountingLink;
  clock: () => number;
  log: Logger;
}

export interface Account {
  id: string;
  tokenHash: Buffer;
}

/** What decides which records someone sees. The ids are those of a leader's own locations and their clients. */
export interface Viewpoint {
  memberId: string;
  role: Role;
  locationIds: string[];
  clientIds: string[];
}

export interface Caller extends Viewpoint {
  companyId: string;
  timeZone: string;
  /** The rev at which the caller's viewpoint last changed. */
  viewpointRev: number;
  /** The company's last committed rev when the request began. */
  companyRev: number;
}

export interface Visit extends Services {
  now: number;
  language: Language;
}
export interface AccountVisit extends Visit {
  account: Account;
  caller: Caller | null;
}
export interface MemberVisit extends AccountVisit {
  caller: Caller;
}

/** All that reading a company's records takes, inside a transaction or outside one. */
export interface Reading {
  db: Queries;
  caller: Caller;
  now: number;
}

type VisitFor<Access> = Access extends 'anyone'
  ? Visit
  : Access extends 'account'
    ? AccountVisit
    : MemberVisit;

/** The answer to each endpoint, called once the caller is permitted and the input is checked. */
export type Routes = {
  [Name in EndpointName]: (
    visit: VisitFor<Endpoints[Name]['access']>,
    request: CheckedRequestOf<Endpoints[Name]>,
  ) => Promise<ReplyOf<Endpoints[Name]> extends undefined ? unknown : ReplyOf<Endpoints[Name]>>;
};
