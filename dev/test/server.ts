import { createLog } from '@graat/backend/src/platform/log.ts';
import { createTemporaryDatabase } from '../server/databases.ts';
import { startDevServer } from '../server/dev-server.ts';
import { at } from './company.ts';

/** The real server on a database of its own, with a clock that tests set. It stands still unless `ticking`. */
export async function startTestServer({ ticking = false, ...options } = {}) {
  const database = await createTemporaryDatabase();
  let setTo = 0;
  let setAt = 0;
  const now = () => setTo + (ticking ? Date.now() - setAt : 0);
  const logged = [];
  const log = createLog({ write: (line) => logged.push(line) });
  const server = await startDevServer({
    ...options,
    databaseUrl: database.url,
    services: { clock: now, log },
  });
  return {
    ...server,
    databaseUrl: database.url,
    logged,
    now,
    setTime(time) {
      [setTo, setAt] = [typeof time === 'number' ? time : Date.parse(at(time)), Date.now()];
    },
    close: () => server.close().finally(database.drop),
  };
}
