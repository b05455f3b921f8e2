import type { ReactNode } from 'react';

import { FruitsProvider } from '@/hooks/fruits';
import { usePreferences } from '@/hooks/runtime';
import { useSeasonRefreshOnLaunch } from '@/hooks/seasonOverrides';
import { TodayProvider } from '@/hooks/today';

import { ThemedRoot } from './ThemedRoot';
import { ThemedStack } from './ThemedStack';
import { LeaveGuardDialog } from '../studio/LeaveGuardDialog';
import { OverlayHost } from '../ui/Overlay';

/** Everything that surrounds the screens once the launch has finished. */
export function AppShell(): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useSeasonRefreshOnLaunch();

  return (
    <ThemedRoot appearance={appearance}>
      <TodayProvider>
        <FruitsProvider>
          <OverlayHost>
            <ThemedStack />
            <LeaveGuardDialog />
          </OverlayHost>
        </FruitsProvider>
      </TodayProvider>
    </ThemedRoot>
  );
}
