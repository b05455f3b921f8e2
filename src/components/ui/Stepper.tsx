import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/runtime';
import { playStepHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { NumberSheet } from './NumberSheet';
import { Touchable } from './Touchable';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

type Step = -1 | 1;

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Follows the number, such as "%". */
  suffix?: string;
  caption?: string;
  isOnHero?: boolean;
  isSmall?: boolean;
  /** Receives an updater, so that presses faster than the rendering all count. */
  onChange: (getValue: (currentValue: number) => number) => void;
};

/** The buttons repeat while held, and a tap on the number lets the user type it. */
export function Stepper({
  label,
  value,
  min,
  max,
  suffix = '',
  caption,
  isOnHero,
  isSmall,
  onChange,
}: Props): ReactNode {
  const { formatNumber } = useFormatters();
  const [isTyping, setIsTyping] = useState(false);
  const [heldStep, setHeldStep] = useState<Step | null>(null);
  const valueText = formatNumber(value) + suffix;

  function canStep(currentValue: number, step: Step): boolean {
    return step > 0 ? currentValue < max : currentValue > min;
  }

  function applyStep(step: Step): void {
    playStepHaptic();
    onChange((currentValue) => (canStep(currentValue, step) ? currentValue + step : currentValue));
  }

  function handlePress(step: Step): void {
    applyStep(step);
    AccessibilityInfo.announceForAccessibility(formatNumber(value + step) + suffix);
  }

  const repeatStep = useEffectEvent((step: Step) => (canStep(value, step) ? applyStep(step) : setHeldStep(null)));
  useEffect(() => {
    if (heldStep === null) return;
    const intervalId = setInterval(() => repeatStep(heldStep), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [heldStep]);

  function startRepeating(step: Step): void {
    applyStep(step);
    setHeldStep(step);
  }

  function renderStepButton(step: Step): ReactNode {
    return (
      <IconButton
        variant={isOnHero ? 'hero' : 'tinted'}
        isSmall={isSmall}
        icon={step > 0 ? 'add' : 'remove'}
        label={t(step > 0 ? 'common.increase' : 'common.decrease', { label })}
        disabled={!canStep(value, step)}
        delayLongPress={HOLD_DELAY_MS}
        onPress={() => handlePress(step)}
        onLongPress={() => startRepeating(step)}
        onPressOut={() => setHeldStep(null)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(-1)}
      <Touchable
        aria-label={`${label}: ${valueText}`}
        accessibilityHint={t('common.typeNumberHint')}
        onPress={() => setIsTyping(true)}
        style={[layout.centered, !isSmall && styles.value]}
      >
        <AppText variant={isOnHero ? 'title' : 'heading'} color={isOnHero ? 'onHero' : 'text'}>
          {valueText}
        </AppText>
        {caption && (
          <AppText variant="caption" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'} style={styles.caption}>
            {caption}
          </AppText>
        )}
      </Touchable>
      {renderStepButton(1)}
      {isTyping && (
        <NumberSheet
          title={label}
          initialValue={value}
          min={min}
          max={max}
          onSubmit={(typedValue) => onChange(() => typedValue)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { paddingHorizontal: 7 },
  caption: { marginTop: -3 },
});
