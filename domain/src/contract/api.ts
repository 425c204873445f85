import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { WordingParams } from '../language.ts';
import { accountEndpoints } from './accounts.ts';
import type { FieldErrors } from './check.ts';
import { clockingEndpoints } from './clocking.ts';
import { companyEndpoints } from './company.ts';
import { dashboardEndpoints } from './dashboard.ts';
import type { ReplyOf, RequestOf } from './endpoint.ts';
import { invoiceEndpoints } from './invoice-endpoints.ts';
import { memberEndpoints } from './members.ts';
import { productionEndpoints } from './production.ts';
import type { RefusalBody, RefusalCode } from './refusals/index.ts';
import { setupEndpoints } from './setup-endpoints.ts';
import { syncEndpoints } from './sync.ts';

export const ENDPOINTS = {
  ...accountEndpoints,
  ...companyEndpoints,
  ...memberEndpoints,
  ...setupEndpoints,
  ...productionEndpoints,
  ...clockingEndpoints,
  ...syncEndpoints,
  ...dashboardEndpoints,
  ...invoiceEndpoints,
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server is ready',
    access: 'anyone',
    reply: z.object({ status: z.literal('ok') }),
  },
} as const;

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;

/** The server as a client sees it. A call rejects with `Refused` or `Unreachable`. */
export type Api = {
  [Name in EndpointName]: (
    ...request: unknown extends RequestOf<Endpoints[Name]> ? [] : [RequestOf<Endpoints[Name]>]
  ) => Promise<ReplyOf<Endpoints[Name]>>;
};

export interface AnyRequest {
  id?: string;
  query?: object;
  body?: unknown;
}

/** An `Api` that answers every endpoint through one function. */
export function apiFrom(call: (name: EndpointName, request: AnyRequest) => Promise<unknown>): Api {
  return mapValues(
    ENDPOINTS,
    (_, name) =>
      (request: AnyRequest = {}) =>
        call(name, request),
  ) as Api;
}

/** Calls an endpoint whose name is known only at run time. */
export function callApi(api: Api, name: EndpointName, request: AnyRequest | undefined): Promise<unknown> {
  return (api[name] as (request: unknown) => Promise<unknown>)(request);
}

/** Our server answered, and said no. The message is for people. */
export class Refused extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors;
  readonly params: WordingParams;

  constructor(status: number, { error }: RefusalBody) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields ?? {};
    this.params = error.params ?? {};
  }
}

/** No answer came in time, or one that is not our server's, such as a Wi-Fi login page. */
export class Unreachable extends Error {}

/** For `catch`: lets one refusal pass, and throws anything else again. */
export function unlessRefusedAs(code: RefusalCode): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof Refused && error.code === code)) throw error;
  };
}
