import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Runtime } from '../store/runtime.ts';
import type { RootState } from '../store/store.ts';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('There is no runtime above this component.');
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();
