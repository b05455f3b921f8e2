import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '@/domain/numbers';
import { MAX_ZONE_COUNT, type PlatterDesign } from '@/domain/platter';
import { calculatePurchaseQuantities } from '@/domain/portions';
import { moveZone } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useDraft, useDraftActions } from '@/hooks/runtime';
import { SPACING } from '@/theme/tokens';

import { SeasonNotice } from './SeasonNotice';
import { CompactStudioHero, GUEST_ROW_HEIGHT, StudioHero } from './StudioHero';
import { ZoneListFooter } from './ZoneListFooter';
import { ZoneRow } from './ZoneRow';
import { RING_MARGIN } from '../ring/EditableRing';
import { layout } from '../ui/layout';
import { useScreenContentStyle } from '../ui/screenContent';
import { SectionHeading } from '../ui/Section';

const MIN_RING_SIZE = 150;
const MAX_RING_SIZE = 400;

/** The largest ring that fits the list's viewport, together with the guest row unless the zone panel is open. */
function calculateRingSize(width: number, height: number, isZonePanelOpen: boolean): number {
  const availableWidth = width - 2 * (SPACING.lg + SPACING.xs);
  const availableHeight = height - SPACING.sm - (isZonePanelOpen ? 0 : GUEST_ROW_HEIGHT);
  return clampNumber(Math.min(availableWidth, availableHeight) - 2 * RING_MARGIN, MIN_RING_SIZE, MAX_RING_SIZE);
}

type Props = { draft: PlatterDesign; onSwap: (zoneId: string) => void };

/** The Studio's scrolling content: the ring, then one reorderable row for each zone with its quantity. */
export function ZoneList({ draft, onSwap }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { editZones } = useDraftActions();
  const isZonePanelOpen = useDraft((state) => state.isZonePanelOpen);
  const listRef = useRef<FlatList>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [isRingScrolledAway, setIsRingScrolledAway] = useState(false);

  const { zones, units } = draft;
  const quantities = calculatePurchaseQuantities([draft], useFruitsById());
  const ringSize = calculateRingSize(width, viewportHeight, isZonePanelOpen);

  const isListTouched = useSharedValue(false);
  const reorderGesture = Gesture.Pan()
    .onTouchesDown(() => isListTouched.set(true))
    .onTouchesUp(() => isListTouched.set(false))
    .onTouchesCancelled(() => isListTouched.set(false));

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  useAnimatedReaction(
    () => scrollOffset.get() > ringSize - RING_MARGIN,
    (isScrolledAway, wasScrolledAway) => {
      if (isScrolledAway !== (wasScrolledAway ?? false)) scheduleOnRN(setIsRingScrolledAway, isScrolledAway);
    },
  );

  useEffect(() => {
    if (isZonePanelOpen) listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [isZonePanelOpen, isMotionReduced]);

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <ReorderableList
        ref={listRef}
        data={zones}
        keyExtractor={(zone) => zone.id}
        initialNumToRender={MAX_ZONE_COUNT}
        renderItem={({ item: zone, index }) => {
          const isFirstZoneOfFruit = zones.findIndex((other) => other.fruitId === zone.fruitId) === index;
          const quantity = isFirstZoneOfFruit ? quantities.find(({ fruitId }) => fruitId === zone.fruitId) : undefined;
          return (
            <ZoneRow
              zone={zone}
              index={index}
              units={units}
              purchaseWeightG={quantity?.purchaseWeightG}
              purchaseUnits={quantity?.purchaseUnits}
              isListTouched={isListTouched}
              onSwap={onSwap}
            />
          );
        }}
        ListHeaderComponent={
          <View style={layout.stack}>
            <StudioHero draft={draft} ringSize={ringSize} />
            <SeasonNotice zones={zones} />
            <SectionHeading
              title={t('studio.whatToBuy')}
              note={t('studio.zoneCount', { count: zones.length, max: MAX_ZONE_COUNT })}
            />
          </View>
        }
        ListFooterComponent={<ZoneListFooter draft={draft} />}
        onReorder={({ from, to }) => editZones((currentZones) => moveZone(currentZones, from, to))}
        panGesture={reorderGesture}
        onScroll={handleScroll}
        contentContainerStyle={[useScreenContentStyle(), styles.joinedRows]}
      />
      {isRingScrolledAway && (
        <CompactStudioHero
          draft={draft}
          onRingPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  joinedRows: { gap: 0 },
});
