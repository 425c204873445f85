import {
  ENDPOINTS,
  LANGUAGES,
  LIMITS,
  Refusal,
  checkOrRefuse,
  idField,
  may,
  type Endpoint,
  type EndpointName,
  type Language,
} from '@graat/domain';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { languageDetector } from 'hono/language';
import { z } from 'zod';
import { authenticate } from './authentication.ts';
import type { AccountVisit, Routes, Services, Visit } from './context.ts';
import { refusalFor } from './errors.ts';

type AnyRoute = (visit: Visit, request: object) => Promise<unknown>;

const pathParams = z.object({ id: idField.optional() });
const languageOf = (c: Context): Language => c.get('language') as Language;

async function permit(c: Context, { access }: Endpoint, visit: Visit): Promise<Visit | AccountVisit> {
  if (access === 'anyone') return visit;
  const token = /^bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized');
  const { account, caller } = await authenticate(visit.db, token, visit.now);
  if (access !== 'account') {
    if (!caller) throw new Refusal('no_company');
    if (!may(caller.role, access)) throw new Refusal('forbidden');
  }
  return { ...visit, account, caller };
}

async function parse(c: Context, { query, body }: Endpoint): Promise<object> {
  const language = languageOf(c);
  const json = (): Promise<unknown> => c.req.json().catch(() => Promise.reject(new Refusal('not_json')));
  return {
    ...checkOrRefuse(pathParams, c.req.param(), language),
    query: query && checkOrRefuse(query, c.req.query(), language),
    body: body && checkOrRefuse(body, await json(), language),
  };
}

function answer(c: Context, endpoint: Endpoint, reply: unknown): Response {
  const headers = { 'cache-control': 'no-store' };
  if (endpoint.file) {
    return c.body(reply as Uint8Array<ArrayBuffer>, 200, { ...headers, 'content-type': endpoint.file });
  }
  if (!endpoint.reply) return c.body(null, endpoint.status);
  return c.json(reply, endpoint.status === 201 ? 201 : 200, headers);
}

/** Serves every endpoint of the contract: permit, parse, run its route, and word any refusal. */
export function serveEndpoints(routes: Routes, services: Services): Hono {
  const app = new Hono();
  const refuse = (c: Context, refusal: Refusal): Response =>
    c.json(refusal.bodyIn(languageOf(c)), refusal.status);

  app.use(
    languageDetector({
      supportedLanguages: [...LANGUAGES],
      fallbackLanguage: 'nl',
      order: ['header'],
      caches: false,
    }),
  );
  app.on(
    ['PUT', 'POST'],
    '*',
    bodyLimit({ maxSize: LIMITS.bodyBytes, onError: (c) => refuse(c, new Refusal('too_large')) }),
  );

  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const route = routes[name as EndpointName] as AnyRoute;
    app.on(endpoint.method, endpoint.path.replace('{id}', ':id'), async (c) => {
      const visit = await permit(c, endpoint, {
        ...services,
        now: services.clock(),
        language: languageOf(c),
      });
      return answer(c, endpoint, await route(visit, await parse(c, endpoint)));
    });
  }

  app.notFound((c) => refuse(c, new Refusal('not_found')));
  app.onError((error, c) => {
    const refusal = refusalFor(error);
    const request = { method: c.req.method, path: c.req.path };
    if (refusal) services.log.info({ ...request, code: refusal.code }, 'refused');
    else services.log.error({ ...request, err: error }, 'failed');
    return refuse(c, refusal ?? new Refusal('server_error'));
  });
  return app;
}
