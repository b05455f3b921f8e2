import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

/** The height of a row until it has been measured. */
const ESTIMATED_ROW_HEIGHT = 79;

type ValuesByKey = Record<string, number>;

function stackRows(rowKeys: string[], heightsByKey: ValuesByKey): { offsetsByKey: ValuesByKey; totalHeight: number } {
  const offsetsByKey: ValuesByKey = {};
  let totalHeight = 0;
  for (const rowKey of rowKeys) {
    offsetsByKey[rowKey] = totalHeight;
    totalHeight += heightsByKey[rowKey] ?? ESTIMATED_ROW_HEIGHT;
  }
  return { offsetsByKey, totalHeight };
}

type Column = { offsetsByKey: DerivedValue<ValuesByKey>; setRowHeight: (rowKey: string, height: number) => void };

const ColumnContext = createContext<Column | null>(null);

/** Stacks its SlidingRow children in the order of `rowKeys`. A new order moves them on the UI thread, with no render. */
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

  const positionStyle = useAnimatedStyle(() => {
    const offset = offsetsByKey.get()[rowKey];
    return { transform: [{ translateY: withTiming(offset ?? 0, { duration: MOTION_DURATION_MS }) }] };
  });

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
