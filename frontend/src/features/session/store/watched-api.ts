import { ENDPOINTS, Refused, Unreachable, apiFrom, callApi, type Api } from '@graat/domain';

interface Watchers {
  onReachable(reachable: boolean): void;
  onExpired(): void;
}

/** The same API, reporting whether the server answers and when it no longer takes the token. */
export function watchedApi(api: Api, { onReachable, onExpired }: Watchers): Api {
  return apiFrom(async (name, request) => {
    try {
      const reply = await callApi(api, name, request);
      onReachable(true);
      return reply;
    } catch (error) {
      onReachable(!(error instanceof Unreachable));
      if (error instanceof Refused && error.status === 401 && ENDPOINTS[name].access !== 'anyone') {
        onExpired();
      }
      throw error;
    }
  });
}
