import { endSignIn } from '../../platform/authentication.ts';
import type { Routes } from '../../platform/context.ts';
import { changePassword, identify, redeemCode, rename, sendCode, signIn } from './service.ts';

export const accountRoutes = {
  register: (visit, { body }) => sendCode(visit, 'sign_up', body),
  resetPassword: (visit, { body }) => sendCode(visit, 'reset', body),
  confirmCode: (visit, { body }) => redeemCode(visit, body),
  login: (visit, { body }) => signIn(visit, body),
  logout: ({ db, account }) => endSignIn(db, account),
  changePassword: (visit, { body }) => changePassword(visit, body),
  getMe: identify,
  putMe: (visit, { body }) => rename(visit, body.name),
} satisfies Partial<Routes>;
