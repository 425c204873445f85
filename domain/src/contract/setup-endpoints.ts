import { z } from 'zod';
import { listQuery, resource, type Endpoint } from './endpoint.ts';
import { idField, nameField } from './fields.ts';
import {
  clientInput,
  clientRecord,
  locationInput,
  locationRecord,
  rateInput,
  rateRecord,
  sizeInput,
  sizeRecord,
  speciesInput,
  speciesRecord,
} from './setup.ts';

const MOST_AT_ONCE = 200;

const setup = { query: listQuery, read: 'recordProduction', write: 'manageSetup' } as const;
const clients = resource({
  ...setup,
  path: '/clients',
  noun: 'a client',
  record: clientRecord,
  input: clientInput,
});
const locations = resource({
  ...setup,
  path: '/locations',
  noun: 'a location',
  record: locationRecord,
  input: locationInput,
  read: 'work',
});
const species = resource({
  ...setup,
  path: '/species',
  noun: 'a species',
  record: speciesRecord,
  input: speciesInput,
});
const sizes = resource({ ...setup, path: '/sizes', noun: 'a size', record: sizeRecord, input: sizeInput });
const rates = resource({ ...setup, path: '/rates', noun: 'a rate', record: rateRecord, input: rateInput });

/** How many batches got another price. */
const repriced = z.number();

const speciesWithSizes = z.object({
  id: idField,
  name: nameField,
  /** In their sort order. */
  sizes: z.array(z.object({ id: idField, label: nameField })).max(20),
});

export const setupEndpoints = {
  listClients: clients.list,
  getClient: clients.get,
  putClient: clients.put,
  deleteClient: clients.remove,
  listLocations: locations.list,
  getLocation: locations.get,
  putLocation: locations.put,
  deleteLocation: locations.remove,
  listSpecies: species.list,
  getSpecies: species.get,
  putSpecies: species.put,
  deleteSpecies: species.remove,
  addSpeciesWithSizes: {
    method: 'post',
    path: '/species',
    summary: 'Add several species with their sizes, all or none',
    access: 'manageSetup',
    body: z.object({ species: z.array(speciesWithSizes).min(1).max(50) }),
    reply: z.object({ species: z.array(speciesRecord), sizes: z.array(sizeRecord) }),
  },
  listSizes: sizes.list,
  getSize: sizes.get,
  putSize: sizes.put,
  deleteSize: sizes.remove,
  listRates: rates.list,
  getRate: rates.get,
  putRate: { ...rates.put, reply: rateRecord.extend({ repriced }) },
  deleteRate: rates.remove,
  changeRates: {
    method: 'post',
    path: '/rates',
    summary: 'Write and delete several rates, all or none',
    access: 'manageSetup',
    body: z.object({
      put: z
        .array(rateInput.extend({ id: idField }))
        .max(MOST_AT_ONCE)
        .default([]),
      deleteIds: z.array(idField).max(MOST_AT_ONCE).default([]),
    }),
    reply: z.object({ items: z.array(rateRecord), repriced }),
  },
} as const satisfies Record<string, Endpoint>;
