import { phoneSqlite } from '@/services/sqlite/phone-sqlite';
import type { Sqlite } from '@/services/sqlite/sqlite.types';
import { UserError } from '@/utils/errors';
import { onceAsync } from '@/utils/memoize';

const LOCK_WAIT_MS = 3000;

/** Holds a lock until the tab closes. The wait covers a reload, whose old page lets go a moment late. */
const claimDatabase = onceAsync(
  () =>
    new Promise<void>((resolve, reject) => {
      const hold = (): Promise<never> => new Promise(() => resolve());
      navigator.locks
        .request('daymark-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
        .catch(() => {
          reject(new UserError('Daymark is open in another tab. Close that tab, then try again.'));
        });
    }),
);

/** The phone's own adapter, which in a browser can serve only one tab. */
export const browserSqlite: Sqlite = {
  async open() {
    await claimDatabase();
    return phoneSqlite.open();
  },
};
