import { Refusal, type Identity, type SignIn } from '@graat/domain';
import { authenticate, endSignIns, startSignIn } from '../../platform/authentication.ts';
import type { AccountVisit, Visit } from '../../platform/context.ts';
import type { Queries } from '../../platform/database.ts';
import { hashSecret, matchesSecret } from '../../platform/secrets.ts';
import { deleteUnusedCompany } from '../company/queries.ts';
import { selfView } from '../members/queries.ts';
import { readRecord } from '../records/reads.ts';
import { takeTurn } from '../records/writes.ts';
import { mailCode } from './code-mail.ts';
import { drawCode, matchCode, spendCode, storeCode } from './codes.ts';
import {
  bindMember,
  findAccount,
  findActiveMembership,
  readAccount,
  renameAccount,
  renameMember,
  storePassword,
} from './queries.ts';

interface Credentials {
  email: string;
  password: string;
}

export async function identify({ db, now, account, caller }: AccountVisit): Promise<Identity> {
  const { name, email } = await readAccount(db, account.id);
  return {
    account: { name, email },
    member: caller && (await readRecord({ db, now, caller }, selfView, caller.memberId)),
  };
}

async function signedIn(visit: Visit, token: string): Promise<SignIn> {
  return { token, ...(await identify({ ...visit, ...(await authenticate(visit.db, token, visit.now)) })) };
}

/** Does the same work for any address, but mails a reset code only to one that has an account. */
export async function sendCode(
  visit: Visit,
  kind: 'sign_up' | 'reset',
  given: { email: string; name?: string },
): Promise<void> {
  const { email } = given;
  const { code, codeHash } = await drawCode(visit, email);
  const name = (await findAccount(visit.db, email))?.name ?? given.name ?? '';
  await storeCode(visit, { email, kind, codeHash, name, memberId: null });
  if (name) mailCode(visit, kind, { email, code, name });
}

/** An account leaves its company for another only when it made that company by mistake. */
async function leaveMistakenCompany(db: Queries, accountId: string): Promise<void> {
  const current = await findActiveMembership(db, accountId);
  if (!current) return;
  await takeTurn(db, current.companyId);
  if (!(await deleteUnusedCompany(db, current.companyId))) throw new Refusal('active_elsewhere');
}

export async function redeemCode(
  visit: Visit,
  { email, code, password }: Credentials & { code: string },
): Promise<SignIn> {
  const stored = await matchCode(visit, email, code);
  if (!stored.name) throw new Refusal('wrong_code', { field: 'code' });
  const passwordHash = await hashSecret(password);
  const token = await visit.db.transaction(async (db) => {
    const invitation = stored.memberId && { memberId: stored.memberId, rev: await takeTurn(db, stored.kind) };
    await spendCode(db, stored);
    const accountId = await storePassword(db, { email, name: stored.name, passwordHash });
    if (invitation) {
      await leaveMistakenCompany(db, accountId);
      await bindMember(db, invitation.memberId, accountId, invitation.rev);
    }
    await endSignIns(db, accountId);
    return startSignIn(db, accountId, visit.now);
  });
  return signedIn(visit, token);
}

export async function signIn(visit: Visit, { email, password }: Credentials): Promise<SignIn> {
  const { db, now, limits } = visit;
  await limits.failedSignIns.check(email);
  const account = await findAccount(db, email);
  if (!(await matchesSecret(account?.passwordHash, password)) || !account) {
    await limits.failedSignIns.count(email);
    throw new Refusal('wrong_login');
  }
  // Again, because guesses that were sent together all passed the first check.
  await limits.failedSignIns.check(email);
  return signedIn(visit, await startSignIn(db, account.id, now));
}

export async function changePassword(
  { db, account, limits }: AccountVisit,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  const stored = await readAccount(db, account.id);
  await limits.failedSignIns.check(stored.email);
  if (!(await matchesSecret(stored.passwordHash, currentPassword))) {
    await limits.failedSignIns.count(stored.email);
    throw new Refusal('wrong_password', { field: 'currentPassword' });
  }
  const passwordHash = await hashSecret(password);
  await db.transaction(async (db) => {
    await storePassword(db, { ...stored, passwordHash });
    await endSignIns(db, account.id, account.tokenHash);
  });
}

export async function rename(visit: AccountVisit, name: string): Promise<Identity> {
  const { account, caller } = visit;
  await visit.db.transaction(async (db) => {
    if (caller) await renameMember(db, caller.memberId, name, await takeTurn(db, caller.companyId));
    await renameAccount(db, account.id, name);
  });
  return identify(visit);
}
