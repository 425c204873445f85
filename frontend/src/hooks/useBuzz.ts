import type { Services } from '../services/services.ts';
import { useRuntime } from './useRuntime.ts';

/** A vibration that can be felt through a glove. */
export function useBuzz(): Services['buzz'] {
  return useRuntime().services.buzz;
}
