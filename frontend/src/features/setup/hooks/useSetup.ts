import { countBy } from 'es-toolkit';
import type { Option } from '../../../components/index.ts';
import { useAppSelector } from '../../../hooks/useRuntime.ts';
import { dotted } from '../../../i18n/useWords.ts';
import { selectSetup, type Setup } from '../store/selectors.ts';

export function useSetup(): Setup {
  return useAppSelector(selectSetup);
}

type Choosable = { id: string; archived?: boolean } & ({ name: string } | { label: string });

/** What a picker offers: nothing archived, unless that is what has been chosen. */
export function optionsOf(records: readonly Choosable[], chosenId?: string): Option[] {
  return everyOption(records.filter(({ id, archived }) => !archived || id === chosenId));
}

/** For looking back, which reaches archived records too. */
export function everyOption(records: readonly Choosable[]): Option[] {
  return records.map((record) => ({
    value: record.id,
    label: 'name' in record ? record.name : record.label,
  }));
}

export function filterOptions(allLabel: string, records: readonly Choosable[]): Option[] {
  return [{ value: '', label: allLabel }, ...everyOption(records)];
}

/** The locations, with the client added to each name that two of them share. */
export function distinctLocations({ locations, byId }: Setup): Choosable[] {
  const uses = countBy(locations, ({ name }) => `name ${name}`);
  return locations.map(({ clientId = '', ...location }) =>
    uses[`name ${location.name}`] === 1
      ? location
      : { ...location, name: dotted(location.name, byId.clients[clientId]?.name) },
  );
}

/** The first of the preferred values that is on offer, or else the only option, or else nothing. */
export function preselect(options: readonly Option[], ...preferred: (string | undefined)[]): string {
  const offered = options.map(({ value }) => value);
  return (
    preferred.find((value) => value && offered.includes(value)) ??
    (offered.length === 1 ? offered.join() : '')
  );
}
