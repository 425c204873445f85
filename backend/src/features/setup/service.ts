import {
  Refusal,
  mayReverseCharge,
  type Client,
  type ClientInput,
  type Location,
  type LocationInput,
  type Size,
  type SizeInput,
  type Species,
  type SpeciesInput,
} from '@graat/domain';
import { readCompany } from '../company/queries.ts';
import { countMembers } from '../members/queries.ts';
import { readRecord } from '../records/reads.ts';
import type { RecordView } from '../records/view.ts';
import { refreshViewpoints } from '../records/viewpoints.ts';
import { deleteRecord, findLiving, storeRecord, type Writing } from '../records/writes.ts';
import { clientView, hasWork, isOnInvoice, locationView, sizeView, speciesView } from './queries.ts';

export type Save<Input, Item> = (writing: Writing, id: string, input: Input) => Promise<Item>;

/** Creates or replaces a set-up record, unless the kind's own rule refuses. */
function saving<Input extends object, Item>(
  view: RecordView<Item>,
  rule?: (writing: Writing, input: Input, stored: Item | undefined) => Promise<void> | void,
): Save<Input, Item> {
  return async (writing, id, input) => {
    const stored = await findLiving(writing, view, id);
    await rule?.(writing, input, stored);
    await storeRecord(writing, view.table, id, input);
    return readRecord(writing, view, id);
  };
}

export const saveSpecies = saving<SpeciesInput, Species>(speciesView);

export const saveSize = saving<SizeInput, Size>(sizeView, (_, { speciesId }, stored) => {
  if (stored && stored.speciesId !== speciesId) throw new Refusal('size_stays', { field: 'speciesId' });
});

export const saveClient = saving<ClientInput, Client>(
  clientView,
  async (writing, { reverseCharge, country }) => {
    if (reverseCharge && !mayReverseCharge(country, (await readCompany(writing)).country)) {
      throw new Refusal('reverse_charge_country', { field: 'reverseCharge' });
    }
  },
);

const storeLocation = saving<LocationInput, Location>(
  locationView,
  async (writing, { clientId, leaderIds }, stored) => {
    if ((await countMembers(writing, leaderIds)) < leaderIds.length) {
      throw new Refusal('unknown_id', { field: 'leaderIds' });
    }
    if (stored && stored.clientId !== clientId && (await hasWork(writing, stored.id))) {
      throw new Refusal('location_in_use', { field: 'clientId' });
    }
  },
);

export const saveLocation: Save<LocationInput, Location> = async (writing, id, input) => {
  const location = await storeLocation(writing, id, input);
  await refreshViewpoints(writing.db, writing.caller.companyId, writing.rev);
  return location;
};

export async function deleteLocation(writing: Writing, id: string): Promise<void> {
  await deleteRecord(writing, locationView, id);
  if (await isOnInvoice(writing, { locationId: id })) throw new Refusal('in_use');
  await refreshViewpoints(writing.db, writing.caller.companyId, writing.rev);
}

export async function deleteSize(writing: Writing, id: string): Promise<void> {
  await deleteRecord(writing, sizeView, id);
  if (await isOnInvoice(writing, { sizeId: id })) throw new Refusal('in_use');
}

export async function addSpeciesWithSizes(
  writing: Writing,
  chosen: readonly { id: string; name: string; sizes: { id: string; label: string }[] }[],
): Promise<{ species: Species[]; sizes: Size[] }> {
  const added = { species: new Array<Species>(), sizes: new Array<Size>() };
  for (const { id: speciesId, name, sizes } of chosen) {
    added.species.push(await saveSpecies(writing, speciesId, { name, archived: false }));
    for (const [index, { id, label }] of sizes.entries()) {
      added.sizes.push(
        await saveSize(writing, id, { speciesId, label, sortOrder: index + 1, archived: false }),
      );
    }
  }
  return added;
}
