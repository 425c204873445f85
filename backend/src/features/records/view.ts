import { Refusal, may } from '@graat/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import { allOf } from '../../platform/columns.ts';
import type { Reading, Viewpoint } from '../../platform/context.ts';

/** How one kind of record is read, and by whom. */
export interface RecordView<Item, Row = Item> {
  table: string;
  /** The rev at which a row last changed, where that is not its `rev` column. */
  rev?: (reading: Reading) => Sql;
  /** The select list, without what the role may not see. */
  columns(viewpoint: Viewpoint): Sql;
  /** Which rows are seen. It may name only columns that `departures` has too. */
  visible(viewpoint: Viewpoint): Sql;
  finish(row: Row, reading: Reading): Item;
}

export const everyRow = (): Sql => sql`true`;

export function reachOf({ role, locationIds }: Viewpoint): string[] | null {
  return may(role, 'reachAllLocations') ? null : locationIds;
}

/** Rows whose column holds one of a leader's ids; all rows for an owner. */
export function ownedBy(viewpoint: Viewpoint, ids: 'locationIds' | 'clientIds', column: string): Sql {
  return reachOf(viewpoint) ? sql`${raw(column)} = any(${viewpoint[ids]}::uuid[])` : everyRow();
}

export function atOwnLocations(viewpoint: Viewpoint): Sql {
  return ownedBy(viewpoint, 'locationIds', 'location_id');
}

export function refuseForeignLocation(viewpoint: Viewpoint, locationId: string): void {
  if (reachOf(viewpoint)?.includes(locationId) === false) throw new Refusal('not_your_location');
}

export interface WorkFilter {
  from?: string;
  to?: string;
  locationId?: string;
  clientId?: string;
  memberId?: string;
}

/** Narrows batches or hours. A client reaches them through its locations. */
export function workFilter({ from, to, locationId, clientId, memberId }: WorkFilter): Sql {
  return allOf(
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    locationId && sql`location_id = ${locationId}`,
    memberId && sql`member_id = ${memberId}`,
    clientId && sql`location_id = any(array(select l.id from locations l where l.client_id = ${clientId}))`,
  );
}
