import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { useHasBeenIdle } from '@/hooks/useHasBeenIdle';
import { SPACING } from '@/theme/tokens';

import { useScreenContentStyle } from './screenContent';

/** Cards that fill the first screen of a phone. */
const INITIAL_CARD_COUNT = 5;

function CardSeparator(): ReactNode {
  return <View style={styles.spaceBelow} />;
}

type Props<Element> = FlatListProps<Element> & {
  /** For cards that slide past the screen's gutter and so provide their own. */
  isEdgeToEdge?: boolean;
  data: Element[];
  /** Identifies a result. For a new one the list returns to its top and renders the cards in view first. */
  resultKey?: string;
};

/** A virtualized column of cards. */
export function CardList<Element>({
  data,
  isEdgeToEdge,
  resultKey = '',
  onEndReached,
  ...listProps
}: Props<Element>): ReactNode {
  const columnCount = listProps.numColumns ?? 1;
  const initialRowCount = Math.ceil(INITIAL_CARD_COUNT / columnCount);
  const listRef = useRef<FlatList<Element>>(null);
  const scrollOffset = useRef(0);
  const showsAllCards = useHasBeenIdle(resultKey);
  useScrollToTop(listRef);

  useEffect(() => {
    if (scrollOffset.current > 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultKey]);

  return (
    <FlatList
      ref={listRef}
      data={showsAllCards ? data : data.slice(0, initialRowCount * columnCount)}
      onEndReached={showsAllCards ? onEndReached : null}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={3}
      windowSize={4}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.spaceBelow}
      contentContainerStyle={[useScreenContentStyle(), styles.content, isEdgeToEdge && styles.edgeToEdge]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList does not measure a gap between its cells, so separators provide the space.
  content: { gap: 0 },
  spaceBelow: { paddingBottom: SPACING.md },
  edgeToEdge: { paddingHorizontal: 0 },
});
