import type { PieceShape } from '@/domain/ringLayout';

import { PIECE_SHAPES } from './pieceShapes';
import { PIECE_STYLES } from './pieceStyles';

type FruitArt = { pieceImage: number; portraitImage: number; pieceShape: PieceShape; sectorColor: string };

export const MINT_IMAGE: number = require('@/assets/fruits/pieces/mint.webp');

// Metro bundles an image only when its path is a string literal.
const PIECE_IMAGES: Record<string, number> = {
  strawberry: require('@/assets/fruits/pieces/strawberry.webp'),
  raspberry: require('@/assets/fruits/pieces/raspberry.webp'),
  blueberry: require('@/assets/fruits/pieces/blueberry.webp'),
  blackberry: require('@/assets/fruits/pieces/blackberry.webp'),
  redcurrant: require('@/assets/fruits/pieces/redcurrant.webp'),
  physalis: require('@/assets/fruits/pieces/physalis.webp'),
  orange: require('@/assets/fruits/pieces/orange.webp'),
  'blood-orange': require('@/assets/fruits/pieces/blood-orange.webp'),
  clementine: require('@/assets/fruits/pieces/clementine.webp'),
  grapefruit: require('@/assets/fruits/pieces/grapefruit.webp'),
  pomelo: require('@/assets/fruits/pieces/pomelo.webp'),
  kumquat: require('@/assets/fruits/pieces/kumquat.webp'),
  lime: require('@/assets/fruits/pieces/lime.webp'),
  watermelon: require('@/assets/fruits/pieces/watermelon.webp'),
  cantaloupe: require('@/assets/fruits/pieces/cantaloupe.webp'),
  honeydew: require('@/assets/fruits/pieces/honeydew.webp'),
  'galia-melon': require('@/assets/fruits/pieces/galia-melon.webp'),
  peach: require('@/assets/fruits/pieces/peach.webp'),
  nectarine: require('@/assets/fruits/pieces/nectarine.webp'),
  plum: require('@/assets/fruits/pieces/plum.webp'),
  apricot: require('@/assets/fruits/pieces/apricot.webp'),
  cherry: require('@/assets/fruits/pieces/cherry.webp'),
  pineapple: require('@/assets/fruits/pieces/pineapple.webp'),
  mango: require('@/assets/fruits/pieces/mango.webp'),
  papaya: require('@/assets/fruits/pieces/papaya.webp'),
  banana: require('@/assets/fruits/pieces/banana.webp'),
  'passion-fruit': require('@/assets/fruits/pieces/passion-fruit.webp'),
  'dragon-fruit': require('@/assets/fruits/pieces/dragon-fruit.webp'),
  lychee: require('@/assets/fruits/pieces/lychee.webp'),
  'star-fruit': require('@/assets/fruits/pieces/star-fruit.webp'),
  coconut: require('@/assets/fruits/pieces/coconut.webp'),
  apple: require('@/assets/fruits/pieces/apple.webp'),
  'green-apple': require('@/assets/fruits/pieces/green-apple.webp'),
  pear: require('@/assets/fruits/pieces/pear.webp'),
  'asian-pear': require('@/assets/fruits/pieces/asian-pear.webp'),
  grape: require('@/assets/fruits/pieces/grape.webp'),
  'green-grape': require('@/assets/fruits/pieces/green-grape.webp'),
  'black-grape': require('@/assets/fruits/pieces/black-grape.webp'),
  kiwi: require('@/assets/fruits/pieces/kiwi.webp'),
  'golden-kiwi': require('@/assets/fruits/pieces/golden-kiwi.webp'),
  fig: require('@/assets/fruits/pieces/fig.webp'),
  pomegranate: require('@/assets/fruits/pieces/pomegranate.webp'),
  persimmon: require('@/assets/fruits/pieces/persimmon.webp'),
  date: require('@/assets/fruits/pieces/date.webp'),
};

