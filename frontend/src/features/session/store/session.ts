import type { Api, Identity, Language, SignIn } from '@graat/domain';
import { noop } from 'es-toolkit';
import { remote } from '../../../store/remote.ts';
import type { Core } from '../../../store/runtime.ts';
import { eraseCache } from '../../sync/store/cache.ts';
import { openSync, type Sync } from '../../sync/store/sync.ts';
import { sessionChanged, signedOut } from './session-slice.ts';
import { watchedApi } from './watched-api.ts';

export interface Session {
  /** Starts from what the phone has stored, without the network. */
  restore(): Promise<void>;
  begin(signIn: SignIn): Promise<void>;
  /** Asks the server again who is signed in, as after creating a company. */
  reidentify(): Promise<void>;
  signOut(): Promise<void>;
  api(): Api;
  /** The signed-in member's queue and cache. */
  sync(): Sync | undefined;
}

interface Current {
  token: string | null;
  api: Api;
  sync?: Sync;
}

export function createSession(core: Core): Session {
  const { services, store, disk } = core;
  let current = connect(null);

  function connect(token: string | null): Current {
    const made: Current = {
      token,
      api: watchedApi(services.connect(token, core.language), {
        onReachable: (reachable) => store.dispatch(sessionChanged({ reachable })),
        onExpired() {
          if (current === made && token) {
            end(store.getState().session.identity?.account.email ?? null).catch(noop);
          }
        },
      }),
    };
    return made;
  }

  async function enter(token: string, identity: Identity): Promise<void> {
    const entered = (current = connect(token));
    if (identity.member) {
      entered.sync = await openSync(core, entered.api, identity.member.id, () => current === entered);
    }
    store.dispatch(sessionChanged({ identity, expiredEmail: null }));
  }

  /** Forgets everything about whoever was signed in, except their queue. */
  function end(expiredEmail: string | null): Promise<void> {
    current = connect(null);
    store.dispatch(signedOut(expiredEmail));
    store.dispatch(remote.util.resetApiState());
    return disk.inTurn(async () => {
      await Promise.all([services.tokens.erase(), disk.erase('identity'), eraseCache(disk)]);
    });
  }

  async function begin({ token, ...identity }: SignIn): Promise<void> {
    await disk.inTurn(async () => {
      await eraseCache(disk);
      await disk.erase('identity');
      await services.tokens.write(token);
      await disk.write('identity', identity);
    });
    await enter(token, identity);
  }

  return {
    async restore() {
      try {
        const { value: language = null } = await disk.read<Language>('language');
        const { value: clockOffset = 0 } = await disk.read<number>('clockOffset');
        store.dispatch(sessionChanged({ language, clockOffset }));
        const [token, { value: identity }] = await Promise.all([
          services.tokens.read(),
          disk.read<Identity>('identity'),
        ]);
        if (token && identity) await enter(token, identity);
      } finally {
        store.dispatch(sessionChanged({ ready: true }));
      }
    },
    begin,
    async reidentify() {
      const { token, api } = current;
      if (token) await begin({ token, ...(await api.getMe()) });
    },
    signOut() {
      current.api.logout().catch(noop);
      return end(null);
    },
    api: () => current.api,
    sync: () => current.sync,
  };
}
