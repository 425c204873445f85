import { createHash } from 'node:crypto';

/** The same id for the same name, as `md5(name)::uuid` gives in SQL, so that a run can be repeated. */
export function idOf(name: string): string {
  return createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
