import { createContext, use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

/** The part of the bottom safe-area inset that a screen's content scrolls under. */
export const ContentInsetContext = createContext(0);

/** The container style of a screen's scrolling column of cards. */
export function useScreenContentStyle(): StyleProp<ViewStyle> {
  return [styles.content, { paddingBottom: SPACING.xl + use(ContentInsetContext) }];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
