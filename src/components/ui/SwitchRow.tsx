import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, RADIUS } from '@/theme/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

type Props = { title: string; icon: IconName; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, because the platform's switch is smaller than the minimum target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.tagFill,
  },
  trackOn: { borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAction },
}));
