import type { Role } from '@graat/domain';

export const TEST_PASSWORD = 'verse-vis-2027';
export const TEST_LOGINS: Record<Role, string> = {
  owner: 'owner@graat.test',
  leader: 'leader@graat.test',
  employee: 'employee@graat.test',
};
