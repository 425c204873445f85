import { Refusal, Refused, Unreachable, apiFrom, callApi, type Api, type SignIn } from '@graat/domain';
import type { Sync } from '@graat/frontend/src/features/sync/store/sync.ts';
import type { Write } from '@graat/frontend/src/features/sync/store/writes.ts';
import type { Services } from '@graat/frontend/src/services/services.ts';
import { createRuntime, type Runtime } from '@graat/frontend/src/store/runtime.ts';
import { noop } from 'es-toolkit';
import { phoneParts } from '../stand-ins/phone-parts.ts';
import type { Dice } from './dice.ts';

export interface World {
  dice: Dice;
  now: number;
  /** While this is false, nothing goes wrong. */
  hostile: boolean;
  connect: Services['connect'];
  /** Every write that the server took, as it was sent, whether or not its reply arrived. */
  taken: Write[];
}

export interface Phone {
  memberId: string;
  runtime: Runtime;
  offline: boolean;
  storageFull: boolean;
  clockError: number;
  /** The writes of which the app said that they were saved. */
  saved: Write[];
  /** Starts the app if it has died, and signs in if need be. */
  wake(): Promise<Sync | undefined>;
  kill(): void;
  /** The server as this phone's user sees it, with no mishap on the way. */
  directApi(): Promise<Api>;
}

/** The app's real store, queue and cache, on a network, a storage and a clock that misbehave. */
export function simulatedPhone(world: World, memberId: string, signIn: () => Promise<SignIn>): Phone {
  const parts = phoneParts(world.connect);
  const mishap = (percent: number): boolean => world.hostile && world.dice.chance(percent);
  let life = { over: true };

  function flaky(api: Api, ownLife: typeof life): Api {
    return apiFrom(async (name, request) => {
      if (ownLife.over || phone.offline || mishap(5)) throw new Unreachable('The request was dropped.');
      if (mishap(3)) throw new Refused(500, new Refusal('server_error').bodyIn('en'));
      const send = (): Promise<unknown> => callApi(api, name, request);
      const repeat = mishap(5) && send().catch(noop);
      const reply = await send().finally(() => repeat);
      if (name !== 'sync') world.taken.push(request as Write);
      if (mishap(8)) throw new Unreachable('The reply was dropped.');
      return reply;
    });
  }

  function start(ownLife: typeof life): Runtime {
    const dying =
      <Args extends unknown[]>(work: (...args: Args) => Promise<void>) =>
      async (...args: Args) => {
        // The server picks the founder's id, which decides over how many values the members are spread.
        ownLife.over ||= !String(args[0]).startsWith('graat.cache.members.') && mishap(1);
        if (ownLife.over) throw new Error('The app was killed.');
        parts.storage.full = phone.storageFull;
        return work.apply(parts.storage, args);
      };
    return createRuntime({
      ...parts,
      storage: {
        ...parts.storage,
        setItem: dying(parts.storage.setItem),
        multiRemove: dying(parts.storage.multiRemove),
      },
      connect: (...given) => flaky(world.connect(...given), ownLife),
      clock: () => world.now + phone.clockError,
    });
  }

  const phone: Phone = {
    memberId,
    runtime: start(life),
    offline: false,
    storageFull: false,
    clockError: 0,
    saved: [],
    kill: () => void (life.over = true),
    directApi: async () => world.connect(await parts.tokens.read(), () => 'en'),
    async wake() {
      if (life.over) {
        phone.runtime = start((life = { over: false }));
        await phone.runtime.session.restore();
      }
      const { session } = phone.runtime;
      if (!session.sync() && !phone.offline) await session.begin(await signIn()).catch(noop);
      return session.sync();
    },
  };
  return phone;
}
