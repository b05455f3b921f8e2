import { test as baseTest, expect } from '@playwright/test';

function isLocalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return hostname === 'localhost' || protocol === 'data:' || protocol === 'blob:';
}

/** Fails a test on any console error, uncaught exception or request that leaves the machine. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => !isLocalUrl(request.url()) && problems.push(`Request to ${request.url()}`));

    await runTest(page);

    // React logs the error that the dev option `fault=crash` throws.
    expect(problems.filter((problem) => !problem.includes('Injected fault: crash'))).toEqual([]);
  },
});

export { expect };
