import type { Api } from '@graat/domain';
import { noop } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { failureOf, type Failure } from '../store/failure.ts';
import { remote } from '../store/remote.ts';
import { useRuntime } from './useRuntime.ts';

export interface Action {
  /** Does nothing while an earlier run is under way, so a double tap acts once. Gives the failure, if any. */
  run(work: () => Promise<unknown>, name?: string): Promise<Failure | undefined>;
  /** The name of the run that is under way. */
  running: string | undefined;
  failure: Failure | undefined;
}

/** A failure is shown only as long as `subject` stays what it was, so that it does not outlive its cause. */
export function useAction(subject?: string): Action {
  const { language } = useRuntime();
  const [state, setState] = useState<Partial<Omit<Action, 'run'>> & { subject?: string }>({});
  const underWay = useRef(false);
  const run: Action['run'] = useCallback(
    async (work, name = 'main') => {
      if (underWay.current) return undefined;
      underWay.current = true;
      setState({ running: name });
      const failure = await work().then(
        () => undefined,
        (error: unknown) => failureOf(error, language()),
      );
      underWay.current = false;
      setState({ failure, subject });
      return failure;
    },
    [language, subject],
  );
  return { run, running: state.running, failure: state.subject === subject ? state.failure : undefined };
}

/** Makes a change that needs a connection, and then brings every list up to date. */
export function useChange(): <Result>(change: (api: Api) => Promise<Result>) => Promise<Result> {
  const { session, store } = useRuntime();
  return async (change) => {
    // Also after a refusal, which often means that what is on screen is out of date.
    const result = await change(session.api()).finally(() =>
      store.dispatch(remote.util.invalidateTags(['all'])),
    );
    await session.sync()?.pull().catch(noop);
    return result;
  };
}

export function useIdMaker(): () => string {
  return useRuntime().services.newId;
}

/** An id for a new record, which stays the same when saving is tried again. */
export function useNewId(): string {
  return useState(useIdMaker())[0];
}
