import type { Invoice } from '@graat/domain';
import { useCallback, useEffect, useState } from 'react';
import { useAction } from '../../../hooks/useAction.ts';
import type { Remote } from '../../../hooks/useRemote.ts';
import { useRuntime } from '../../../hooks/useRuntime.ts';

/** A draft as it is now, read once and never from a cache, because its batches seed the editor's ticks. */
export function useStoredDraft(id: string | undefined): Remote<Invoice> {
  const { session } = useRuntime();
  const { run, failure } = useAction();
  const [data, setData] = useState<Invoice>();
  const refetch = useCallback(
    async () => id && run(() => session.api().getInvoice({ id }).then(setData)),
    [id, run, session],
  );
  useEffect(() => void refetch(), [refetch]);
  return { data, failure, refetch };
}
