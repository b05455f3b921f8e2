import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

type Props = { fruitName: string; onPress: () => void };

/** The out-of-season badge of a zone row, which is also its Swap action. */
export function SwapButton({ fruitName, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={t('swap.title', { name: fruitName })} onPress={onPress} style={layout.centered}>
      <View style={useStyles().pill}>
        <Icon name="alert-circle" size={15} color="warning" />
        <AppText variant="tag" color="warning">
          {t('swap.action')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningFill,
  },
}));
