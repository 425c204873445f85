import { keepInSync } from '../store/schedule.ts';

test('it polls every 5 s, backs off on failure, starts over on a signal, and rests in the background', async () => {
  jest.useFakeTimers({ now: 0 });
  const signals = {};
  const watch = (name) => (listener) => {
    signals[name] = listener;
    return () => undefined;
  };
  const seconds = [];
  let succeeds = true;
  const run = async () => seconds.push(Date.now() / 1000) && succeeds;
  const stop = keepInSync(
    { services: { watchConnected: watch('connected'), watchForeground: watch('inFront') } },
    { run },
  );

  await jest.advanceTimersByTimeAsync(6000);
  succeeds = false;
  await jest.advanceTimersByTimeAsync(24_000);
  succeeds = true;
  signals.connected(true);
  signals.inFront(false);
  await jest.advanceTimersByTimeAsync(70_000);
  signals.inFront(true);
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(seconds).toEqual([0, 5, 10, 12, 16, 24, 30, 100]);
});
