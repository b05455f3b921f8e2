import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

/** Hidden from screen readers, which move a zone with the actions of its row. */
export function ReorderHandle({ isListTouched }: { isListTouched: SharedValue<boolean> }): ReactNode {
  const startDrag = useReorderableDrag();

  function handlePressIn(): void {
    // On a busy JavaScript thread this can run after the finger has lifted, and that drag would never end.
    if (isListTouched.get()) startDrag();
  }

  return (
    <Pressable
      testID="reorder-handle"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPressIn={handlePressIn}
      style={[layout.centered, styles.handle]}
    >
      <Icon name="reorder-two-outline" size={22} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET, touchAction: 'none' },
});
