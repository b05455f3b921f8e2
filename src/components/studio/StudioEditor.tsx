import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlatterDesign } from '@/domain/platter';
import { sumShares } from '@/domain/zones';
import { navigateHome } from '@/hooks/navigation';
import { useDraft, useDraftActions } from '@/hooks/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayoutClass } from '@/hooks/useLayoutClass';

import { DesignChips } from './DesignChips';
import { SaveBar } from './SaveBar';
import { StudioHeader } from './StudioHeader';
import { SwapSheet } from './SwapSheet';
import { ZoneList } from './ZoneList';
import { ZonePanel } from './ZonePanel';
import { Screen } from '../ui/Screen';

export function StudioEditor({ draft }: { draft: PlatterDesign }): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayoutClass();
  const { closeZonePanel, requestLeave } = useDraftActions();
  const panelZoneId = useDraft((state) => (state.isZonePanelOpen ? state.selectedZoneId : null));
  const [swapZoneId, setSwapZoneId] = useState<string | null>(null);
  const panelZone = draft.zones.find((zone) => zone.id === panelZoneId);
  const swapZone = draft.zones.find((zone) => zone.id === swapZoneId);

  useAnnouncement(t('studio.total', { totalPct: sumShares(draft.zones) }));
  useBackHandler(() => (panelZone ? closeZonePanel() : requestLeave(navigateHome)), useIsFocused());

  return (
    <Screen
      isInTabs
      footer={
        panelZone ? (
          <ZonePanel draft={draft} zone={panelZone} onSwap={setSwapZoneId} />
        ) : (
          <SaveBar zones={draft.zones} />
        )
      }
    >
      <StudioHeader name={draft.name} />
      {!(panelZone && isShort) && (
        <DesignChips
          occasion={draft.occasion}
          eventMonth={draft.eventMonth}
          portionPct={draft.portionPct}
          units={draft.units}
        />
      )}
      <ZoneList draft={draft} onSwap={setSwapZoneId} />
      {swapZone?.fruitId && (
        <SwapSheet draft={draft} zoneId={swapZone.id} fruitId={swapZone.fruitId} onClose={() => setSwapZoneId(null)} />
      )}
    </Screen>
  );
}
