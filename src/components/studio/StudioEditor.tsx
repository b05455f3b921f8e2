import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';

import { sumShares } from '@/domain/zones';
import { navigateHome } from '@/hooks/navigation';
import { useDraft, useDraftActions, useOpenDraft } from '@/hooks/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { dismissConfirmation } from '@/stores/snackbar';

import { DesignChips } from './DesignChips';
import { SaveBar } from './SaveBar';
import { StudioHeader } from './StudioHeader';
import { SwapSheet } from './SwapSheet';
import { ZoneList } from './ZoneList';
import { ZonePanel } from './ZonePanel';
import { Screen } from '../ui/Screen';

/** Each part subscribes to the fields of the draft that it shows, so an edit renders only what it changes. */
export function StudioEditor(): ReactNode {
  const isFocused = useIsFocused();
  const { isShort } = useLayoutClass();
  const { closeZonePanel, requestLeave } = useDraftActions();
  const panelZoneId = useDraft((state) => (state.isZonePanelOpen ? state.selectedZoneId : null));
  const totalPct = useOpenDraft((draft) => sumShares(draft.zones));
  const [swapZoneId, setSwapZoneId] = useState<string | null>(null);

  useAnnouncement(t('studio.total', { totalPct }));
  useBackHandler(() => (panelZoneId ? closeZonePanel() : requestLeave(navigateHome)), isFocused);
  // "Saved" and its action belong to the Studio.
  useEffect(() => (isFocused ? dismissConfirmation : undefined), [isFocused]);

  return (
    <Screen isInTabs footer={panelZoneId ? <ZonePanel zoneId={panelZoneId} onSwap={setSwapZoneId} /> : <SaveBar />}>
      <StudioHeader />
      {!(panelZoneId && isShort) && <DesignChips />}
      <ZoneList onSwap={setSwapZoneId} />
      {swapZoneId && <SwapSheet zoneId={swapZoneId} onClose={() => setSwapZoneId(null)} />}
    </Screen>
  );
}
