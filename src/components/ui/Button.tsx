import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING, type ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAction',
  secondary: 'brand',
  danger: 'danger',
  plain: 'action',
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** A small pill for headers and rows. */
  isCompact?: boolean;
  /** Shares the width of a ButtonRow. */
  isInRow?: boolean;
  disabled?: boolean;
};

export function Button({ label, onPress, variant = 'primary', icon, isCompact, isInRow, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        styles[variant],
        isInRow && styles.inRow,
        isInRow && variant === 'primary' && styles.primaryInRow,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={LABEL_COLORS[variant]} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={LABEL_COLORS[variant]}
        isCentered
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingVertical: SPACING.sm },
  regular: { minHeight: 48, borderRadius: RADIUS.control, paddingHorizontal: SPACING.lg },
  compact: { borderRadius: RADIUS.card, paddingHorizontal: 14 },
  inRow: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
  primaryInRow: { flexGrow: 3 },
  primary: { minWidth: 84, backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: { paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
