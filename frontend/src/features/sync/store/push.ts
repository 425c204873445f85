import { Refused, callApi, type Api } from '@graat/domain';
import type { Core } from '../../../store/runtime.ts';
import { learnClockOffset } from './clock-offset.ts';
import { clockTimeOf, mendTimes } from './mend-times.ts';
import type { Queue } from './queue.ts';
import type { Queued } from './writes.ts';

/** Whether sending the same write again later would get the same answer. */
function isFinal(error: unknown): error is Refused {
  return error instanceof Refused && error.status < 500 && error.status !== 401 && error.status !== 429;
}

async function send(
  core: Core,
  api: Api,
  queue: Queue,
  { key, write }: Queued,
  mended: Set<string>,
): Promise<void> {
  const askedAt = core.services.clock();
  const refusal = await callApi(api, write.kind, write).then(
    () => undefined,
    (error: unknown) => (isFinal(error) ? error : Promise.reject(error)),
  );

  if (!refusal) {
    return queue.change(({ items }) => ({
      items: items.map((item) => (item.key === key ? { ...item, sent: true } : item)),
    }));
  }
  if (refusal.code === 'clock_ahead' && clockTimeOf(write) && !mended.has(key)) {
    mended.add(key);
    const serverTime = Date.parse(String(refusal.params.serverTime));
    const offset = learnClockOffset(core, serverTime, askedAt);
    return queue.change(({ items }) => ({ items: mendTimes(items, offset, serverTime) }));
  }
  const { code, message, params } = refusal;
  return queue.change(({ items, failed }) => ({
    items: items.filter((item) => item.key !== key),
    failed: [...failed, { key, write, reason: { code, message, params } }],
  }));
}

/** Sends the queue in order. Rejects at the first write that has to wait for another try. */
export async function push(core: Core, api: Api, queue: Queue): Promise<void> {
  const mended = new Set<string>();
  for (;;) {
    const next = queue.current().items.find(({ sent }) => !sent);
    if (!next) return;
    await send(core, api, queue, next, mended);
  }
}
