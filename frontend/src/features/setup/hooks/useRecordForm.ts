import { ENDPOINTS, type NumberFields } from '@graat/domain';
import type { FieldValues } from 'react-hook-form';
import { useChange, useNewId } from '../../../hooks/useAction.ts';
import { useSchemaForm, type Form } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useSetup } from './useSetup.ts';

export const RESOURCES = {
  clients: 'Client',
  locations: 'Location',
  species: 'Species',
  sizes: 'Size',
  members: 'Member',
} as const;
export type RecordKind = keyof typeof RESOURCES;

/** The form of one set-up record. It starts from the stored values, or from `blank` for a new record. */
export function useRecordForm<Values extends FieldValues>(
  kind: RecordKind,
  id: string | undefined,
  blank: Values,
  numbers?: NumberFields,
): Form<Values> {
  const { format } = useWords();
  const stored: Record<string, unknown> = useSetup().byId[kind][id ?? ''] ?? {};
  const change = useChange();
  const newId = useNewId();
  const endpoint = `put${RESOURCES[kind]}` as const;
  const typed = Object.entries(blank).map(([name, empty]) => {
    const value = stored[name] ?? empty;
    return [name, typeof value === 'number' ? format.editable(value) : value];
  });
  return useSchemaForm({
    schema: ENDPOINTS[endpoint].body,
    defaults: Object.fromEntries(typed) as Values,
    numbers,
    // The body has passed this very endpoint's schema, which the types cannot follow.
    save: (body, { close }) =>
      change<unknown>((api) => api[endpoint]({ id: id ?? newId, body: body as never })).then(close),
  });
}
