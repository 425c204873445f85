import { z } from 'zod';
import type { Permission } from '../access/permissions.ts';
import { dateField, idField } from './fields.ts';

/** One route of the HTTP API. The server, the app's client and the OpenAPI document all read these. */
export interface Endpoint {
  method: 'get' | 'put' | 'post' | 'delete';
  /** May hold `{id}`, a UUID. */
  path: string;
  summary: string;
  /** `anyone` needs no token, `account` a token but no company, and a permission a member who has it. */
  access: 'anyone' | 'account' | Permission;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON answer. */
  reply?: z.ZodType;
  /** The media type, where the answer is a file. */
  file?: string;
  /** 200 unless given. */
  status?: 201 | 202 | 204;
}

type Part<E, Key extends string, Side extends 'input' | 'output'> =
  E extends Record<Key, infer S extends z.ZodType>
    ? Record<Key, Side extends 'input' ? z.input<S> : z.output<S>>
    : unknown;

type Parts<E extends Endpoint, Side extends 'input' | 'output'> = Part<E, 'query', Side> &
  Part<E, 'body', Side> &
  (E['path'] extends `${string}{id}${string}` ? { id: string } : unknown);

/** What a caller passes: `id`, `query` and `body`, as far as the route has them. */
export type RequestOf<E extends Endpoint> = Parts<E, 'input'>;
/** The same, checked and cleaned. */
export type CheckedRequestOf<E extends Endpoint> = Parts<E, 'output'>;
export type ReplyOf<E extends Endpoint> = E extends { reply: infer S extends z.ZodType }
  ? z.output<S>
  : E extends { file: string }
    ? Uint8Array
    : undefined;

export interface Changes<T> {
  items: T[];
  deletedIds: string[];
}

export interface Page<T> extends Changes<T> {
  cursor: string;
  hasMore: boolean;
}

export function changesOf<S extends z.ZodType>(
  record: S,
): z.ZodObject<{ items: z.ZodArray<S>; deletedIds: z.ZodArray<z.ZodString> }> {
  return z.object({ items: z.array(record), deletedIds: z.array(z.string()) });
}

export function pageOf<T>(record: z.ZodType<T>): z.ZodType<Page<T>> {
  return changesOf(record).extend({ cursor: z.string(), hasMore: z.boolean() });
}

export const cursorField = z.string().max(500);
export const listQuery = z.object({ updatedSince: cursorField.optional() });
export const workListQuery = listQuery.extend({
  from: dateField.optional(),
  to: dateField.optional(),
  locationId: idField.optional(),
  clientId: idField.optional(),
});

interface Resource<Item extends z.ZodType, Input extends z.ZodType, Query extends z.ZodObject> {
  path: `/${string}`;
  /** With its article: "a client". */
  noun: string;
  record: Item;
  input: Input;
  query: Query;
  read: Permission;
  write: Permission;
}

type Route<Extra> = Pick<Endpoint, 'method' | 'path' | 'summary' | 'status'> & { access: Permission } & Extra;
type RecordRoute<Extra = unknown> = Route<{ path: `${string}/{id}` } & Extra>;

interface ResourceEndpoints<Item extends z.ZodType, Input extends z.ZodType, Query extends z.ZodObject> {
  list: Route<{ query: Query; reply: z.ZodType<Page<z.output<Item>>> }>;
  get: RecordRoute<{ reply: Item }>;
  put: RecordRoute<{ body: Input; reply: Item }>;
  remove: RecordRoute;
}

/** The four routes that every kind of record has. */
export function resource<Item extends z.ZodType, Input extends z.ZodType, Query extends z.ZodObject>({
  path,
  noun,
  record,
  input,
  query,
  read,
  write,
}: Resource<Item, Input, Query>): ResourceEndpoints<Item, Input, Query> {
  const one = `${path}/{id}` as const;
  const page = pageOf(record as z.ZodType<z.output<Item>>);
  return {
    list: {
      method: 'get',
      path,
      summary: 'List a page, or what changed since a cursor',
      access: read,
      query,
      reply: page,
    },
    get: { method: 'get', path: one, summary: `Read ${noun}`, access: read, reply: record },
    put: {
      method: 'put',
      path: one,
      summary: `Create or replace ${noun}`,
      access: write,
      body: input,
      reply: record,
    },
    remove: { method: 'delete', path: one, summary: `Delete ${noun}`, access: write, status: 204 },
  };
}
