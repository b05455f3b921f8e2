import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import { AppText, MAX_TITLE_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { SheetSurface } from './SheetSurface';

export type SheetProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
};

/** Open while it is mounted. */
export function Sheet({ title, subtitle, leading, children, footer, onClose }: SheetProps): ReactNode {
  const header = (
    <View style={layout.row}>
      {leading}
      <View style={layout.fill}>
        <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <Overlay title={title} onDismiss={onClose}>
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
        style={styles.container}
      >
        <SheetSurface role="dialog" aria-label={title} header={header} footer={footer} onDismiss={onClose}>
          {children}
        </SheetSurface>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
