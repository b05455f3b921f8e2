import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, TOUCH_TARGET, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'outlined' | 'tinted' | 'filled' | 'hero' | 'plain';

const ICON_COLORS: Record<Variant, ColorName> = {
  outlined: 'text',
  tinted: 'brand',
  filled: 'onAction',
  hero: 'onHero',
  plain: 'textSecondary',
};

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: Variant;
  color?: ColorName;
  /** Draws a smaller circle in a target of the usual size. */
  isSmall?: boolean;
};

export function IconButton({ icon, label, variant = 'outlined', color, isSmall, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  const glyph = <Icon name={icon} size={isSmall ? 20 : 22} color={color ?? ICON_COLORS[variant]} />;
  return (
    <Touchable
      aria-label={label}
      style={[layout.centered, styles.button, !isSmall && styles[variant]]}
      {...touchableProps}
    >
      {isSmall ? <View style={[layout.centered, styles.smallCircle, styles[variant]]}>{glyph}</View> : glyph}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
  smallCircle: { width: 32, height: 32, borderRadius: RADIUS.pill },
  tinted: { backgroundColor: colors.tagFill },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.action },
  hero: { backgroundColor: colors.heroControl },
  plain: {},
}));
