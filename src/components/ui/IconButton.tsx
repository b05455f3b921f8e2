import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, TOUCH_TARGET, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'outlined' | 'filled' | 'hero' | 'plain';

const ICON_COLORS: Record<Variant, ColorName> = {
  outlined: 'text',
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
};

export function IconButton({ icon, label, variant = 'outlined', color, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...touchableProps}>
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.action },
  hero: { backgroundColor: colors.heroControl },
  plain: {},
}));
