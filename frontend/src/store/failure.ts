import { Refusal, Refused, Unreachable, type FieldErrors, type Language } from '@graat/domain';
import { StorageFailed } from './disk.ts';

/** Why something did not work, as plain data. */
export type Failure =
  | { kind: 'offline' | 'storage' | 'unexpected' }
  | { kind: 'refused'; status: number; message: string; fields: FieldErrors };

export function failureOf(error: unknown, language: Language): Failure {
  const cause = error instanceof Refusal ? new Refused(error.status, error.bodyIn(language)) : error;
  if (cause instanceof Refused) {
    return { kind: 'refused', status: cause.status, message: cause.message, fields: cause.fields };
  }
  if (cause instanceof Unreachable) return { kind: 'offline' };
  if (cause instanceof StorageFailed) return { kind: 'storage' };
  console.error(error);
  return { kind: 'unexpected' };
}
