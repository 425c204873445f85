import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '@graat/dev/server/databases.ts';
import { startServerProcess } from '@graat/dev/server/production-process.ts';
import { startMailCatcher } from '@graat/dev/stand-ins/mail-catcher.ts';
import { PASSWORD, actor, codCompany } from '@graat/dev/test/index.ts';
import { range } from 'es-toolkit';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

// These run the production entry point, as separate processes that start together on an empty database.
let database, mail, pair, admin;
beforeAll(async () => {
  [database, mail] = await Promise.all([createTemporaryDatabase(), startMailCatcher()]);
  pair = await Promise.all(range(2).map(() => startServerProcess(database.url, mail.url)));
  admin = new pg.Client(database.url);
  await admin.connect();
});
afterAll(async () => {
  await Promise.all([...pair.map((server) => server.stop()), admin.end(), mail.close()]);
  await database.drop();
});

const newCompany = () => codCompany({ ...pair[0], mail, now: Date.now });
const either = (index, { token }) => actor(pair[index % 2], token);

async function ownProcess(url = database.url) {
  const server = await startServerProcess(url, mail.url);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

describe('two servers on one database', () => {
  test('give twenty simultaneous Finalize calls unique numbers without a gap', async () => {
    const { owner, addBatch, addDraft } = await newCompany();
    const drafts = await Promise.all(
      range(15).map(async () => addDraft({ batchIds: [(await addBatch()).id] })),
    );
    const finals = await Promise.all(
      range(20).map((index) =>
        either(index, owner).post(`/invoices/${drafts[index % 15].id}/finalize`, { expectedTotal: 363 }),
      ),
    );
    expect(finals.slice(15)).toEqual(finals.slice(0, 5));
    expect(
      finals
        .slice(0, 15)
        .map(({ number }) => Number(number.slice(-4)))
        .sort((a, b) => a - b),
    ).toEqual(range(1, 16));
  });

  test('leave one entry after simultaneous clock-ins', async () => {
    const { owner, clockIn } = await newCompany();
    await Promise.all(range(10).map((index) => clockIn(either(index, owner), owner, `03-02 06:0${index}`)));
    expect((await owner.get('/clock-entries')).items).toHaveLength(1);
  });

  test('share one order of changes', async () => {
    const { owner, batch } = await newCompany();
    const writes = Promise.all(range(300).map((index) => either(index, owner).add('/batches', batch())));
    const pages = [{ cursor: '', items: [] }];
    const poll = async () =>
      pages.push(await either(pages.length, owner).get(`/batches?updatedSince=${pages.at(-1).cursor}`));
    while (pages.length < 40) await poll();
    await writes.then(poll);
    expect(pages.flatMap(({ items }) => items)).toHaveLength(300);
  });

  test('count failed sign-ins together', async () => {
    const { email } = (await newCompany()).owner;
    await Promise.all(
      range(10).map((index) => either(index, {}).send('POST', '/auth/login', { email, password: 'wrong' })),
    );
    await expect(either(0, {}).post('/auth/login', { email, password: PASSWORD })).rejects.toThrow('429');
  });
});

test('a server that is killed under load has lost no write that it answered', async () => {
  const [{ owner, batch }, server] = [await newCompany(), await ownProcess()];
  const answered = [];
  await Promise.allSettled(
    range(16).map(async () => {
      while (answered.length < 900) {
        answered.push((await actor(server, owner.token).add('/batches', batch())).id);
        if (answered.length === 150) await server.stop('SIGKILL');
      }
    }),
  );
  expect(answered.length).toBeGreaterThanOrEqual(150);
  expect((await owner.get('/batches')).items.map(({ id }) => id)).toEqual(expect.arrayContaining(answered));
});

/** Starts a write, runs something while it waits for its company's turn, and gives its status. */
async function duringWrite(server, { owner, batch }, meanwhile) {
  await admin.query('begin; lock table revisions in exclusive mode');
  const writing = actor(server, owner.token).send('PUT', `/batches/${randomUUID()}`, batch());
  const waiting = `select from pg_locks where not granted and relation = 'revisions'::regclass`;
  await expect.poll(async () => (await admin.query(waiting)).rowCount, { timeout: 10_000 }).toBe(1);
  await meanwhile().finally(() => admin.query('commit'));
  return (await writing).status;
}

test('on SIGTERM a server finishes its requests and takes no more', async () => {
  const server = await ownProcess();
  let exited;
  const status = await duringWrite(server, await newCompany(), async () => {
    exited = server.stop();
    await expect
      .poll(
        () =>
          fetch(`${server.url}/health`).then(
            () => 'up',
            () => 'down',
          ),
        { timeout: 10_000 },
      )
      .toBe('down');
  });
  expect([status, await exited]).toEqual([200, 0]);
});

test('a server recovers from dropped database connections', async () => {
  const company = await newCompany();
  const dropAll =
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
  expect(await duringWrite(pair[0], company, () => admin.query(dropAll))).toBe(500);
  expect((await company.addBatch()).revenue).toBe(300);
});

test('a backup restores into an empty database with the same invoices and dashboard', async () => {
  const { owner, addBatch, addHours, addMember, addInvoice } = await newCompany();
  await Promise.all([addBatch(), addHours(await addMember(), '03-02 06:00', '03-02 14:00')]);
  const { id } = await addInvoice();
  const readAll = async (reader) => [
    await reader.get('/invoices'),
    await reader.get(`/invoices/${id}/pdf`),
    { ...(await reader.get('/dashboard?from=2026-03-01&to=2026-03-31')), generatedAt: null },
  ];
  const before = await readAll(owner);

  const restored = await createTemporaryDatabase();
  onTestFinished(restored.drop);
  const commands = 'pg_dump --format=custom "$FROM" | pg_restore --no-owner --exit-on-error --dbname "$TO"';
  await promisify(execFile)('sh', ['-c', commands], {
    env: { ...process.env, FROM: database.url, TO: restored.url },
  });
  expect(await readAll(actor(await ownProcess(restored.url), owner.token))).toEqual(before);
});
