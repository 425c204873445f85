import { z } from 'zod';
import { ROLES } from '../access/permissions.ts';
import { listQuery, resource, type Endpoint } from './endpoint.ts';
import { dateField, emailField, hourlyCostField, nameField, optional } from './fields.ts';

export const memberInput = z.object({
  name: nameField,
  email: optional(emailField),
  role: z.enum(ROLES),
  hourlyCost: hourlyCostField,
  hourlyCostFrom: optional(dateField),
  active: z.boolean(),
});
export type MemberInput = z.output<typeof memberInput>;

/** The optional fields reach owners only; members also get their own `companyId` and `email`. */
export const memberRecord = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  companyId: z.string().optional(),
  email: z.string().nullish(),
  /** Null until the member has a login. */
  authUserId: z.string().nullish(),
  /** Today's cost. */
  hourlyCost: z.number().optional(),
  /** Every cost, oldest first. The first has no start date. */
  hourlyCosts: z.array(z.object({ from: z.string().nullable(), cost: z.number() })).optional(),
});
export type Member = z.output<typeof memberRecord>;

const members = resource({
  path: '/members',
  noun: 'a member',
  record: memberRecord,
  input: memberInput,
  query: listQuery,
  read: 'work',
  write: 'manageSetup',
});

export const memberEndpoints = {
  listMembers: members.list,
  getMember: members.get,
  putMember: members.put,
  inviteMember: {
    method: 'post',
    path: '/members/{id}/invite',
    summary: 'Send an invitation again',
    access: 'manageSetup',
    status: 202,
  },
} as const satisfies Record<string, Endpoint>;
