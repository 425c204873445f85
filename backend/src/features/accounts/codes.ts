import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS, Refusal, instantOf } from '@graat/domain';
import sql from 'sql-template-tag';
import { inserted, replaced, selected } from '../../platform/columns.ts';
import type { Visit } from '../../platform/context.ts';
import type { Queries } from '../../platform/database.ts';
import { hashSecret, matchesSecret } from '../../platform/secrets.ts';

export interface StoredCode {
  email: string;
  /** `sign_up`, `reset`, or the id of the company that invites. */
  kind: string;
  codeHash: string;
  name: string;
  memberId: string | null;
}

const MOST_TRIES = 5;
const LIFE_MS = 30 * MINUTE_MS;
const INVITATION_LIFE_MS = 7 * DAY_MS;

export async function drawCode(
  { limits }: Visit,
  email: string,
): Promise<{ code: string; codeHash: string }> {
  await limits.codes.count(email);
  const code = String(randomInt(1e8)).padStart(8, '0');
  return { code, codeHash: await hashSecret(code) };
}

/** Stores a code in place of the last one of its kind. */
export async function storeCode({ db, now }: { db: Queries; now: number }, code: StoredCode): Promise<void> {
  const row = {
    ...code,
    tries: 0,
    expiresAt: instantOf(now + (code.memberId ? INVITATION_LIFE_MS : LIFE_MS)),
  };
  await db.all(sql`delete from codes where expires_at <= ${instantOf(now)}`);
  await db.all(
    sql`insert into codes ${inserted(row)} on conflict (email, kind) do update set ${replaced(row)}`,
  );
}

export async function withdrawInvitation(db: Queries, memberId: string): Promise<void> {
  await db.all(sql`delete from codes where member_id = ${memberId}`);
}

/** Finds which of an address's live codes was typed. The try is counted first, so that parallel guesses gain nothing. */
export async function matchCode({ db, now }: Visit, email: string, typed: string): Promise<StoredCode> {
  const live = await db.all<StoredCode>(sql`
    update codes set tries = tries + 1
    where email = ${email} and tries < ${MOST_TRIES} and expires_at > ${instantOf(now)}
    returning ${selected(['email', 'kind', 'codeHash', 'name', 'memberId'])}`);
  for (const code of live) {
    if (!(await matchesSecret(code.codeHash, typed))) continue;
    await db.all(sql`
      update codes set tries = tries - 1
      where email = ${email} and code_hash = any(${live.map(({ codeHash }) => codeHash)})`);
    return code;
  }
  throw new Refusal('wrong_code', { field: 'code' });
}

export async function spendCode(db: Queries, { email, codeHash }: StoredCode): Promise<void> {
  const spent = await db.first(
    sql`delete from codes where email = ${email} and code_hash = ${codeHash} returning true`,
  );
  if (!spent) throw new Refusal('wrong_code', { field: 'code' });
}
