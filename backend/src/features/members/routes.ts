import type { Routes } from '../../platform/context.ts';
import { lister, reader } from '../records/reads.ts';
import { memberView } from './queries.ts';
import { inviteAgain, saveMember } from './service.ts';

export const memberRoutes = {
  listMembers: lister(memberView),
  getMember: reader(memberView),
  putMember: (visit, { id, body }) => saveMember(visit, id, body),
  inviteMember: (visit, { id }) => inviteAgain(visit, id),
} satisfies Partial<Routes>;
