import { serverForTests } from '@graat/dev/test/index.ts';
import { ENDPOINTS, refusalBody } from '@graat/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { call, companyWithRequests, storedState } from './requests.ts';

const server = await serverForTests();
const { owner, requestFor } = await companyWithRequests(server);

const cursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const BAD = [
  ...[null, undefined, true, [], {}, [null], [[]], { toString: 1 }, -1, 0.001, 1e308, 2 ** 31, 2 ** 53],
  ...[
    '',
    'a\u0000b',
    '\ud800',
    'x'.repeat(5000),
    '<img src=x onerror=alert(1)>',
    "'; drop table batches; --",
    'a@example.com\r\nBcc: b@example.com',
  ],
  ...[
    '0000-01-01',
    '2026-02-30',
    '1900-01-01',
    '2999-12-31',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:00',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[
    null,
    [],
    [1e30, 'x'],
    { after: { rev: 1, id: 'x' }, viewpoint: 1 },
    { after: { rev: 2 ** 53 - 1 }, viewpoint: 2 ** 53 - 1, since: 2 ** 53 - 1 },
  ].map(cursor),
];
const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

/** Every way to put one bad value in one place of a request. */
function spoilers({ path, query, body }) {
  const fieldsOf = (schema) => Object.keys(schema?.shape ?? {});
  return [
    ...(path.includes('{id}') ? [(request, bad) => ({ ...request, id: asText(bad) })] : []),
    ...(body ? [(request, bad) => ({ ...request, body: bad })] : []),
    ...fieldsOf(body).map((field) => (request, bad) => ({
      ...request,
      body: { ...request.body, [field]: bad },
    })),
    ...fieldsOf(query).map((field) => (request, bad) => ({
      ...request,
      query: { ...request.query, [field]: asText(bad) },
    })),
  ].flatMap((spoil) => BAD.map((bad) => (request) => spoil(request, bad)));
}

const TRIES = 150;
const takingInput = Object.entries(ENDPOINTS).filter(([, endpoint]) => spoilers(endpoint).length > 0);

test.each(takingInput)('%s never fails or half writes on bad input', async (name, endpoint) => {
  const good = await requestFor(name);
  const all = spoilers(endpoint);
  const [shuffled] = fc.sample(fc.shuffledSubarray(all, { minLength: all.length }), { seed: 3, numRuns: 1 });
  let before = await storedState(server);
  for (const request of shuffled.slice(0, TRIES).map((spoil) => spoil(good))) {
    const { status, body } = await call(owner, name, request);
    const after = await storedState(server);
    expect(status, JSON.stringify(request).slice(0, 600) + server.logged.at(-1)).toBeLessThan(500);
    if (status >= 400) expect([after, refusalBody.safeParse(body).success]).toEqual([before, true]);
    before = after;
  }
});

test('a body over 1 MB, or one that is not JSON, is refused by name', async () => {
  await expect(owner.put('/company', { name: 'x'.repeat(1024 * 1024) })).rejects.toThrow(/413.*1 MB/);
  await expect(owner.put('/company', '{"name":')).rejects.toThrow('400 not_json');
});
