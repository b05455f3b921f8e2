import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles, useColors } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

export function HeroCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();

  return (
    <View style={[useStyles().card, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.heroEnd },
}));
