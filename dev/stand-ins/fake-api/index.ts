import { randomUUID } from 'node:crypto';
import {
  ENDPOINTS,
  Refusal,
  Refused,
  Unreachable,
  apiFrom,
  checkOrRefuse,
  may,
  type AnyRequest,
  type Endpoint,
  type EndpointName,
  type Language,
  type Member,
} from '@graat/domain';
import type { Services } from '@graat/frontend/src/services/services.ts';
import { delay, noop } from 'es-toolkit';
import { TEST_LOGINS, TEST_PASSWORD } from '../../sample/logins.ts';
import { fakeRecords, type FakeRoutes } from './records.ts';

export interface FakeApi {
  /** A member's id is their token. */
  connect: Services['connect'];
  ownerToken: string;
  delayMs: number;
  failure: 'unreachable' | 'server_error' | 'unauthorized' | null;
}

/** The API in memory, for what works offline too. The dashboard and invoicing need the real server. */
export function createFakeApi(clock: () => number): FakeApi {
  const owner: Member = {
    id: randomUUID(),
    name: 'Geertje Kramer',
    email: TEST_LOGINS.owner,
    role: 'owner',
    active: true,
  };
  const { members, routes: recordRoutes } = fakeRecords(owner, clock);
  const routes: FakeRoutes = {
    ...recordRoutes,
    logout: noop,
    login({ body }) {
      const member = Object.values(members).find(({ email }) => email === body.email);
      if (!member || body.password !== TEST_PASSWORD) throw new Refusal('wrong_login');
      return { token: member.id, member, account: member };
    },
  };

  function answer(
    name: EndpointName,
    request: AnyRequest,
    me: Member | undefined,
    language: Language,
  ): unknown {
    const { access, query, body, reply }: Endpoint = ENDPOINTS[name];
    const route = routes[name] as ((request: AnyRequest, me: Member | undefined) => unknown) | undefined;
    if (!route || fake.failure === 'unreachable') throw new Unreachable(`The fake does not answer ${name}.`);
    if (fake.failure) throw new Refusal(fake.failure);
    if (access !== 'anyone') {
      if (!me) throw new Refusal('unauthorized');
      if (access !== 'account' && !may(me.role, access)) throw new Refusal('forbidden');
    }
    const checked = {
      id: request.id,
      query: query && checkOrRefuse(query, request.query, language),
      body: body && checkOrRefuse(body, request.body, language),
    };
    const result = route(checked, me);
    return reply?.parse(result);
  }

  const fake: FakeApi = {
    ownerToken: owner.id,
    delayMs: 0,
    failure: null,
    connect: (token, language) =>
      apiFrom(async (name, request) => {
        if (fake.delayMs > 0) await delay(fake.delayMs);
        try {
          return answer(name, request, members[token ?? ''], language());
        } catch (error) {
          throw error instanceof Refusal ? new Refused(error.status, error.bodyIn(language())) : error;
        }
      }),
  };
  return fake;
}
