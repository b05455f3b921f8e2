import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';

type Props = {
  stats: { value: string; label: string }[];
  /** Shows that each figure follows from the one before it. */
  isSequence?: boolean;
};

export function Stats({ stats, isSequence }: Props): ReactNode {
  const { isNarrow, isSingleColumn } = useLayoutClass();
  return (
    <Card style={[styles.card, !isSingleColumn && styles.row]}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {isSequence && !isNarrow && index > 0 && <Icon name="chevron-forward" size={16} color="textSecondary" />}
          <View accessible style={[styles.stat, index < stats.length - 1 && layout.shrink]}>
            <AppText variant={isNarrow ? 'smallStrong' : 'heading'} isCentered>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: 2 },
  stat: { flexGrow: 1 },
});
