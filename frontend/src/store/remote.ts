import {
  callApi,
  type AnyRequest,
  type Api,
  type EndpointName,
  type Language,
  type Page,
} from '@graat/domain';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { failureOf, type Failure } from './failure.ts';

export interface RemoteCall {
  name: EndpointName;
  request?: AnyRequest;
}

export interface RemoteAccess {
  api(): Api;
  language(): Language;
}

/** Makes a call. A list that comes in pages is read to its end. */
async function call(api: Api, { name, request }: RemoteCall): Promise<unknown> {
  const reply = (await callApi(api, name, request)) as Partial<Page<unknown>>;
  if (!reply.hasMore || !reply.items) return reply;
  const rest = (await call(api, {
    name,
    request: { query: { ...request?.query, updatedSince: reply.cursor } },
  })) as Page<unknown>;
  return { ...rest, items: [...reply.items, ...rest.items] };
}

const baseQuery: BaseQueryFn<RemoteCall, unknown, Failure> = (remoteCall, { extra }) => {
  const { api, language } = extra as RemoteAccess;
  return call(api(), remoteCall).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureOf(error, language()) }),
  );
};

/** What the phone does not keep in sync, and asks the server for when a screen needs it. */
export const remote = createApi({
  reducerPath: 'remote',
  baseQuery,
  tagTypes: ['all'],
  endpoints: (build) => ({
    read: build.query<unknown, RemoteCall>({ query: (remoteCall) => remoteCall, providesTags: ['all'] }),
    browse: build.infiniteQuery<{ next: string | null }, RemoteCall, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
      query: ({ queryArg: { name, request }, pageParam }) => ({
        name,
        request: { query: { ...request?.query, after: pageParam || undefined } },
      }),
      providesTags: ['all'],
    }),
  }),
});
