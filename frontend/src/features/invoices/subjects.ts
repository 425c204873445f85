import {
  addDays,
  longestInvoicePeriod,
  periodAround,
  type DraftSubject,
  type IsoDate,
  type Period,
  type Unbilled,
} from '@graat/domain';

export function subjectOf(clientId: string | null, { from, to }: Period): DraftSubject {
  return { clientId, periodFrom: from, periodTo: to, correctsInvoiceId: null };
}

export function lastWeek(today: IsoDate): Period {
  return periodAround(addDays(today, -7), 'week');
}

/** The whole weeks that hold a client's oldest unbilled work, as many as fit one invoice. A running week waits its turn. */
export function subjectFor({ clientId, oldestDate, latestDate }: Unbilled, today: IsoDate): DraftSubject {
  const period = periodAround(oldestDate, 'week');
  const fits = (to: IsoDate): boolean => to < today && to <= longestInvoicePeriod(period.from).to;
  while (period.to < latestDate && fits(addDays(period.to, 7))) period.to = addDays(period.to, 7);
  return subjectOf(clientId, period);
}
