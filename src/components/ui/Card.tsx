import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, styles.padded, style]} {...touchableProps} />;
}

/** A card whose children are rows with a line between them. */
export function RowCard({ children }: Pick<Props, 'children'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

type SegmentProps = Pick<Props, 'children'> & { isFirst: boolean; isLast: boolean };

/** One row of a card whose rows are separate list items, so that they can be dragged or animated. */
export function CardSegment({ children, isFirst, isLast }: SegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  padded: { padding: SPACING.lg },
  separator: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.border },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
