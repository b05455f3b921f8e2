import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { calculateItemsCost, calculateListProgress, type ListProgress } from '@/domain/shopping/items';
import type { ShoppingList } from '@/domain/shopping/shoppingList';
import { useFruitsById } from '@/hooks/fruits';
import { useFormatters } from '@/hooks/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { capitalizeText, describeUnpricedFruit, joinDetails } from '@/i18n/phrases';
import { useColors } from '@/theme/theme';

import { AppText, MAX_TITLE_SCALE } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

const DIAL_SIZE = 72;
const STROKE_WIDTH = 7;
const DIAL_CIRCLE = {
  cx: DIAL_SIZE / 2,
  cy: DIAL_SIZE / 2,
  r: (DIAL_SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * DIAL_CIRCLE.r;

function ProgressDial({ itemCount, checkedCount, isFinished }: ListProgress): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[layout.centered, styles.dial]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Circle {...DIAL_CIRCLE} stroke={colors.heroControl} />
          {checkedCount > 0 && (
            <Circle
              {...DIAL_CIRCLE}
              stroke={colors.heroAccent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * checkedCount) / itemCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {isFinished ? (
        <Icon name="checkmark" size={32} color="heroAccent" />
      ) : (
        <AppText variant={itemCount < 10 ? 'heading' : 'smallStrong'} color="onHero" allowFontScaling={false}>
          {checkedCount}/{itemCount}
        </AppText>
      )}
    </View>
  );
}

function describeProgress({ itemCount, checkedCount, isFinished }: ListProgress): string {
  if (itemCount === 0) return t('shopping.nothingToBuy');
  return isFinished ? t('shopping.allChecked') : t('shopping.remaining', { count: itemCount - checkedCount });
}

export function ListHero({ list }: { list: ShoppingList }): ReactNode {
  const { formatPrices } = useFormatters();
  const cost = calculateItemsCost(list.items, useFruitsById());
  const progress = calculateListProgress(list.items);
  const platterCount = list.sources.length;
  const statusText = describeProgress(progress);
  useAnnouncement(statusText);

  return (
    <HeroCard style={layout.row}>
      <View style={[layout.fill, styles.text]}>
        <AppText
          role="heading"
          variant="title"
          color="onHero"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {list.name}
        </AppText>
        <AppText variant="small" color="onHeroSecondary">
          {capitalizeText(joinDetails(platterCount > 0 && t('platters.count', { count: platterCount }), statusText))}
        </AppText>
        {cost.totals.length > 0 && (
          <>
            <AppText variant="smallStrong" color="heroAccent">
              {t('shopping.total', { amount: formatPrices(cost.totals) })}
            </AppText>
            {cost.unpricedCount > 0 && (
              <AppText variant="caption" color="onHeroSecondary">
                {describeUnpricedFruit(cost)}
              </AppText>
            )}
          </>
        )}
      </View>
      {progress.itemCount > 0 && <ProgressDial {...progress} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
