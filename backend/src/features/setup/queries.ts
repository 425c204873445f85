import {
  clientRecord,
  locationRecord,
  may,
  sizeRecord,
  speciesRecord,
  type Client,
  type Location,
  type Size,
  type Species,
} from '@graat/domain';
import { identity } from 'es-toolkit';
import sql from 'sql-template-tag';
import { selected } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { everyRow, ownedBy, type RecordView } from '../records/view.ts';

export const clientView: RecordView<Client> = {
  table: 'clients',
  columns: ({ role }) =>
    selected(may(role, 'manageSetup') ? Object.keys(clientRecord.shape) : ['id', 'name']),
  visible: (viewpoint) => ownedBy(viewpoint, 'clientIds', 'id'),
  finish: identity,
};

/** An employee may clock in anywhere, so sees the name of every location. */
export const locationView: RecordView<Location> = {
  table: 'locations',
  columns: ({ role }) =>
    selected(may(role, 'leadCrew') ? Object.keys(locationRecord.shape) : ['id', 'name', 'archived']),
  visible: (viewpoint) =>
    may(viewpoint.role, 'leadCrew') ? ownedBy(viewpoint, 'locationIds', 'id') : everyRow(),
  finish: identity,
};

export const speciesView: RecordView<Species> = {
  table: 'species',
  columns: () => selected(Object.keys(speciesRecord.shape)),
  visible: everyRow,
  finish: identity,
};

export const sizeView: RecordView<Size> = {
  table: 'sizes',
  columns: () => selected(Object.keys(sizeRecord.shape)),
  visible: everyRow,
  finish: identity,
};

export async function hasWork({ db, caller }: Reading, locationId: string): Promise<boolean> {
  const there = sql`company_id = ${caller.companyId} and location_id = ${locationId}`;
  const found = await db.first(sql`
    select from batches where ${there} union all select from clock_entries where ${there} limit 1`);
  return found !== undefined;
}

/** An invoice goes on naming a location or size after its batches have been credited and deleted. */
export async function isOnInvoice(
  { db, caller }: Reading,
  named: { locationId: string } | { sizeId: string },
): Promise<boolean> {
  const found = await db.first(sql`
    select from invoices where company_id = ${caller.companyId}
      and work::jsonb || (document::jsonb -> 'lines') @> ${JSON.stringify([named])} limit 1`);
  return found !== undefined;
}
