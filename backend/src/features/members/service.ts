import { Refusal, changeHourlyCost, dateIn, instantOf, type Member, type MemberInput } from '@graat/domain';
import { endSignIns } from '../../platform/authentication.ts';
import type { MemberVisit } from '../../platform/context.ts';
import { mailCode } from '../accounts/code-mail.ts';
import { drawCode, storeCode, withdrawInvitation } from '../accounts/codes.ts';
import { findActiveMembership } from '../accounts/queries.ts';
import { closeOpenEntry } from '../clocking/service.ts';
import { readCompany } from '../company/queries.ts';
import { readRecord } from '../records/reads.ts';
import { refreshViewpoints } from '../records/viewpoints.ts';
import { findLiving, storeRecord, write, type Writing } from '../records/writes.ts';
import { findEmployment, hasOwnerWithLogin, memberView, storeHourlyCosts } from './queries.ts';

/** Someone who returns after joining another company is no longer bound here, and needs a new invitation. */
async function loginAfterSave(
  { db }: Writing,
  stored: Member | undefined,
  active: boolean,
): Promise<string | null> {
  if (!stored?.authUserId) return null;
  const returnsFromElsewhere =
    active && !stored.active && (await findActiveMembership(db, stored.authUserId));
  return returnsFromElsewhere ? null : stored.authUserId;
}

async function storeMember(writing: Writing, id: string, input: MemberInput): Promise<Member> {
  const { db, caller, now, rev } = writing;
  const { name, email, role, active } = input;
  const stored = await findLiving(writing, memberView, id);
  if (stored?.authUserId && email !== stored.email) throw new Refusal('email_fixed', { field: 'email' });

  const accountId = await loginAfterSave(writing, stored, active);
  const deactivatedAt = active ? null : ((await findEmployment(writing, id))?.leftAt ?? instantOf(now));
  await storeRecord(writing, memberView.table, id, { name, email, role, accountId, deactivatedAt });
  if (!(await hasOwnerWithLogin(writing))) throw new Refusal('last_owner');
  await storeHourlyCosts(
    writing,
    id,
    changeHourlyCost(stored?.hourlyCosts ?? [], input, dateIn(now, caller.timeZone)),
  );
  await refreshViewpoints(db, caller.companyId, rev);

  if (!active || email !== stored?.email) await withdrawInvitation(db, id);
  if (stored?.active && !active) {
    await closeOpenEntry(writing, id);
    if (accountId) await endSignIns(db, accountId);
  }
  return readRecord(writing, memberView, id);
}

/** Runs a write that gives a member, and invites them. The slow parts, hashing and mailing, stay outside it. */
async function writeAndInvite(
  visit: MemberVisit,
  email: string,
  work: (writing: Writing) => Promise<Member>,
): Promise<Member> {
  const { code, codeHash } = await drawCode(visit, email);
  const company = await readCompany(visit);
  const member = await write(visit, async (writing) => {
    const invited = await work(writing);
    if (!isInvitable(invited) || invited.email !== email) throw new Refusal('cannot_invite');
    await storeCode(writing, { email, kind: company.id, codeHash, name: invited.name, memberId: invited.id });
    return invited;
  });
  mailCode(visit, 'invitation', { email, code, name: member.name, company: company.name });
  return member;
}

function isInvitable(
  member: Pick<Member, 'email' | 'active' | 'authUserId'>,
): member is typeof member & { email: string } {
  return !!member.email && member.active && !member.authUserId;
}

export async function saveMember(visit: MemberVisit, id: string, input: MemberInput): Promise<Member> {
  const store = (writing: Writing): Promise<Member> => storeMember(writing, id, input);
  const stored = await findLiving(visit, memberView, id);
  const saved = { ...stored, ...input };
  return isInvitable(saved) && saved.email !== stored?.email
    ? writeAndInvite(visit, saved.email, store)
    : write(visit, store);
}

export async function inviteAgain(visit: MemberVisit, id: string): Promise<void> {
  const member = await readRecord(visit, memberView, id);
  if (!isInvitable(member)) throw new Refusal('cannot_invite');
  await writeAndInvite(visit, member.email, (writing) => readRecord(writing, memberView, id));
}
