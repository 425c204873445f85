import { memoize, snakeCase } from 'es-toolkit';
import sql, { join, raw, type Sql } from 'sql-template-tag';

// Fields are camelCase in TypeScript and snake_case in SQL. Only names from our own code pass here.

const column = memoize((field: string) => `"${snakeCase(field)}"`);

/** A select list that gives each column its field's name. */
export function selected(fields: readonly string[]): Sql {
  return raw(fields.map((field) => `${column(field)} as "${field}"`).join(', '));
}

/** `(columns) values (…)` for an insert. */
export function inserted(values: object): Sql {
  return sql`(${raw(Object.keys(values).map(column).join(', '))}) values (${join(Object.values(values))})`;
}

/** `column = …, …` for an update. */
export function assigned(values: object): Sql {
  return join(Object.entries(values).map(([field, value]) => sql`${raw(column(field))} = ${value}`));
}

/** `column = excluded.column, …` for the update of an upsert. */
export function replaced(values: object): Sql {
  return raw(
    Object.keys(values)
      .map((field) => `${column(field)} = excluded.${column(field)}`)
      .join(', '),
  );
}

/** The conditions that are given, joined by `and`. */
export function allOf(...conditions: (Sql | '' | false | null | undefined)[]): Sql {
  return join(
    [sql`true`, ...conditions.flatMap((condition) => (condition ? [sql`(${condition})`] : []))],
    ' and ',
  );
}

/** A query's rows as one JSON array. */
export function jsonRows(rows: Sql): Sql {
  return sql`(select coalesce(json_agg(line), '[]') from (${rows}) line)`;
}
