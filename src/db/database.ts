import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqlExecutor } from '@/services/types';

export type Connection = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type Task<Result> = (connection: Connection) => Promise<Result>;

export type Database = {
  runQueries: <Result>(task: Task<Result>) => Promise<Result>;
  runTransaction: <Result>(task: Task<Result>) => Promise<Result>;
};

/** Tasks share one connection, so they run one at a time: no task sees the uncommitted rows of another. */
export function createDatabase(executeSql: SqlExecutor): Database {
  // drizzle reads `casing` only from its third argument.
  const connection = drizzle(async (sql, params) => ({ rows: await executeSql(sql, params) }), undefined, {
    casing: 'snake_case',
  });
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(runTask, runTask);
    lastTask = result;
    return result;
  }

  async function runInTransaction<Result>(task: Task<Result>): Promise<Result> {
    try {
      await executeSql('begin', []);
      const result = await task(connection);
      await executeSql('commit', []);
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back. This statement then fails, and
      // drizzle's own `transaction` would report that failure in place of `error`.
      await executeSql('rollback', []).catch(() => undefined);
      throw error;
    }
  }

  return {
    runQueries: (task) => enqueueTask(() => task(connection)),
    runTransaction: (task) => enqueueTask(() => runInTransaction(task)),
  };
}
