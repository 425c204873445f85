import { DAY_MS, MINUTE_MS } from '@graat/domain';
import {
  COMPANY,
  PASSWORD,
  actor,
  codCompany,
  emptyCompany,
  newEmail,
  redeem,
  serverForTests,
  signUp,
} from '@graat/dev/test/index.ts';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const server = await serverForTests();
const nobody = actor(server);
const later = (ms) => server.setTime(server.now() + ms);
const confirm = (email, code) => nobody.post('/auth/confirm', { email, code, password: PASSWORD });

async function codeFor(email, path = '/auth/register') {
  await nobody.post(path, { name: 'Geertje', email });
  return (await server.mail.take(email)).code;
}

test('signing up leads to a company, on the same token', async () => {
  const account = await signUp(server);
  expect((await account.get('/me')).member).toBeNull();
  await expect(account.get('/batches')).rejects.toThrow('403');
  const { status, body } = await account.send('POST', '/company', COMPANY);
  expect([status, body]).toMatchObject([
    201,
    { ...COMPANY, timeZone: 'Europe/Amsterdam', nextInvoiceNo: 1, accountingLinked: false },
  ]);
  expect((await account.get('/me')).member).toMatchObject({ role: 'owner', companyId: body.id });
  await expect(account.post('/company', COMPANY)).rejects.toThrow('409 has_company');
});

describe('a code', () => {
  test('is used once, and replaced by the next of its kind', async () => {
    const email = newEmail();
    const [first, second] = [await codeFor(email), await codeFor(email)];
    await expect(confirm(email, first)).rejects.toThrow('401');
    const tries = await Promise.allSettled([confirm(email, second), confirm(email, second)]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gives %i', async (wrong, status) => {
    const email = newEmail();
    const code = await codeFor(email);
    await Promise.allSettled(
      range(wrong).map(() => confirm(email, code === '00000000' ? '11111111' : '00000000')),
    );
    expect((await nobody.send('POST', '/auth/confirm', { email, code, password: PASSWORD })).status).toBe(
      status,
    );
  });

  test('lasts 30 minutes, and an invitation 7 days', async () => {
    const { addMember } = await codCompany(server);
    const [email, early, late] = [newEmail(), newEmail(), newEmail()];
    const code = await codeFor(email);
    await Promise.all([addMember({ email: early }), addMember({ email: late })]);
    later(30 * MINUTE_MS);
    await expect(confirm(email, code)).rejects.toThrow('401');
    later(6 * DAY_MS);
    expect((await redeem(server, early)).id).toBeTruthy();
    later(DAY_MS);
    await expect(redeem(server, late)).rejects.toThrow('401');
  });

  test("ends the account's other sign-ins", async () => {
    const account = await signUp(server);
    await confirm(account.email, await codeFor(account.email, '/auth/reset'));
    await expect(account.get('/me')).rejects.toThrow('401');
  });
});

test('known and unknown addresses get the same answers', async () => {
  const answersFor = async (email) => [
    await nobody.send('POST', '/auth/reset', { email }),
    await nobody.send('POST', '/auth/register', { name: 'X', email }),
    await nobody.send('POST', '/auth/login', { email, password: 'not the password' }),
  ];
  expect(await answersFor(newEmail())).toEqual(await answersFor((await signUp(server)).email));
});

test('ten failed sign-ins shut an address for 15 minutes, and a sixth code waits an hour', async () => {
  const { email } = await signUp(server);
  const login = async (password) =>
    (await nobody.send('POST', '/auth/login', { email: ` ${email.toUpperCase()}`, password })).status;
  expect(await Promise.all(range(12).map(() => login(PASSWORD)))).toEqual(Array(12).fill(200));
  expect(await Promise.all(range(10).map(() => login('wrong')))).toEqual(Array(10).fill(401));
  expect(await login(PASSWORD)).toBe(429);
  await Promise.all(range(4).map(() => nobody.post('/auth/reset', { email })));

  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + 16 * MINUTE_MS);
  expect(await login(PASSWORD)).toBe(200);
  await expect(nobody.post('/auth/reset', { email })).rejects.toThrow('429');
});

