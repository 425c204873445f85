import { defineProject } from 'vitest/config';

// A zone far from Amsterdam shows any rule that leans on the machine's own.
export default defineProject({ test: { name: 'domain', env: { TZ: 'America/Los_Angeles' } } });
