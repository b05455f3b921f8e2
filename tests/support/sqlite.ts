import BetterSqlite from 'better-sqlite3';

/** An SqlExecutor on a real SQLite database, in memory by default. */
export function createSqlExecutor(filePath = ':memory:') {
  const sqlite = new BetterSqlite(filePath);
  // better-sqlite3 enables foreign keys by default; a phone's SQLite does not.
  sqlite.pragma('foreign_keys = OFF');

  return async (sql, params = []) => {
    const statement = sqlite.prepare(sql);
    if (statement.reader) return statement.raw().all(params);
    statement.run(params);
    return [];
  };
}
