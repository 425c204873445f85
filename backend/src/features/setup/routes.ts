import type { MemberVisit, Routes } from '../../platform/context.ts';
import { lister, reader } from '../records/reads.ts';
import { deleter, write } from '../records/writes.ts';
import { clientView, locationView, sizeView, speciesView } from './queries.ts';
import {
  addSpeciesWithSizes,
  deleteLocation,
  deleteSize,
  saveClient,
  saveLocation,
  saveSize,
  saveSpecies,
  type Save,
} from './service.ts';

function putter<Input, Item>(
  save: Save<Input, Item>,
): (visit: MemberVisit, request: { id: string; body: Input }) => Promise<Item> {
  return (visit, { id, body }) => write(visit, (writing) => save(writing, id, body));
}

export const setupRoutes = {
  listClients: lister(clientView),
  getClient: reader(clientView),
  putClient: putter(saveClient),
  deleteClient: deleter(clientView),
  listLocations: lister(locationView),
  getLocation: reader(locationView),
  putLocation: putter(saveLocation),
  deleteLocation: (visit, { id }) => write(visit, (writing) => deleteLocation(writing, id)),
  listSpecies: lister(speciesView),
  getSpecies: reader(speciesView),
  putSpecies: putter(saveSpecies),
  deleteSpecies: deleter(speciesView),
  addSpeciesWithSizes: (visit, { body }) =>
    write(visit, (writing) => addSpeciesWithSizes(writing, body.species)),
  listSizes: lister(sizeView),
  getSize: reader(sizeView),
  putSize: putter(saveSize),
  deleteSize: (visit, { id }) => write(visit, (writing) => deleteSize(writing, id)),
} satisfies Partial<Routes>;
