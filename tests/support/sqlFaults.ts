export const WRITE_STATEMENTS = /^(insert|update|delete)/;

/** Wraps `executeSql`, so that a test can make the statements that match a pattern fail or wait. */
export function createSqlFaults(executeSql) {
  let failingPattern = null;
  let blockedPattern = null;
  const unblockCallbacks = [];

  function unblockStatements() {
    blockedPattern = null;
    unblockCallbacks.splice(0).forEach((unblock) => unblock());
  }

  return {
    async executeSql(sql, params) {
      if (blockedPattern?.test(sql)) await new Promise((resolve) => unblockCallbacks.push(resolve));
      if (failingPattern?.test(sql)) throw new Error(`Injected failure of statement: ${sql}`);
      return executeSql(sql, params);
    },
    failStatements(pattern) {
      failingPattern = pattern;
    },
    blockStatements(pattern) {
      blockedPattern = pattern;
    },
    unblockStatements,
    clearFaults() {
      failingPattern = null;
      unblockStatements();
    },
  };
}
