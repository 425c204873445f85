import { selectBatches } from '@graat/frontend/src/features/production/store/selectors.ts';
import { createRuntime } from '@graat/frontend/src/store/runtime.ts';

/** Starts the app without its screens on a phone's parts. Given a user, it signs them in and syncs. */
export async function startApp(parts, user = undefined) {
  const runtime = createRuntime(parts);
  const { session, store } = runtime;
  await session.restore();
  if (user) {
    await session.begin({ token: user.token, ...(await parts.connect(user.token, () => 'en').getMe()) });
    await session.sync().run();
  }
  return {
    ...runtime,
    sync: session.sync(),
    state: store.getState,
    batches: () => selectBatches(store.getState()),
  };
}
