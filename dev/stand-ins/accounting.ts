import type { AccountingLink } from '@graat/backend/src/platform/accounting.ts';

export const UNREACHABLE_INBOX = 'unreachable@example.com';

/** Fails on demand: for a company whose accounting address is the one above. Others go to the real link. */
export function accountingStandIn(real: AccountingLink): AccountingLink {
  return {
    handOver: (invoice) =>
      invoice.to === UNREACHABLE_INBOX
        ? Promise.reject(new Error('The stand-in was asked to fail.'))
        : real.handOver(invoice),
  };
}
