import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { NotFoundState } from '@/components/shell/NotFoundState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Platter } from '@/domain/platter';
import { navigateBack, navigateToTab } from '@/hooks/navigation';
import { usePlatter } from '@/hooks/platters';
import { useRuntime } from '@/hooks/runtime';
import { useOpenPlatter } from '@/hooks/studioNavigation';
import { hasUnsavedChanges } from '@/stores/draft';

/** The target of a link to a platter. It opens the platter in the Studio. */
export default function PlatterLinkScreen(): ReactNode {
  const { platterId } = useLocalSearchParams<{ platterId: string }>();
  const query = usePlatter(platterId);
  const { draftStore } = useRuntime();
  const openPlatter = useOpenPlatter();

  const showPlatter = useEffectEvent((platter: Platter) => {
    const state = draftStore.getState();
    // Show the unsaved platter that the leave guard is about to ask about.
    if (hasUnsavedChanges(state) && state.draft?.id !== platter.id) navigateToTab('/studio');
    openPlatter(platter);
  });
  useEffect(() => {
    if (query.data) showPlatter(query.data);
  }, [query.data]);

  return (
    <Screen>
      <ScreenHeader onBack={navigateBack} />
      <QueryBoundary query={query}>{(platter) => !platter && <NotFoundState subject="platter" />}</QueryBoundary>
    </Screen>
  );
}
