import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'dev', env: { TZ: 'Pacific/Auckland' }, testTimeout: 60_000, hookTimeout: 60_000 },
});
