import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type FlatList, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZONE_COUNT } from '@/domain/platter';
import { moveZone } from '@/domain/zones';
import { useDraft, useDraftActions, useOpenDraft } from '@/hooks/runtime';
import { useHasBeenIdle } from '@/hooks/useHasBeenIdle';
import { useLayoutClass } from '@/hooks/useLayoutClass';

import { calculateHeroLayout } from './heroLayout';
import { SeasonNotice } from './SeasonNotice';
import { CompactStudioHero, StudioHero } from './StudioHero';
import { ZoneListFooter } from './ZoneListFooter';
import { ZoneRow } from './ZoneRow';
import { layout } from '../ui/layout';
import { useScreenContentStyle } from '../ui/screenContent';
import { SectionHeading } from '../ui/Section';

/** The rows that can be in view under the ring. */
const INITIAL_ROW_COUNT = 2;

type Props = { onSwap: (zoneId: string) => void };

/** The Studio's scrolling content: the ring, then one reorderable row for each zone with its quantity. */
export function ZoneList({ onSwap }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const { isSingleColumn } = useLayoutClass();
  const isMotionReduced = useReducedMotion();
  const { editZones } = useDraftActions();
  const isZonePanelOpen = useDraft((state) => state.isZonePanelOpen);
  const listRef = useRef<FlatList>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [isRingScrolledAway, setIsRingScrolledAway] = useState(false);

  const showsAllRows = useHasBeenIdle();
  const zoneIds = useOpenDraft((draft) => draft.zones.map((zone) => zone.id));
  const heroLayout = calculateHeroLayout({ width, height: viewportHeight, isSingleColumn, isZonePanelOpen });
  const { collapseOffset } = heroLayout;

  const isListTouched = useSharedValue(false);
  const reorderGesture = Gesture.Pan()
    .onTouchesDown(() => isListTouched.set(true))
    .onTouchesUp(() => isListTouched.set(false))
    .onTouchesCancelled(() => isListTouched.set(false));

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  useAnimatedReaction(
    () => scrollOffset.get() > collapseOffset,
    (isScrolledAway, wasScrolledAway) => {
      if (isScrolledAway !== (wasScrolledAway ?? false)) scheduleOnRN(setIsRingScrolledAway, isScrolledAway);
    },
  );

  function handleLayout({
    nativeEvent: {
      layout: { height },
    },
  }: LayoutChangeEvent): void {
    // A hidden screen reports a height of 0.
    if (height > 0) setViewportHeight(height);
  }

  useEffect(() => {
    if (isZonePanelOpen) listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [isZonePanelOpen, isMotionReduced]);

  return (
    <View style={layout.fill} onLayout={handleLayout}>
      <ReorderableList
        ref={listRef}
        data={showsAllRows ? zoneIds : zoneIds.slice(0, INITIAL_ROW_COUNT)}
        keyExtractor={(zoneId) => zoneId}
        initialNumToRender={MAX_ZONE_COUNT}
        renderItem={({ item: zoneId, index }) => (
          <ZoneRow zoneId={zoneId} index={index} isListTouched={isListTouched} onSwap={onSwap} />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <StudioHero {...heroLayout} />
            <SeasonNotice />
            <SectionHeading
              title={t('studio.whatToBuy')}
              note={t('studio.zoneCount', { count: zoneIds.length, max: MAX_ZONE_COUNT })}
            />
          </View>
        }
        ListFooterComponent={showsAllRows ? <ZoneListFooter /> : null}
        onReorder={({ from, to }) => editZones((zones) => moveZone(zones, from, to))}
        panGesture={reorderGesture}
        onScroll={handleScroll}
        contentContainerStyle={[useScreenContentStyle(), styles.content]}
      />
      {isRingScrolledAway && (
        <CompactStudioHero
          onRingPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows form one card, and the last one can scroll clear of a snackbar.
  content: { gap: 0, paddingBottom: 72 },
});