test('a token ends at sign-out, and after 60 days unused', async () => {
  const [kept, left] = [await signUp(server), await signUp(server)];
  await left.post('/auth/logout');
  await expect(left.get('/me')).rejects.toThrow('401');
  for (const days of [59, 59]) {
    later(days * DAY_MS);
    await kept.get('/me');
  }
  later(60 * DAY_MS);
  await expect(kept.get('/me')).rejects.toThrow('401');
});

test('changing the password keeps this sign-in only, and the profile renames the member', async () => {
  const owner = await emptyCompany(server);
  const other = actor(
    server,
    (await nobody.post('/auth/login', { email: owner.email, password: PASSWORD })).token,
  );
  const password = 'een ander wachtwoord';
  await expect(owner.post('/auth/password', { currentPassword: 'wrong', password })).rejects.toThrow('422');
  await owner.post('/auth/password', { currentPassword: PASSWORD, password });
  await expect(other.get('/me')).rejects.toThrow('401');
  await owner.put('/me', { name: 'G. Kramer' });
  expect((await nobody.post('/auth/login', { email: owner.email, password })).member.name).toBe('G. Kramer');
});

describe('an invitation', () => {
  test('binds only through its own code', async () => {
    const { addMember } = await codCompany(server);
    const { id, email } = await addMember({ email: newEmail() });
    const invitation = await server.mail.take(email);
    expect(invitation.subject).toBe('Zeezicht Fileerwerk invites you to Graat');
    expect((await signUp(server, email)).id).toBeUndefined();
    expect((await confirm(email, invitation.code)).member).toMatchObject({ id, role: 'employee' });
  });

  test('is refused for someone active elsewhere, unless that company was a mistake', async () => {
    const [{ addMember }, busy, mistaken] = [
      await codCompany(server),
      await codCompany(server),
      await emptyCompany(server),
    ];
    await addMember({ email: busy.owner.email });
    await expect(redeem(server, busy.owner.email)).rejects.toThrow('409 active_elsewhere');
    expect((await busy.owner.get('/me')).member.id).toBe(busy.owner.id);
    const { id } = await addMember({ email: mistaken.email });
    expect((await redeem(server, mistaken.email)).id).toBe(id);
  });

  test('goes out when an address is added, dies when it changes, and can be sent again', async () => {
    const { owner, addMember } = await codCompany(server);
    const member = await addMember();
    const [typo, email] = [newEmail(), newEmail()];
    await owner.put(`/members/${member.id}`, { ...member, email: typo });
    await owner.put(`/members/${member.id}`, { ...member, email });
    await expect(redeem(server, typo)).rejects.toThrow('401');
    await server.mail.take(email);
    await owner.post(`/members/${member.id}/invite`);
    expect((await redeem(server, email)).id).toBe(member.id);
    await expect(owner.put(`/members/${member.id}`, { ...member, email: typo })).rejects.toThrow(
      '409 email_fixed',
    );
  });
});

test('neither the database nor the log holds a password, code or token', async () => {
  const account = await signUp(server);
  const code = await codeFor(account.email, '/auth/reset');
  await nobody.send('POST', '/auth/confirm', { email: account.email, code, password: 'short' });
  await nobody.send('POST', '/auth/login', `{"password":"${PASSWORD}"`);
  await account.send('GET', '/batches');
  const { rows } = await server.services.db.pool.query(
    'select accounts::text from accounts union select codes::text from codes union select sign_ins::text from sign_ins',
  );
  const kept = JSON.stringify([rows, server.logged]);
  expect(kept).toMatch(/argon2id.*not_json/);
  for (const secret of [PASSWORD, code, account.token]) expect(kept).not.toContain(secret);
});
