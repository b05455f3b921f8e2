import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LayoutClassProvider } from '@/hooks/useLayoutClass';
import type { Appearance } from '@/stores/preferences';
import { COLORS_BY_THEME, ThemeContext } from '@/theme/theme';

type Props = { appearance: Appearance; children: ReactNode };

/** The outermost view of the app and of its failure screens. Mounting it hides the splash screen. */
export function ThemedRoot({ appearance, children }: Props): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  const backgroundColor = COLORS_BY_THEME[themeName].background;

  useEffect(() => {
    hideAsync();
  }, []);

  useEffect(() => {
    setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor }}>
        <LayoutClassProvider>{children}</LayoutClassProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
