import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

export const MAX_TEXT_SCALE = 2;
/** A title is already large, and at twice its size it would leave no room for the buttons beside it. */
export const MAX_TITLE_SCALE = 1.3;

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[variantStyles[variant], isCentered ? styles.centered : styles.leading, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
