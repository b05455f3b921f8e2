import { t } from 'i18next';
import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Platter } from '@/domain/platter';
import { navigateToListPicker } from '@/hooks/navigation';
import { useColors } from '@/theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '@/theme/tokens';

import { PlatterCard } from './PlatterCard';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { Touchable } from '../ui/Touchable';

const SWIPE_ACTIONS_WIDTH = 216;

type PlatterHandlers = Record<
  'onPress' | 'onLongPress' | 'onToggleFavorite' | 'onDuplicate' | 'onDelete',
  (platter: Platter) => void
>;

type SwipeAction = MenuItem & { color: ColorName };

function SwipeButton({ title, icon, color, onPress }: SwipeAction): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={title} onPress={onPress} style={[layout.fill, layout.centered, layout.tightStack]}>
      <View style={[layout.centered, styles.circle, { backgroundColor: colors[color] }]}>
        <Icon name={icon} color="onAction" />
      </View>
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.1}>
        {title}
      </AppText>
    </Touchable>
  );
}

type Props = PlatterHandlers & {
  platter: Platter;
  /** Defined while the user selects platters; the card then has no actions. */
  isSelected?: boolean;
};

/** A platter card with its actions behind a swipe, and the same actions in a menu. */
export const SwipeablePlatterCard = memo(function SwipeablePlatterCard({
  platter,
  isSelected,
  onPress,
  onLongPress,
  onToggleFavorite,
  onDuplicate,
  onDelete,
}: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, isFavorite } = platter;
  const hasActions = isSelected === undefined;

  const actions: SwipeAction[] = [
    {
      title: t(isFavorite ? 'platters.unfavorite' : 'platters.favorite'),
      icon: 'star-outline',
      color: 'warning',
      onPress: () => onToggleFavorite(platter),
    },
    { title: t('platters.duplicate'), icon: 'copy-outline', color: 'action', onPress: () => onDuplicate(platter) },
    {
      title: t('common.delete'),
      icon: 'trash-outline',
      color: 'danger',
      isDestructive: true,
      onPress: () => onDelete(platter),
    },
  ];
  const addToListItem: MenuItem = {
    title: t('platters.addToList'),
    icon: 'cart-outline',
    onPress: () => navigateToListPicker([platter.id]),
  };

  function runSwipeAction(action: SwipeAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={hasActions}
      overshootRight={false}
      rightThreshold={TOUCH_TARGET}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={layout.screenGutter}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isSwiped &&
            actions.map((action) => (
              <SwipeButton key={action.icon} {...action} onPress={() => runSwipeAction(action)} />
            ))}
        </View>
      )}
    >
      <PlatterCard
        platter={platter}
        isSelected={isSelected}
        onPress={isSwiped ? undefined : () => onPress(platter)}
        onLongPress={isSwiped ? undefined : () => onLongPress(platter)}
      >
        {hasActions && (
          <>
            <IconButton
              role="checkbox"
              aria-checked={isFavorite}
              variant="plain"
              icon={isFavorite ? 'star' : 'star-outline'}
              color={isFavorite ? 'star' : undefined}
              label={t('platters.favoriteLabel', { name })}
              onPress={() => onToggleFavorite(platter)}
            />
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={t('common.moreFor', { name })}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        )}
      </PlatterCard>
      {isMenuOpen && (
        <MenuSheet title={name} items={[addToListItem, ...actions]} onClose={() => setIsMenuOpen(false)} />
      )}
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  actions: { width: SWIPE_ACTIONS_WIDTH, flexDirection: 'row', paddingRight: SPACING.md },
  circle: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
});
