import type { SetupTab } from '../../../navigation/routes.ts';
import { useSetup } from './useSetup.ts';

export const STEPS = ['clients', 'locations', 'species', 'sizes', 'rates'] as const satisfies SetupTab[];
export type Step = (typeof STEPS)[number];

export const FORMS = {
  clients: 'ClientForm',
  locations: 'LocationForm',
  species: 'SpeciesForm',
  sizes: 'SizeForm',
  rates: 'RateForm',
  members: 'MemberForm',
} as const;

/** The lists that are still empty on the way to a first priced batch. */
export function useStepsLeft(): Step[] {
  const setup = useSetup();
  return STEPS.filter((step) => setup[step].length === 0);
}
