import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

type Props = { label: string; icon?: IconName; tone?: 'brand' | 'warning' | 'raised' };

export function Tag({ label, icon, tone = 'brand' }: Props): ReactNode {
  const styles = useStyles();
  const color = tone === 'warning' ? 'warning' : 'brand';
  if (!icon) {
    return (
      <AppText variant="tag" color={color} style={[styles.tag, styles[tone]]}>
        {label}
      </AppText>
    );
  }

  return (
    <View style={[styles.tag, styles.withIcon, styles[tone]]}>
      <Icon name={icon} size={12} color={color} />
      <AppText variant="tag" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  brand: { backgroundColor: colors.tagFill },
  warning: { backgroundColor: colors.warningFill },
  raised: { backgroundColor: colors.card },
}));
