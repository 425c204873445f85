import { randomUUID } from 'node:crypto';
import { addDays, periodAround, type Api, type Invoice, type IsoDate } from '@graat/domain';
import { UNREACHABLE_INBOX } from '../stand-ins/accounting.ts';
import { COMPANY } from './names.ts';
import type { Plan } from './plans.ts';

/** Invoices everything before last week, and leaves the latest invoices in every status. */
export async function addInvoices(
  owner: Api,
  plan: Plan,
  clientIds: string[],
  today: IsoDate,
): Promise<void> {
  const finalize = ({ id, total }: Invoice): Promise<Invoice> =>
    owner.finalizeInvoice({ id, body: { expectedTotal: total } });
  const drafts: Invoice[] = [];
  const days = 7 * plan.invoiceWeeks;
  for (
    let periodTo = periodAround(addDays(today, -14), 'week').to;
    periodTo >= addDays(today, -plan.days);
    periodTo = addDays(periodTo, -days)
  ) {
    for (const clientId of clientIds) {
      const draft = await owner.putInvoice({
        id: randomUUID(),
        body: { clientId, periodFrom: addDays(periodTo, 1 - days), periodTo },
      });
      if (draft.lines.length > 0) drafts.push(draft);
      else await owner.deleteInvoice(draft);
    }
  }
  for (const draft of drafts.slice(1).reverse()) await finalize(draft);

  const [, , sent, failed, exported] = drafts;
  if (!sent || !failed || !exported) return;
  await Promise.all([sent, failed, exported].map(({ id }) => owner.emailInvoice({ id })));
  await owner.putCompany({ body: { ...COMPANY, accountingEmail: UNREACHABLE_INBOX } });
  await owner.exportInvoice(failed);
  await owner.putCompany({ body: COMPANY });
  await owner.exportInvoice(exported);
}
