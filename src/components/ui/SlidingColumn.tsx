import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

type ValuesByKey = Partial<Record<string, number>>;

/** A row has no offset until it has been measured. */
function stackRows(rowKeys: string[], heightsByKey: ValuesByKey): { offsetsByKey: ValuesByKey; totalHeight: number } {
  const offsetsByKey: ValuesByKey = {};
  let totalHeight = 0;
  for (const rowKey of rowKeys) {
    const height = heightsByKey[rowKey];
    if (height === undefined) continue;
    offsetsByKey[rowKey] = totalHeight;
    totalHeight += height;
  }
  return { offsetsByKey, totalHeight };
}

type Column = { offsetsByKey: DerivedValue<ValuesByKey>; setRowHeight: (rowKey: string, height: number) => void };

const ColumnContext = createContext<Column | null>(null);

/** Stacks its SlidingRow children in the order of `rowKeys`. They slide to a new order on the UI thread. */
export function SlidingColumn({ rowKeys, children }: { rowKeys: string[]; children: ReactNode }): ReactNode {
  const [heightsByKey, setHeightsByKey] = useState<ValuesByKey>({});
  const { offsetsByKey, totalHeight } = stackRows(rowKeys, heightsByKey);
  const sharedOffsets = useDerivedValue(() => offsetsByKey);

  function setRowHeight(rowKey: string, height: number): void {
    // A hidden screen reports a height of 0.
    setHeightsByKey((heights) =>
      height === 0 || heights[rowKey] === height ? heights : { ...heights, [rowKey]: height },
    );
  }

  return (
    <ColumnContext value={{ offsetsByKey: sharedOffsets, setRowHeight }}>
      <View style={{ height: totalHeight }}>{children}</View>
    </ColumnContext>
  );
}

export function SlidingRow({ rowKey, children }: { rowKey: string; children: ReactNode }): ReactNode {
  const column = use(ColumnContext);
  if (!column) throw new Error('SlidingRow requires a SlidingColumn parent');
  const { offsetsByKey, setRowHeight } = column;

  const position = useSharedValue<number | null>(null);

  useAnimatedReaction(
    () => offsetsByKey.get()[rowKey],
    (offset, previousOffset) => {
      if (offset === undefined || offset === previousOffset) return;
      position.set(position.get() === null ? offset : withTiming(offset, { duration: MOTION_DURATION_MS }));
    },
  );
  const positionStyle = useAnimatedStyle(() => ({
    opacity: position.get() === null ? 0 : 1,
    transform: [{ translateY: position.get() ?? 0 }],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setRowHeight(rowKey, nativeEvent.layout.height)}
      style={[styles.row, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
});
