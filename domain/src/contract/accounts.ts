import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { emailField, nameField } from './fields.ts';
import { LIMITS } from './limits.ts';
import { memberRecord } from './members.ts';
import { problem } from './problems.ts';

const givenPassword = z.string().min(1).max(LIMITS.passwordLength.most);
const newPassword = givenPassword.min(LIMITS.passwordLength.least);
const codeField = z
  .string()
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .refine((value) => /^\d{8}$/.test(value), problem('code'));

export const registerInput = z.object({ name: nameField, email: emailField });
export const resetInput = z.object({ email: emailField });
export const confirmInput = z.object({ email: emailField, code: codeField, password: newPassword });
export const loginInput = z.object({ email: emailField, password: givenPassword });
export const passwordInput = z.object({ currentPassword: givenPassword, password: newPassword });
export const profileInput = z.object({ name: nameField });

const identity = z.object({
  account: z.object({ name: z.string(), email: z.string() }),
  /** Null without a company. */
  member: memberRecord.nullable(),
});
export type Identity = z.output<typeof identity>;

const signIn = identity.extend({ token: z.string() });
export type SignIn = z.output<typeof signIn>;

export const accountEndpoints = {
  register: {
    method: 'post',
    path: '/auth/register',
    summary: 'Mail a sign-up code',
    access: 'anyone',
    body: registerInput,
    status: 202,
  },
  resetPassword: {
    method: 'post',
    path: '/auth/reset',
    summary: 'Mail a password reset code',
    access: 'anyone',
    body: resetInput,
    status: 202,
  },
  confirmCode: {
    method: 'post',
    path: '/auth/confirm',
    summary: 'Redeem a sign-up, invitation or reset code with a new password',
    access: 'anyone',
    body: confirmInput,
    reply: signIn,
  },
  login: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    body: loginInput,
    reply: signIn,
  },
  logout: { method: 'post', path: '/auth/logout', summary: 'Sign out', access: 'account', status: 204 },
  changePassword: {
    method: 'post',
    path: '/auth/password',
    summary: 'Change the password and end all other sign-ins',
    access: 'account',
    body: passwordInput,
    status: 204,
  },
  getMe: { method: 'get', path: '/me', summary: 'Read who is signed in', access: 'account', reply: identity },
  putMe: {
    method: 'put',
    path: '/me',
    summary: "Change one's own name",
    access: 'account',
    body: profileInput,
    reply: identity,
  },
} as const satisfies Record<string, Endpoint>;
