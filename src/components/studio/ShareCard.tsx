import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type TextProps } from 'react-native';

import { PLATE_COLORS } from '@/catalog/plateColors';
import { getFruit } from '@/domain/fruit';
import { sumSharesByFruitId } from '@/domain/zones';
import { useFruitsById } from '@/hooks/fruits';
import { useOpenDraft } from '@/hooks/runtime';
import { useLoadTracker } from '@/hooks/useLoadTracker';
import { describeEvent } from '@/i18n/phrases';
import { RADIUS, type ColorName } from '@/theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

import { FruitImage } from '../fruits/FruitImage';
import { PlatterRing } from '../ring/PlatterRing';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { layout } from '../ui/layout';

const IMAGE_WIDTH_PX = 1170;
const LAYOUT_WIDTH = 390;
/** Points for each layout unit. A view is captured at the screen's density, so this fixes the width in pixels. */
const SCALE = IMAGE_WIDTH_PX / LAYOUT_WIDTH / PixelRatio.get();

function CardText({
  variant,
  color = 'onHero',
  style,
  ...textProps
}: TextProps & { variant: TextVariant; color?: ColorName }): ReactNode {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scaledStyle = { fontSize: fontSize * SCALE, lineHeight: lineHeight * SCALE, letterSpacing: 0 };
  return (
    <AppText variant={variant} color={color} allowFontScaling={false} style={[scaledStyle, style]} {...textProps} />
  );
}

type Props = { onLoad: () => void };

/** The picture that "Share image" exports. It shows the design as it was when the card was mounted. */
export function ShareCard({ onLoad }: Props): ReactNode {
  const fruitsById = useFruitsById();
  const [design] = useState(useOpenDraft((draft) => draft));
  const legend = [...sumSharesByFruitId(design.zones)];
  const getLoadHandler = useLoadTracker(legend.length + 1, onLoad);

  return (
    <HeroCard style={styles.card}>
      <View>
        <CardText variant="display">{design.name}</CardText>
        <CardText variant="body" color="onHeroSecondary">
          {describeEvent(design)}
        </CardText>
      </View>
      <PlatterRing zones={design.zones} size={342 * SCALE} detail="full" onLoad={getLoadHandler('ring')} />
      <View style={styles.legend}>
        {legend.map(([fruitId, sharePct]) => (
          <View key={fruitId} style={styles.legendEntry}>
            <View style={styles.legendImage}>
              <FruitImage fruitId={fruitId} size={24 * SCALE} onLoad={getLoadHandler(fruitId)} />
            </View>
            <CardText variant="caption" style={layout.fill}>
              {getFruit(fruitsById, fruitId).name}
            </CardText>
            <CardText variant="tag">{sharePct}%</CardText>
          </View>
        ))}
      </View>
      <CardText variant="heading" color="onHeroSecondary" style={styles.brand}>
        {t('common.appName')}
      </CardText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { width: LAYOUT_WIDTH * SCALE, gap: 18 * SCALE, padding: 24 * SCALE, borderRadius: 0 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 5 * SCALE },
  legendEntry: { width: '47.5%', flexDirection: 'row', alignItems: 'center', gap: 6 * SCALE },
  legendImage: { padding: 3 * SCALE, borderRadius: RADIUS.pill, backgroundColor: PLATE_COLORS.plate },
  brand: { textAlign: 'center' },
});
