import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useDraft, useDraftActions } from '@/hooks/runtime';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'studio', labelKey: 'tabs.studio', icon: 'pie-chart' },
  { routeName: 'fruits', labelKey: 'tabs.fruits', icon: 'nutrition' },
  { routeName: 'index', labelKey: 'tabs.platters', icon: 'albums' },
  { routeName: 'shopping', labelKey: 'tabs.shopping', icon: 'cart' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

/** Five labels share the screen's width, so they grow less than other text, as in the platforms' own tab bars. */
const MAX_LABEL_SCALE = 1.2;

/** VoiceOver announces no role for "tab". */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabButtonProps = { tab: (typeof TABS)[number]; isActive: boolean; onPress: (routeName: string) => void };

const TabButton = memo(function TabButton({
  tab: { routeName, labelKey, icon },
  isActive,
  onPress,
}: TabButtonProps): ReactNode {
  const color = isActive ? 'brand' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={t(labelKey)}
      aria-selected={isActive}
      onPress={() => onPress(routeName)}
      style={[layout.centered, useStyles().tab]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { requestLeave } = useDraftActions();
  const isZonePanelOpen = useDraft((draftState) => draftState.isZonePanelOpen);
  const activeRouteName = state.routes[state.index].name;

  function handleTabPress(routeName: string): void {
    const { routes, index } = navigation.getState();
    const activeRoute = routes[index];
    if (routeName === activeRoute.name) {
      // A nested stack responds to this event by returning to its first screen.
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    } else if (activeRoute.name === 'studio') {
      requestLeave(() => navigation.navigate(routeName));
    } else {
      navigation.navigate(routeName);
    }
  }

  // The zone panel takes the tab bar's space, so that the ring stays visible above it.
  if (activeRouteName === 'studio' && isZonePanelOpen) return null;

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isActive={tab.routeName === activeRouteName}
          onPress={handleTabPress}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tab: { flexGrow: 1, minWidth: '18.5%', minHeight: 54, gap: 2 },
}));
