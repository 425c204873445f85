import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, Refusal, instantOf } from '@graat/domain';
import sql from 'sql-template-tag';
import type { Account, Caller } from './context.ts';
import type { Queries } from './database.ts';

const UNUSED_LIFE_MS = 60 * DAY_MS;

const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

export async function startSignIn(db: Queries, accountId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.all(sql`
    with expired as (
      delete from sign_ins where account_id = ${accountId} and last_used_at <= ${instantOf(now - UNUSED_LIFE_MS)}
    )
    insert into sign_ins values (${hashOf(token)}, ${accountId}, ${instantOf(now)})`);
  return token;
}

export async function endSignIn(db: Queries, { tokenHash }: Account): Promise<void> {
  await db.all(sql`delete from sign_ins where token_hash = ${tokenHash}`);
}

export async function endSignIns(
  db: Queries,
  accountId: string,
  except: Buffer | null = null,
): Promise<void> {
  await db.all(
    sql`delete from sign_ins where account_id = ${accountId} and token_hash is distinct from ${except}`,
  );
}

export async function authenticate(
  db: Queries,
  token: string,
  now: number,
): Promise<{ account: Account; caller: Caller | null }> {
  const tokenHash = hashOf(token);
  const found = await db.first<{ id: string; lastUsedAt: string; caller: Caller | null }>(
    sql`
      select s.account_id as id, s.last_used_at as "lastUsedAt", to_json(caller) as caller
      from sign_ins s
      left join lateral (
        select m.id as "memberId", m.company_id as "companyId", c.time_zone as "timeZone", r.rev as "companyRev",
               v.role, v.location_ids as "locationIds", v.client_ids as "clientIds", v.rev as "viewpointRev"
        from members m
        join companies c on c.id = m.company_id
        join revisions r on r.company_id = m.company_id
        join viewpoints v on v.member_id = m.id
        where m.account_id = s.account_id and m.active
        order by v.rev desc limit 1
      ) caller on true
      where s.token_hash = ${tokenHash}`,
    'prepared',
  );
  const unusedMs = found ? now - Date.parse(found.lastUsedAt) : Infinity;
  if (!found || unusedMs >= UNUSED_LIFE_MS) throw new Refusal('unauthorized');
  if (unusedMs > HOUR_MS) {
    await db.all(sql`update sign_ins set last_used_at = ${instantOf(now)} where token_hash = ${tokenHash}`);
  }
  return { account: { id: found.id, tokenHash }, caller: found.caller };
}
