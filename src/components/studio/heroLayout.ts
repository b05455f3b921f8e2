import { clampNumber } from '@/domain/numbers';
import { SPACING } from '@/theme/tokens';

import { RING_MARGIN } from '../ring/EditableRing';

const MIN_RING_SIZE = 150;
const MAX_RING_SIZE = 400;
const GUEST_ROW_HEIGHT = 64;
/** The heading of the zone rows stays in view, as a sign that the screen scrolls. */
const HEADING_HEIGHT = 40;
/** With very large text, the guest stepper moves under the served weight. */
const STACKED_STEPPER_HEIGHT = 125;

type Viewport = { width: number; height: number; isSingleColumn: boolean; isZonePanelOpen: boolean };

export type HeroLayout = {
  ringSize: number;
  showsGuestRow: boolean;
  /** The scroll offset above which the compact hero replaces the large one. */
  collapseOffset: number;
};

/** Fits the largest ring into the list's viewport, together with the guest row unless the zone panel is open. */
export function calculateHeroLayout({ width, height, isSingleColumn, isZonePanelOpen }: Viewport): HeroLayout {
  const stackedHeight = isSingleColumn ? STACKED_STEPPER_HEIGHT : 0;
  const availableWidth = width - 2 * (SPACING.lg + SPACING.xs + RING_MARGIN);
  const availableHeight = height - SPACING.sm - 2 * RING_MARGIN;
  const heightAboveGuestRow = availableHeight - GUEST_ROW_HEIGHT - stackedHeight;
  const fittingSize = Math.min(
    availableWidth,
    isZonePanelOpen ? availableHeight : heightAboveGuestRow - HEADING_HEIGHT,
  );
  const ringSize = clampNumber(fittingSize, MIN_RING_SIZE, MAX_RING_SIZE);

  return {
    ringSize,
    showsGuestRow: !isZonePanelOpen || ringSize <= heightAboveGuestRow,
    collapseOffset: ringSize - RING_MARGIN + stackedHeight,
  };
}
