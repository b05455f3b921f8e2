import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';

const routeContext = require.context('./app');

type Props = { services: Services };

export function AppRoot({ services }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
