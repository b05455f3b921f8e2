import type { ReactNode } from 'react';
import { ScrollView, View, type DimensionValue } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'aria-label'> & {
  label: string;
  onPress: () => void;
  /** A chip with the role `checkbox` or `radio` shows and announces `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  /** Makes the chip grow from this width, to fill a wrapping row together with its siblings. */
  flexBasis?: DimensionValue;
};

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  leading,
  flexBasis,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const isStretched = flexBasis !== undefined;
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, isStretched && { flexGrow: 1, flexBasis }]}
      {...touchableProps}
    >
      <View style={[styles.pill, isStretched && styles.stretchedPill, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="smallStrong" color={color} isCentered style={layout.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways across the full screen width. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', paddingVertical: 2 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stretchedPill: { paddingHorizontal: SPACING.xs },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
}));
