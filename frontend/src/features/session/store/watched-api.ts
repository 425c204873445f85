import { ENDPOINTS, Refused, Unreachable, type Api } from '@graat/domain';
import { mapValues } from 'es-toolkit';

interface Watchers {
  onReachable(reachable: boolean): void;
  onExpired(): void;
}

/** The same API, reporting whether the server answers and when it no longer takes the token. */
export function watchedApi(api: Api, { onReachable, onExpired }: Watchers): Api {
  return mapValues(ENDPOINTS, ({ access }, name) => async (request: unknown) => {
    try {
      const reply = await (api[name] as (request: unknown) => Promise<unknown>)(request);
      onReachable(true);
      return reply;
    } catch (error) {
      onReachable(!(error instanceof Unreachable));
      if (error instanceof Refused && error.status === 401 && access !== 'anyone') onExpired();
      throw error;
    }
  }) as Api;
}
