import type { Routes } from '../../platform/context.ts';
import { lister, reader } from '../records/reads.ts';
import { rateView } from './queries.ts';
import { changeRates } from './service.ts';

export const rateRoutes = {
  listRates: lister(rateView),
  getRate: reader(rateView),
  async putRate(visit, { id, body }) {
    const rate = { id, ...body };
    return { ...rate, repriced: await changeRates(visit, { put: [rate] }) };
  },
  deleteRate: (visit, { id }) => changeRates(visit, { deleteIds: [id] }),
  changeRates: async (visit, { body }) => ({ items: body.put, repriced: await changeRates(visit, body) }),
} satisfies Partial<Routes>;
