import type { Api, SyncReply } from '@graat/domain';
import { noop } from 'es-toolkit';
import { remote } from '../../../store/remote.ts';
import type { Core } from '../../../store/runtime.ts';
import { remember } from '../../session/store/remember.ts';
import type { Cache } from './cache.ts';
import { learnClockOffset } from './clock-offset.ts';
import { memoryChanged } from './memory-slice.ts';
import type { Queue } from './queue.ts';
import { recordsChanged } from './records-slice.ts';
import { withChanges, withoutOldWork } from './records.ts';

async function readPages(core: Core, api: Api, cursor: string | undefined): Promise<SyncReply[]> {
  const askedAt = core.services.clock();
  const page = await api.sync({ query: { cursor } });
  learnClockOffset(core, Date.parse(page.serverTime), askedAt);
  return page.hasMore ? [page, ...(await readPages(core, api, page.cursor))] : [page];
}

/** Brings the cache up to date, and then lets go of the writes that it now holds. */
export async function pull(core: Core, api: Api, queue: Queue, cache: Cache): Promise<void> {
  const { store, disk } = core;
  const delivered = new Set(queue.current().items.flatMap(({ key, sent }) => (sent ? [key] : [])));
  const before = store.getState().records;
  const pages = await readPages(core, api, before.cursor ?? undefined);
  const after = pages.reduce(withChanges, before);

  if (after.cursor !== before.cursor || after.recentFrom !== before.recentFrom) {
    const records = withoutOldWork(after);
    const viewChanged = !!before.company && pages.some(({ reset }) => reset);
    store.dispatch(recordsChanged(records));
    if (viewChanged) {
      store.dispatch(memoryChanged({ snapshots: [] }));
      store.dispatch(remote.util.resetApiState());
    }
    const { identity } = store.getState().session;
    const member = pages.flatMap(({ me }) => me ?? []).at(-1);
    if (identity && member) remember(core, 'identity', { ...identity, member });
    // A cache that cannot be stored loses nothing: the server has it all.
    await disk
      .inTurn(async () => {
        if (viewChanged) await cache.erase();
        await cache.save(records);
      })
      .catch(noop);
  }

  if (delivered.size > 0) {
    await queue.change(({ items }) => ({ items: items.filter(({ key }) => !delivered.has(key)) }));
    store.dispatch(remote.util.invalidateTags(['all']));
  }
}
