import {
  productTitle,
  type Client,
  type Location,
  type Member,
  type Rate,
  type Size,
  type Species,
} from '@graat/domain';
import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortBy } from 'es-toolkit';
import type { Tables } from '../../sync/store/records.ts';
import { selectTable } from '../../sync/store/selectors.ts';

type Named = 'clients' | 'locations' | 'species' | 'members';

/** The company's set-up in its shown order, archived records included. */
export interface Setup {
  byId: Pick<Tables, Named | 'sizes'>;
  clients: Client[];
  locations: Location[];
  species: Species[];
  sizes: Size[];
  members: Member[];
  rates: Rate[];
  sizesOf(speciesId: string | undefined): Size[];
  /** A client's rates for a size, oldest first. */
  ratesFor(clientId: string | undefined, sizeId: string): Rate[];
  nameOf(kind: Named, id: string | undefined): string;
  /** "Cod · Large" */
  productName(sizeId: string): string;
}

const UNKNOWN = '–';
const alphabet = new Intl.Collator('nl', { numeric: true });

function byName<Item extends { name: string }>(table: Record<string, Item>): Item[] {
  return Object.values(table).sort((one, other) => alphabet.compare(one.name, other.name));
}

export const selectSetup = createSelector(
  [
    selectTable('clients'),
    selectTable('locations'),
    selectTable('species'),
    selectTable('sizes'),
    selectTable('members'),
    selectTable('rates'),
  ],
  (clients, locations, species, sizes, members, rateTable): Setup => {
    const byId = { clients, locations, species, sizes, members };
    const sortedSizes = sortBy(Object.values(sizes), ['sortOrder', 'label']);
    const rates = sortBy(Object.values(rateTable), ['validFrom']);
    const grouped = groupBy(rates, ({ clientId, sizeId }) => `${clientId} ${sizeId}`);
    const nameOf: Setup['nameOf'] = (kind, id = '') => byId[kind][id]?.name ?? UNKNOWN;
    return {
      byId,
      clients: byName(clients),
      locations: byName(locations),
      species: byName(species),
      sizes: sortedSizes,
      sizesOf: (id) => sortedSizes.filter(({ speciesId }) => speciesId === id),
      members: byName(members),
      rates,
      ratesFor: (clientId, sizeId) => grouped[`${clientId} ${sizeId}`] ?? [],
      nameOf,
      productName: (sizeId) =>
        productTitle({
          speciesName: nameOf('species', sizes[sizeId]?.speciesId),
          sizeLabel: sizes[sizeId]?.label ?? UNKNOWN,
        }),
    };
  },
);
