import type { Company } from '@graat/domain';
import { useAppSelector } from '../../../hooks/useRuntime.ts';

/** The company, as far as the member's role may see it; nothing before the first sync. */
export function useCompany(): Partial<Company> {
  return useAppSelector(({ records }) => records.company) ?? {};
}
