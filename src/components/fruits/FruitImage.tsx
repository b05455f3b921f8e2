import { hsl } from 'd3-color';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getFruitArt } from '@/catalog/fruitArt';
import { getFruit } from '@/domain/fruit';
import { useFruitsById } from '@/hooks/fruits';
import { useColors, useThemeName } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { Bitmap } from '../ui/Bitmap';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

/** A tile takes only the hue of its fruit, so that dark and pale fruit get equally visible tiles. */
const TINTS_BY_THEME = { light: { saturation: 0.56, lightness: 0.885 }, dark: { saturation: 0.24, lightness: 0.22 } };
const IMAGE_TO_TILE_RATIO = 0.86;

type ImageProps = { fruitId: string; size: number; onLoad?: () => void };

export function FruitImage({ fruitId, size, onLoad }: ImageProps): ReactNode {
  return <Bitmap source={getFruitArt(fruitId).portraitImage} onLoad={onLoad} style={{ width: size, height: size }} />;
}

type TileProps = {
  /** Null draws the tile of an empty zone. */
  fruitId: string | null;
  size: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A fruit's drawing on a tint of its color. */
export function FruitTile({ fruitId, size, style, children }: TileProps): ReactNode {
  const colors = useColors();
  const fruitsById = useFruitsById();
  const { saturation, lightness } = TINTS_BY_THEME[useThemeName()];
  const hue = fruitId === null ? null : hsl(getFruit(fruitsById, fruitId).colorHex).h;
  const backgroundColor = hue === null ? colors.tagFill : hsl(hue, saturation, lightness).formatHex();

  return (
    <View
      style={[layout.centered, { width: size, height: size, borderRadius: RADIUS.control, backgroundColor }, style]}
    >
      {fruitId === null ? (
        <Icon name="add" size={24} color="brand" />
      ) : (
        <FruitImage fruitId={fruitId} size={size * IMAGE_TO_TILE_RATIO} />
      )}
      {children}
    </View>
  );
}
