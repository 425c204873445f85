import type { Services } from '@graat/backend/src/platform/context.ts';
import {
  DEFAULT_TIME_ZONE,
  REFUSALS,
  addDays,
  instantAt,
  periodAround,
  type Api,
  type Invoice,
  type IsoDate,
} from '@graat/domain';
import sql, { type Sql } from 'sql-template-tag';
import { idOf } from './ids.ts';
import type { Plan } from './plans.ts';

/** Invoices everything before last week, and leaves the latest invoices in every status. */
export async function addInvoices(
  services: Services,
  owner: Api,
  plan: Plan,
  clientIds: string[],
  today: IsoDate,
): Promise<void> {
  const drafts: Invoice[] = [];
  const days = 7 * plan.invoiceWeeks;
  for (
    let periodTo = periodAround(addDays(today, -14), 'week').to;
    periodTo >= addDays(today, -plan.days);
    periodTo = addDays(periodTo, -days)
  ) {
    for (const clientId of clientIds) {
      const draft = await owner.putInvoice({
        id: idOf(`invoice ${clientId} ${periodTo}`),
        body: { clientId, periodFrom: addDays(periodTo, 1 - days), periodTo },
      });
      if (draft.lines.length > 0) drafts.push(draft);
      else await owner.deleteInvoice(draft);
    }
  }

  // Each is finalized on the Monday after its period, and the older ones were sent there and then.
  const { clock } = services;
  for (const { id, total, periodTo } of drafts.slice(1).reverse()) {
    services.clock = () => Date.parse(instantAt(addDays(periodTo, 1), '09:14', DEFAULT_TIME_ZONE));
    await owner.finalizeInvoice({ id, body: { expectedTotal: total } });
  }
  services.clock = clock;

  const idsFrom = (start: number, end?: number): Sql =>
    sql`id = any(${drafts.slice(start, end).map(({ id }) => id)}::uuid[])`;
  await services.db.all(sql`
    update invoices
    set sent_at = issued_at,
        export_error = case when ${idsFrom(3, 4)} then ${REFUSALS.mail_unreachable[plan.language]} end,
        exported_at = case when ${idsFrom(4)} then issued_at end
    where ${idsFrom(2)}`);
}