const PORTRAIT_IMAGES: Record<string, number> = {
  strawberry: require('@/assets/fruits/portraits/strawberry.webp'),
  raspberry: require('@/assets/fruits/portraits/raspberry.webp'),
  blueberry: require('@/assets/fruits/portraits/blueberry.webp'),
  blackberry: require('@/assets/fruits/portraits/blackberry.webp'),
  redcurrant: require('@/assets/fruits/portraits/redcurrant.webp'),
  physalis: require('@/assets/fruits/portraits/physalis.webp'),
  orange: require('@/assets/fruits/portraits/orange.webp'),
  'blood-orange': require('@/assets/fruits/portraits/blood-orange.webp'),
  clementine: require('@/assets/fruits/portraits/clementine.webp'),
  grapefruit: require('@/assets/fruits/portraits/grapefruit.webp'),
  pomelo: require('@/assets/fruits/portraits/pomelo.webp'),
  kumquat: require('@/assets/fruits/portraits/kumquat.webp'),
  lime: require('@/assets/fruits/portraits/lime.webp'),
  watermelon: require('@/assets/fruits/portraits/watermelon.webp'),
  cantaloupe: require('@/assets/fruits/portraits/cantaloupe.webp'),
  honeydew: require('@/assets/fruits/portraits/honeydew.webp'),
  'galia-melon': require('@/assets/fruits/portraits/galia-melon.webp'),
  peach: require('@/assets/fruits/portraits/peach.webp'),
  nectarine: require('@/assets/fruits/portraits/nectarine.webp'),
  plum: require('@/assets/fruits/portraits/plum.webp'),
  apricot: require('@/assets/fruits/portraits/apricot.webp'),
  cherry: require('@/assets/fruits/portraits/cherry.webp'),
  pineapple: require('@/assets/fruits/portraits/pineapple.webp'),
  mango: require('@/assets/fruits/portraits/mango.webp'),
  papaya: require('@/assets/fruits/portraits/papaya.webp'),
  banana: require('@/assets/fruits/portraits/banana.webp'),
  'passion-fruit': require('@/assets/fruits/portraits/passion-fruit.webp'),
  'dragon-fruit': require('@/assets/fruits/portraits/dragon-fruit.webp'),
  lychee: require('@/assets/fruits/portraits/lychee.webp'),
  'star-fruit': require('@/assets/fruits/portraits/star-fruit.webp'),
  coconut: require('@/assets/fruits/portraits/coconut.webp'),
  apple: require('@/assets/fruits/portraits/apple.webp'),
  'green-apple': require('@/assets/fruits/portraits/green-apple.webp'),
  pear: require('@/assets/fruits/portraits/pear.webp'),
  'asian-pear': require('@/assets/fruits/portraits/asian-pear.webp'),
  grape: require('@/assets/fruits/portraits/grape.webp'),
  'green-grape': require('@/assets/fruits/portraits/green-grape.webp'),
  'black-grape': require('@/assets/fruits/portraits/black-grape.webp'),
  kiwi: require('@/assets/fruits/portraits/kiwi.webp'),
  'golden-kiwi': require('@/assets/fruits/portraits/golden-kiwi.webp'),
  fig: require('@/assets/fruits/portraits/fig.webp'),
  pomegranate: require('@/assets/fruits/portraits/pomegranate.webp'),
  persimmon: require('@/assets/fruits/portraits/persimmon.webp'),
  date: require('@/assets/fruits/portraits/date.webp'),
};

export function getFruitArt(fruitId: string): FruitArt {
  if (!Object.hasOwn(PIECE_STYLES, fruitId)) {
    throw new Error(`Unknown fruitId: ${fruitId}`);
  }
  const { shapeName, sectorColor } = PIECE_STYLES[fruitId];
  return {
    pieceImage: PIECE_IMAGES[fruitId],
    portraitImage: PORTRAIT_IMAGES[fruitId],
    pieceShape: PIECE_SHAPES[shapeName],
    sectorColor,
  };
}
