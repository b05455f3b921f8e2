import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-busy' | 'disabled'> & {
  title: string;
  /** One or more lines under the title. Absent lines are skipped. */
  details?: string | (string | false | null)[];
  /** A last line that needs attention. */
  warning?: string | false | null;
  icon?: IconName;
  leading?: ReactNode;
  /** A value or a control. It moves under the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** An icon that stays at the end of the row. */
  trailingIcon?: IconName;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  details = [],
  warning,
  icon,
  leading,
  trailing,
  trailingIcon,
  isDestructive,
  onPress,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn } = useLayoutClass();

  const content = (
    <>
      {leading}
      {icon && !isSingleColumn && (
        <View style={[layout.centered, styles.iconCircle, isDestructive && styles.destructiveCircle]}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />
        </View>
      )}
      <View style={[layout.fill, layout.spreadRow]}>
        <View
          style={isSingleColumn ? styles.fullWidthText : [styles.text, details.length > 0 && styles.textWithDetails]}
        >
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {[details].flat().map(
            (line) =>
              line && (
                <AppText key={line} variant="caption" color="textSecondary">
                  {line}
                </AppText>
              ),
          )}
          {warning && (
            <AppText variant="tag" color="warning" style={styles.warning}>
              {warning}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[layout.row, styles.row]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 60, paddingHorizontal: 14, paddingVertical: SPACING.sm + 1 },
  text: { flexGrow: 1, flexBasis: 60 },
  textWithDetails: { flexBasis: 106 },
  warning: { marginTop: 2 },
  fullWidthText: { width: '100%' },
  iconCircle: { width: 40, height: 40, borderRadius: RADIUS.pill, backgroundColor: colors.tagFill },
  destructiveCircle: { backgroundColor: colors.dangerFill },
}));
