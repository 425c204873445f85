import {
  addDays,
  daysBetween,
  isWithin,
  periodAround,
  stepPeriod,
  sum,
  type Dashboard,
  type IsoDate,
  type Period,
} from '@graat/domain';

export type Grain = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** The period before. For one that is still running, only the same days of it. */
export function comparisonPeriod(period: Period, today: IsoDate): Period {
  const before = stepPeriod(period, -1);
  const sameDay = addDays(before.from, daysBetween(period.from, today));
  return isWithin(today, period) && sameDay < before.to ? { ...before, to: sameDay } : before;
}

/** The two grains that give a readable number of bars. */
export function grainsFor({ from, to }: Period): [Grain, Grain] {
  const days = daysBetween(from, to) + 1;
  if (days <= 35) return ['day', 'week'];
  if (days <= 190) return ['week', 'month'];
  return days <= 740 ? ['month', 'quarter'] : ['quarter', 'year'];
}

/** A period cut into days, weeks or more, the empty ones too, each with its revenue. */
export function revenuePer(
  grain: Grain,
  period: Period,
  days: Dashboard['revenueByDay'],
): (Period & { revenue: number })[] {
  const parts = [];
  for (let { from } = period; from <= period.to;) {
    const { to: last } = periodAround(from, grain);
    const part = { from, to: last < period.to ? last : period.to };
    parts.push({
      ...part,
      revenue: sum(days.filter(({ date }) => isWithin(date, part)).map(({ revenue }) => revenue)),
    });
    from = addDays(last, 1);
  }
  return parts;
}
