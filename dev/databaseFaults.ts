import { MIGRATIONS } from '@/db/migrate';
import type { SqlExecutor } from '@/services/types';

import type { Fault } from './devOptions';

const READS_PLATTERS_OR_LISTS = /^select .* from "(platters|shopping_lists)"/;
const READS_LISTS = /^select .* from "shopping_lists"/;

/** Wraps `executeSql` so that the failed and loading states can be seen. No fault changes stored data. */
export function injectDatabaseFault(executeSql: SqlExecutor, fault: Fault): SqlExecutor {
  return (sql, params) => {
    if (fault === 'newerDatabase' && sql === 'PRAGMA user_version') return Promise.resolve([[MIGRATIONS.length + 1]]);
    if (fault === 'stalledRead' && READS_LISTS.test(sql)) return new Promise(() => undefined);
    if (fault === 'stalledWrite' && sql === 'commit') return new Promise(() => undefined);

    const shouldFail =
      fault === 'open' ||
      (fault === 'read' && READS_PLATTERS_OR_LISTS.test(sql)) ||
      (fault === 'write' && sql === 'commit');
    return shouldFail ? Promise.reject(new Error(`Injected fault: ${fault}`)) : executeSql(sql, params);
  };
}
