import type { Routes } from '../../platform/context.ts';
import { createCompany, saveCompany, viewCompany } from './service.ts';

export const companyRoutes = {
  createCompany: (visit, { body }) => createCompany(visit, body),
  getCompany: viewCompany,
  putCompany: (visit, { body }) => saveCompany(visit, body),
} satisfies Partial<Routes>;
