const mockOpenDatabaseAsync = jest.fn();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabaseAsync }));

let openDeviceDatabase;
let statement;
let prepareAsync;

beforeEach(() => {
  statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync: async () => [['Brunch', 24]] }),
    finalizeAsync: jest.fn().mockResolvedValue(undefined),
  };
  prepareAsync = jest.fn().mockResolvedValue(statement);
  mockOpenDatabaseAsync.mockReset().mockResolvedValue({ prepareAsync });
  // The module caches its database handle, so each test loads a new instance.
  jest.isolateModules(() => {
    ({ openDeviceDatabase } = jest.requireActual('@/services/device/sqlite'));
  });
});

test('opens rondelle.db once for all launches of a process', async () => {
  await Promise.all([openDeviceDatabase(), openDeviceDatabase()]);
  await openDeviceDatabase();

  expect(mockOpenDatabaseAsync.mock.calls).toEqual([['rondelle.db']]);
});

test('opens the file again after a failed attempt', async () => {
  mockOpenDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(openDeviceDatabase()).rejects.toThrow('unable to open database file');

  await openDeviceDatabase();

  expect(mockOpenDatabaseAsync).toHaveBeenCalledTimes(2);
});

test('binds the parameters by position', async () => {
  const executeSql = await openDeviceDatabase();

  await executeSql('SELECT ?, ?, ?', ['🍓', 9_007_199_254_740_991, null]);

  expect(prepareAsync).toHaveBeenCalledWith('SELECT ?, ?, ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['🍓', 9_007_199_254_740_991, null]);
});

test('returns rows as arrays of column values', async () => {
  const executeSql = await openDeviceDatabase();

  await expect(executeSql('SELECT name, guest_count FROM platters', [])).resolves.toEqual([['Brunch', 24]]);
});

test('finalizes a statement that succeeded', async () => {
  const executeSql = await openDeviceDatabase();

  await executeSql('SELECT 1', []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('finalizes a statement that failed', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('CHECK constraint failed'));
  const executeSql = await openDeviceDatabase();

  await expect(executeSql('UPDATE platters SET guest_count = 0', [])).rejects.toThrow();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('keeps the error of a failed statement when finalizing it also rejects', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('CHECK constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error code 19'));
  const executeSql = await openDeviceDatabase();

  await expect(executeSql('UPDATE platters SET guest_count = 0', [])).rejects.toThrow('CHECK constraint failed');
});
