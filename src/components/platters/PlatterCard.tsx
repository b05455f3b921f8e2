import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Platter } from '@/domain/platter';
import { useFormatters } from '@/hooks/runtime';
import { useToday } from '@/hooks/today';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { describePlatterSize, joinDetails } from '@/i18n/phrases';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { PlatterRing } from '../ring/PlatterRing';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { layout } from '../ui/layout';
import { Tag } from '../ui/Tag';

type Props = {
  platter: Platter;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Icon buttons along the card's trailing edge. */
  children?: ReactNode;
};

export function PlatterCard({ platter, isSelected, disabled, onPress, onLongPress, children }: Props): ReactNode {
  const { formatDay } = useFormatters();
  const { isNarrow, isSingleColumn } = useLayoutClass();
  const sizeText = describePlatterSize(platter);
  const occasionText = t(`occasions.${platter.occasion}`);
  const dateText = formatDay(platter.updatedAt, useToday());

  return (
    <View>
      <TouchableCard
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={joinDetails(platter.name, sizeText, occasionText, dateText)}
        disabled={disabled}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.card, !isSingleColumn && layout.row]}
      >
        <PlatterRing zones={platter.zones} size={isNarrow ? 76 : 96} />
        <View style={[styles.text, !isSingleColumn && layout.fill]}>
          <AppText variant="heading" numberOfLines={2}>
            {platter.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {sizeText}
          </AppText>
          <View style={[layout.wrappingRow, styles.tags]}>
            <Tag label={occasionText} />
            <AppText variant="caption" color="textSecondary">
              {dateText}
            </AppText>
          </View>
        </View>
        {isSelected !== undefined && (
          <View style={[styles.trailingEdge, layout.centered]}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </TouchableCard>
      {children && <View style={styles.trailingEdge}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, paddingRight: TOUCH_TARGET + SPACING.xs },
  text: { gap: 2 },
  tags: { marginTop: SPACING.xs },
  trailingEdge: {
    position: 'absolute',
    top: 6,
    right: 6,
    bottom: 6,
    width: TOUCH_TARGET,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
