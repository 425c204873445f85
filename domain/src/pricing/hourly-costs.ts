import type { IsoDate } from '../calendar/dates.ts';
import type { MemberInput } from '../contract/members.ts';

/** In a member's list, oldest first, the first cost has no start date. */
export interface HourlyCost {
  from: IsoDate | null;
  cost: number;
}

export function hourlyCostOn(costs: readonly HourlyCost[], date: IsoDate): number {
  return costs.filter(({ from }) => from === null || from <= date).at(-1)?.cost ?? 0;
}

/** A member's costs after a save: the new cost replaces all that applied from its date on. */
export function changeHourlyCost(
  costs: readonly HourlyCost[],
  { hourlyCost: cost, hourlyCostFrom }: Pick<MemberInput, 'hourlyCost' | 'hourlyCostFrom'>,
  today: IsoDate,
): readonly HourlyCost[] {
  if (costs.length === 0) return [{ from: null, cost }];
  if (hourlyCostFrom === null) {
    if (cost === hourlyCostOn(costs, today)) return costs;
    const neverHadCost = costs.every((old) => old.cost === 0 || (old.from !== null && old.from > today));
    if (neverHadCost) return [{ from: null, cost }];
  }
  const from = hourlyCostFrom ?? today;
  return [...costs.filter((old) => old.from === null || old.from < from), { from, cost }];
}
