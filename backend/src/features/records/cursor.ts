import { Refusal } from '@graat/domain';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

export interface CursorFormat<Value> {
  write(value: Value): string;
  read(cursor: string): Value;
}

/** Cursors are opaque to callers, and checked like any other input when they come back. */
export function cursorFormat<Value>(field: string, schema: z.ZodType<Value>): CursorFormat<Value> {
  return {
    write: (value) => Buffer.from(JSON.stringify(value)).toString('base64url'),
    read(cursor) {
      const [, value] = attempt(() => schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())));
      if (value === null) throw new Refusal('bad_cursor', { field });
      return value;
    },
  };
}

/** Cuts rows that were read with one to spare into a page and the cursor of the next. */
export function pageFrom<Row>(
  rows: Row[],
  size: number,
  cursorAfter: (row: Row) => string,
): { items: Row[]; next: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last ? cursorAfter(last) : null };
}
