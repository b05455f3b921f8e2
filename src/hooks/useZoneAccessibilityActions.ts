import { t } from 'i18next';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import { clampNumber } from '@/domain/numbers';
import { MIN_SHARE_PCT, TOTAL_SHARE_PCT } from '@/domain/platter';
import { moveZone } from '@/domain/zones';

import { useRuntime } from './runtime';
import { useChangeZoneShare } from './zones';

const ACTION_NAMES = ['increaseShare', 'decreaseShare', 'moveUp', 'moveDown'] as const;

/** The screen reader's equivalents of dragging a zone's dividers and its row. */
export function useZoneAccessibilityActions(
  zoneId: string,
  zoneIndex: number,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { draftStore } = useRuntime();
  const changeShare = useChangeZoneShare(zoneId);

  function stepShare(step: number): void {
    changeShare((sharePct) => clampNumber(sharePct + step, MIN_SHARE_PCT, TOTAL_SHARE_PCT));
  }

  function stepPosition(step: number): void {
    draftStore.getState().actions.editZones((zones) => moveZone(zones, zoneIndex, zoneIndex + step));
  }

  function announceZone(): void {
    const zones = draftStore.getState().draft?.zones ?? [];
    const index = zones.findIndex((zone) => zone.id === zoneId);
    AccessibilityInfo.announceForAccessibility(
      t('studio.zoneStatus', { sharePct: zones[index].sharePct, position: index + 1, total: zones.length }),
    );
  }

  return {
    accessibilityActions: ACTION_NAMES.map((name) => ({ name, label: t(`studio.zoneActions.${name}`) })),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'increaseShare') stepShare(1);
      if (actionName === 'decreaseShare') stepShare(-1);
      if (actionName === 'moveUp') stepPosition(-1);
      if (actionName === 'moveDown') stepPosition(1);
      announceZone();
    },
  };
}
