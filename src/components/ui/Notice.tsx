import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

type Props = {
  icon: IconName;
  text: string;
  numberOfLines?: number;
  tone?: 'brand' | 'warning';
  action?: { label: string; onPress: () => void };
};

export function Notice({ icon, text, numberOfLines, tone = 'brand', action }: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn } = useLayoutClass();
  return (
    <View style={[!isSingleColumn && layout.tightRow, styles.notice, styles[tone]]}>
      <View style={[layout.row, styles.message, !isSingleColumn && layout.fill]}>
        <Icon name={icon} color={tone} />
        <AppText
          variant="small"
          color={tone === 'warning' ? 'warning' : 'text'}
          numberOfLines={numberOfLines}
          style={layout.fill}
        >
          {text}
        </AppText>
      </View>
      {action && <Button isCompact variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { padding: SPACING.sm, borderRadius: RADIUS.card },
  message: { paddingHorizontal: 6, paddingVertical: SPACING.xs },
  brand: { backgroundColor: colors.tagFill },
  warning: { backgroundColor: colors.warningFill },
}));
