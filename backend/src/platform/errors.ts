import { Refusal, type RefusalCode } from '@graat/domain';
import { camelCase } from 'es-toolkit';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** Unique constraints carry the name of their refusal. This is the field that each one points at. */
const UNIQUE_FIELDS = {
  duplicate_email: 'email',
  duplicate_species: 'name',
  duplicate_size: 'label',
  duplicate_rate: 'validFrom',
  has_company: undefined,
} satisfies Partial<Record<RefusalCode, string | undefined>>;

const isUniqueRule = (name: string): name is keyof typeof UNIQUE_FIELDS => Object.hasOwn(UNIQUE_FIELDS, name);

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** The refusal that an error stands for, if it is the caller's doing. */
export function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof pg.DatabaseError) || !error.constraint) return undefined;
  const { constraint } = error;
  if (isForeignKeyViolation(error)) return new Refusal('unknown_id', { field: camelCase(constraint) });
  return isUniqueRule(constraint) ? new Refusal(constraint, { field: UNIQUE_FIELDS[constraint] }) : undefined;
}
