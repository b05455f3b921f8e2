import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type TapGestureHandlerEventPayload } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { calculateDividerRange, findDivider, type ZoneEdge } from '@/domain/dividers';
import { type Zone } from '@/domain/platter';
import { calculateFullTurnPct, calculateZoneArcs, FULL_TURN, RING_INNER_RADIUS } from '@/domain/ringGeometry';
import { findZoneIndexAtPoint } from '@/domain/ringHitTest';
import { getFruitIds, getShares, isZoneOutOfSeason } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useDraft, useDraftActions, useOpenDraft } from '@/hooks/runtime';
import { useDraftMonth } from '@/hooks/today';
import { useDividerDrag } from '@/hooks/useDividerDrag';
import { useZoneFruit } from '@/hooks/zones';
import { formatFruitList, formatZoneName } from '@/i18n/phrases';
import { acceptTap } from '@/stores/doubleTaps';
import { MOTION_DURATION_MS } from '@/theme/tokens';

import { DividerHandle } from './DividerHandle';
import { PlatterRing } from './PlatterRing';
import { RimBadge, SelectionOutline } from './RingMarkers';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

/** Space around the plate for the handles: Android delivers no touch to a child outside its parent. */
export const RING_MARGIN = 12;

const MIN_SIZE_FOR_FRUIT_NAME = 260;

/** The bowl has a fixed size, and the zone panel repeats this text at the user's text size. */
function SelectedZoneLabel({ zone, ringSize }: { zone: Zone; ringSize: number }): ReactNode {
  const fruit = useZoneFruit(zone.id);
  const showsFruitName = ringSize >= MIN_SIZE_FOR_FRUIT_NAME;
  return (
    <View style={{ position: 'absolute', pointerEvents: 'none', width: ringSize * RING_INNER_RADIUS - 10 }}>
      <AppText variant={showsFruitName ? 'display' : 'smallStrong'} color="onPlate" allowFontScaling={false} isCentered>
        {zone.sharePct}%
      </AppText>
      {showsFruitName && (
        <AppText variant="tab" color="onPlateSecondary" allowFontScaling={false} numberOfLines={1} isCentered>
          {formatZoneName(fruit)}
        </AppText>
      )}
    </View>
  );
}

/** The Studio's ring: a tap selects a zone, and the selected zone's handles drag its dividers. */
export function EditableRing({ size }: { size: number }): ReactNode {
  const zones = useOpenDraft((draft) => draft.zones);
  const fruitsById = useFruitsById();
  const month = useDraftMonth();
  const isMotionReduced = useReducedMotion();
  const { openZonePanel, clearSelection } = useDraftActions();
  const selectedZoneId = useDraft((state) => state.selectedZoneId);
  const { rotationPct, startDrag, stepDrag, endDrag } = useDividerDrag();

  const shares = getShares(zones);
  const arcs = calculateZoneArcs(shares);
  const fullTurnPct = calculateFullTurnPct(shares);
  const rotationAngle = ((rotationPct ?? 0) / fullTurnPct) * FULL_TURN;
  const selectedIndex = zones.findIndex((zone) => zone.id === selectedZoneId);
  const hasSelection = selectedIndex !== -1;

  function selectZoneAt({ x, y, absoluteX, absoluteY }: TapGestureHandlerEventPayload): void {
    if (!acceptTap({ targetId: 'ring', x: absoluteX, y: absoluteY })) return;
    const zoneIndex = findZoneIndexAtPoint(shares, { x: (2 * x) / size - 1, y: (2 * y) / size - 1 });
    if (zoneIndex === null) clearSelection();
    else openZonePanel(zones[zoneIndex].id);
  }

  function renderHandle(edge: ZoneEdge): ReactNode {
    const divider = findDivider(shares, selectedIndex, edge);
    return (
      <DividerHandle
        edge={edge}
        angle={arcs[selectedIndex][`${edge}Angle`] + rotationAngle}
        ringSize={size}
        fullTurnPct={fullTurnPct}
        range={calculateDividerRange(shares, divider)}
        onDragStart={() => startDrag(divider)}
        onDragStep={stepDrag}
        onDragEnd={endDrag}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('studio.ringLabel', {
        fruits: formatFruitList(getFruitIds(zones), fruitsById) || t('studio.noFruit'),
      })}
      style={[layout.centered, { alignSelf: 'center', padding: RING_MARGIN }]}
    >
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).maxDistance(10).onStart(selectZoneAt)} touchAction="pan-y">
        <Animated.View
          style={[
            layout.centered,
            {
              transform: [{ rotate: `${rotationAngle}rad` }],
              transitionProperty: 'transform',
              transitionDuration: rotationPct === null && !isMotionReduced ? MOTION_DURATION_MS : 0,
            },
          ]}
        >
          <PlatterRing zones={zones} size={size} detail="full" isAnimated hasEmptyBowl={hasSelection} />
          {hasSelection && <SelectionOutline arc={arcs[selectedIndex]} />}
          {zones.map(
            (zone, index) =>
              isZoneOutOfSeason(zone, fruitsById, month) && (
                <RimBadge key={zone.id} angle={(arcs[index].startAngle + arcs[index].endAngle) / 2} ringSize={size} />
              ),
          )}
        </Animated.View>
      </GestureDetector>
      {hasSelection && (
        <>
          <SelectedZoneLabel zone={zones[selectedIndex]} ringSize={size} />
          {renderHandle('start')}
          {renderHandle('end')}
        </>
      )}
    </View>
  );
}
