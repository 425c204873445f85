import type { EndpointName, Endpoints, ReplyOf, RequestOf } from '@graat/domain';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { takeWhile } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { useReachable, useSync } from '../features/sync/hooks/useSync.ts';
import { storedBytes } from '../store/disk.ts';
import type { Failure } from '../store/failure.ts';
import { remote, type RemoteCall } from '../store/remote.ts';
import { useAppSelector, useRuntime } from './useRuntime.ts';

export interface Remote<Data> {
  /** With a failure too, this is the last known answer. */
  data: Data | undefined;
  failure: Failure | undefined;
  refetch(): Promise<unknown>;
}

const SNAPSHOT_BUDGET_BYTES = 400_000;

/** What the server now refuses is no longer shown; what it merely cannot give is. */
function unlessRefused<Data>(data: Data, failure: Failure | undefined): Data | undefined {
  return failure?.kind === 'refused' && failure.status < 500 ? undefined : data;
}

/** Reads again when the screen comes into view, and when the connection returns. */
function useFreshness(refetch: () => unknown, wanted: boolean): void {
  const reachable = useReachable();
  useFocusEffect(
    useCallback(() => {
      if (wanted && reachable) refetch();
    }, [wanted, reachable, refetch]),
  );
}

/** Reads from the server. A null request reads nothing. With `keep`, the last answer outlives a restart. */
export function useRemote<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Endpoints[Name]> | null,
  { pollMs = 0, keep = false } = {},
): Remote<ReplyOf<Endpoints[Name]>> & { readAt: number | undefined } {
  const { store, now } = useRuntime();
  const { memorize } = useSync();
  const call = request === null ? skipToken : ({ name, request } as RemoteCall);
  const { currentData, error, refetch, isUninitialized, fulfilledTimeStamp } = remote.useReadQuery(call, {
    pollingInterval: pollMs,
    refetchOnMountOrArgChange: true,
  });
  useFreshness(refetch, !isUninitialized);

  const key = JSON.stringify([name, request]);
  const snapshot = useAppSelector(({ memory }) => memory.snapshots.find((kept) => kept.key === key));
  useEffect(() => {
    if (!keep || !currentData || !fulfilledTimeStamp) return;
    const latest = {
      key,
      data: currentData,
      at: now() - (Date.now() - fulfilledTimeStamp),
      bytes: storedBytes(currentData),
    };
    const all = [latest, ...store.getState().memory.snapshots.filter((kept) => kept.key !== key)];
    let room = SNAPSHOT_BUDGET_BYTES;
    if (latest.bytes < room) memorize({ snapshots: takeWhile(all, ({ bytes }) => (room -= bytes) > 0) });
  }, [keep, key, currentData, fulfilledTimeStamp, store, now, memorize]);

  const failure = error as Failure | undefined;
  return {
    data: unlessRefused((currentData ?? snapshot?.data) as ReplyOf<Endpoints[Name]> | undefined, failure),
    readAt: snapshot?.at,
    failure,
    refetch: async () => !isUninitialized && refetch(),
  };
}

/** Reads a long list from the server, page by page. */
export function useRemotePages<Name extends 'getBatchLog' | 'getInvoiceLog'>(
  name: Name,
  request: RequestOf<Endpoints[Name]> | null,
): Remote<ReplyOf<Endpoints[Name]>[]> & { readMore(): void } {
  const call = request === null ? skipToken : ({ name, request } as RemoteCall);
  const list = remote.useBrowseInfiniteQuery(call, { refetchOnMountOrArgChange: true });
  useFreshness(list.refetch, !list.isUninitialized);
  const failure = list.error as Failure | undefined;
  return {
    data: unlessRefused(list.currentData?.pages as ReplyOf<Endpoints[Name]>[] | undefined, failure),
    failure,
    refetch: async () => !list.isUninitialized && list.refetch(),
    readMore() {
      if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
    },
  };
}
