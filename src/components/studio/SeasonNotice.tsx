import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { Zone } from '@/domain/platter';
import { swapOutOfSeasonZones } from '@/domain/swaps';
import { isZoneOutOfSeason } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useRuntime, useOpenDraft } from '@/hooks/runtime';
import { useSettings } from '@/hooks/settings';
import { useDraftMonth } from '@/hooks/today';
import { formatMonth } from '@/i18n/phrases';
import { showSnackbar } from '@/stores/snackbar';

import { Notice } from '../ui/Notice';

/** Offers to swap all out-of-season zones at once, when there are several. */
export function SeasonNotice(): ReactNode {
  const { region } = useSettings();
  const fruitsById = useFruitsById();
  const month = useDraftMonth();
  const { draftStore } = useRuntime();

  function countOutOfSeasonZones(candidateZones: Zone[]): number {
    return candidateZones.filter((zone) => isZoneOutOfSeason(zone, fruitsById, month)).length;
  }

  const zoneCount = useOpenDraft((draft) => countOutOfSeasonZones(draft.zones));
  if (zoneCount < 2) return null;

  function swapAllZones(): void {
    const { draft, actions } = draftStore.getState();
    const swappedZones = swapOutOfSeasonZones(draft?.zones ?? [], fruitsById, month);
    const swappedCount = zoneCount - countOutOfSeasonZones(swappedZones);
    actions.editZones(() => swappedZones);
    showSnackbar({ text: swappedCount > 0 ? t('swap.swapped', { count: swappedCount }) : t('swap.none') });
  }

  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      text={t('swap.notice', { zoneCount, month: formatMonth(month), region: t(`regions.${region}`) })}
      action={{ label: t('swap.all'), onPress: swapAllZones }}
    />
  );
}
