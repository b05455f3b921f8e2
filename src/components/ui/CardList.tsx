import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { useScreenContentStyle } from './screenContent';

/** Cards that fill the first screen of a phone. */
const INITIAL_CARD_COUNT = 5;

type Props<Element> = FlatListProps<Element> & {
  ref?: Ref<FlatList<Element>>;
  /** For cards that slide past the screen's gutter and so provide their own. */
  isEdgeToEdge?: boolean;
};

/** A virtualized column of cards. */
export function CardList<Element>({ isEdgeToEdge, ...listProps }: Props<Element>): ReactNode {
  return (
    <FlatList
      initialNumToRender={INITIAL_CARD_COUNT}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useScreenContentStyle(), isEdgeToEdge && styles.edgeToEdge]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { paddingHorizontal: 0 },
});
