import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/ServicesContext';
import { dismissSnackbar } from '@/stores/snackbar';

import { pressButton } from './actions';
import { createTestServices } from './createTestServices';
import { buildList, buildUserData, GARDEN_PARTY, TODAY } from './fixtures';
import { createSqlFaults } from './sqlFaults';
import { createSqlExecutor } from './sqlite';
import { flushUpdates } from './timers';
import { seedDatabase } from '../../dev/seedDatabase';

/**
 * Prepares the app's database and services without starting it. `userData` takes the fields of `buildUserData`;
 * without any, the database is that of a fresh install.
 */
export async function installApp({ services: serviceOverrides, today = TODAY, ...userData } = {}) {
  jest.useFakeTimers({ now: today });
  const executeSql = createSqlExecutor();
  if (Object.keys(userData).length > 0) await seedDatabase(executeSql, buildUserData(userData));
  const database = createSqlFaults(executeSql);
  const services = createTestServices(database.executeSql, serviceOverrides);

  function ServicesProvider({ children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  async function startApp(initialUrl = '/') {
    // A new process has no snackbar message and has made no calls.
    dismissSnackbar();
    jest.clearAllMocks();
    renderRouter('src/app', { initialUrl, wrapper: ServicesProvider });
    await flushUpdates();
  }

  /** Keeps only the database and the key-value storage. */
  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  return { services, database, startApp, restartApp };
}

export async function launchApp({ url, ...options } = {}) {
  const app = await installApp(options);
  await app.startApp(url);
  return app;
}

/** Launches the app and opens `platter` in the Studio. */
export async function launchStudio(platter = GARDEN_PARTY, options = {}) {
  const app = await launchApp({ platters: [platter], ...options });
  await pressButton(platter.name);
  return app;
}

/** Launches the app on the list "Weekend shop", made from `sourcePlatters`. */
export function launchList(sourcePlatters = [GARDEN_PARTY], options = {}) {
  const list = buildList(sourcePlatters);
  return launchApp({ platters: sourcePlatters, shoppingLists: [list], url: `/shopping/${list.id}`, ...options });
}
