import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { useHasBeenIdle } from '@/hooks/useHasBeenIdle';

/** These tabs mount in the background after the launch, so that their first visit only has to show them. */
const PRELOADED_ROUTE_NAMES = ['shopping', 'fruits'];

export default function TabsLayout(): ReactNode {
  const canPreload = useHasBeenIdle();
  return (
    <Tabs
      initialRouteName="index"
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !(canPreload && PRELOADED_ROUTE_NAMES.includes(route.name)),
      })}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
