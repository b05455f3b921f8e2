import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from './AppRoot';
import type { Services } from './services/types';

/** Starts the app with the services of an entry point. The root layout hides the splash screen when it is ready. */
export function registerApp(services: Services): void {
  preventAutoHideAsync();
  registerRootComponent(function Root(): ReactNode {
    return <AppRoot services={services} />;
  });
}
