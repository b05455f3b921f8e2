import { t } from 'i18next';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

type Props = { fruitName: string; onPress: () => void };

export function SwapButton({ fruitName, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={t('swap.title', { name: fruitName })} onPress={onPress} style={layout.centered}>
      <AppText variant="tag" color="warning" style={useStyles().pill}>
        {t('swap.action')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    padding: SPACING.sm + 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.warningFill,
  },
}));
