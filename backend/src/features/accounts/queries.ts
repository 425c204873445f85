import sql, { raw } from 'sql-template-tag';
import type { Queries } from '../../platform/database.ts';

export interface StoredAccount {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
}

const ACCOUNT = raw('select id, email, name, password_hash as "passwordHash" from accounts');

export function findAccount(db: Queries, email: string): Promise<StoredAccount | undefined> {
  return db.first(sql`${ACCOUNT} where email = ${email}`);
}

export function readAccount(db: Queries, id: string): Promise<StoredAccount> {
  return db.one(sql`${ACCOUNT} where id = ${id}`);
}

/** Sets an address's password, making its account if need be, and gives the account's id. */
export async function storePassword(
  db: Queries,
  { email, name, passwordHash }: Omit<StoredAccount, 'id'>,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    insert into accounts (email, name, password_hash) values (${email}, ${name}, ${passwordHash})
    on conflict (email) do update set password_hash = excluded.password_hash
    returning id`);
  return id;
}

export function findActiveMembership(
  db: Queries,
  accountId: string,
): Promise<{ companyId: string } | undefined> {
  return db.first(
    sql`select company_id as "companyId" from members where account_id = ${accountId} and active`,
  );
}

export async function bindMember(
  db: Queries,
  memberId: string,
  accountId: string,
  rev: number,
): Promise<void> {
  await db.all(sql`update members set account_id = ${accountId}, rev = ${rev} where id = ${memberId}`);
}

export async function renameAccount(db: Queries, id: string, name: string): Promise<void> {
  await db.all(sql`update accounts set name = ${name} where id = ${id}`);
}

export async function renameMember(db: Queries, id: string, name: string, rev: number): Promise<void> {
  await db.all(sql`update members set name = ${name}, rev = ${rev} where id = ${id}`);
}
