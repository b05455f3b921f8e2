import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { RuntimeContext } from '@/hooks/runtime';
import { useStartup } from '@/hooks/startup';
import { initializeI18n } from '@/i18n';

initializeI18n();

/** A link that opens another screen directly still has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen failure="crash" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const { startup, retryStartup } = useStartup();

  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') return <FailureScreen failure={startup.failure} onRetry={retryStartup} />;

  return (
    <RuntimeContext value={startup.runtime}>
      <QueryClientProvider client={startup.runtime.queryClient}>
        <AppShell />
      </QueryClientProvider>
    </RuntimeContext>
  );
}
