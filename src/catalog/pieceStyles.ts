import type { PieceShapeName } from './pieceShapes';

/** How a portrait repeats the drawing. A cluster is a pile already, so it uses `single`. */
export type PortraitArrangement = 'single' | 'pair' | 'spread' | 'fan';

export type PieceStyle = {
  shapeName: PieceShapeName;
  portrait: PortraitArrangement;
  /** The deep shade that shows between the pieces. */
  sectorColor: string;
};

/** Keyed by fruitId. This module imports no image, so that the asset script can load it in Node. */
export const PIECE_STYLES: Record<string, PieceStyle> = {
  strawberry: { shapeName: 'half', portrait: 'pair', sectorColor: '#8E1420' },
  raspberry: { shapeName: 'cluster', portrait: 'single', sectorColor: '#7A0E2C' },
  blueberry: { shapeName: 'cluster', portrait: 'single', sectorColor: '#1B2150' },
  blackberry: { shapeName: 'cluster', portrait: 'single', sectorColor: '#1F0F2B' },
  redcurrant: { shapeName: 'cluster', portrait: 'single', sectorColor: '#730A14' },
  physalis: { shapeName: 'cluster', portrait: 'single', sectorColor: '#94560F' },
  orange: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#B9530A' },
  'blood-orange': { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#6B1018' },
  clementine: { shapeName: 'slice', portrait: 'fan', sectorColor: '#B44A08' },
  grapefruit: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#B23A2E' },
  pomelo: { shapeName: 'slice', portrait: 'fan', sectorColor: '#A8564A' },
  kumquat: { shapeName: 'cluster', portrait: 'single', sectorColor: '#A8480A' },
  lime: { shapeName: 'smallWheel', portrait: 'pair', sectorColor: '#2F6417' },
  watermelon: { shapeName: 'wedge', portrait: 'spread', sectorColor: '#9E1A2C' },
  cantaloupe: { shapeName: 'longSlice', portrait: 'fan', sectorColor: '#B85F1E' },
  honeydew: { shapeName: 'longSlice', portrait: 'fan', sectorColor: '#62903F' },
  'galia-melon': { shapeName: 'longSlice', portrait: 'fan', sectorColor: '#8F8A2E' },
  peach: { shapeName: 'slice', portrait: 'fan', sectorColor: '#B8561E' },
  nectarine: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#8F2118' },
  plum: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#45112F' },
  apricot: { shapeName: 'smallWheel', portrait: 'pair', sectorColor: '#B4580F' },
  cherry: { shapeName: 'cluster', portrait: 'single', sectorColor: '#4A0713' },
  pineapple: { shapeName: 'wedge', portrait: 'spread', sectorColor: '#C08A0C' },
  mango: { shapeName: 'cluster', portrait: 'single', sectorColor: '#BD6A06' },
  papaya: { shapeName: 'longSlice', portrait: 'fan', sectorColor: '#A83A14' },
  banana: { shapeName: 'smallWheel', portrait: 'pair', sectorColor: '#B8964A' },
  'passion-fruit': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#3D1428' },
  'dragon-fruit': { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#8F0F48' },
  lychee: { shapeName: 'cluster', portrait: 'single', sectorColor: '#862435' },
  'star-fruit': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#85841A' },
  coconut: { shapeName: 'slice', portrait: 'fan', sectorColor: '#54351F' },
  apple: { shapeName: 'largeHalf', portrait: 'pair', sectorColor: '#861A20' },
  'green-apple': { shapeName: 'largeHalf', portrait: 'pair', sectorColor: '#4C7D1C' },
  pear: { shapeName: 'largeHalf', portrait: 'pair', sectorColor: '#7D7F26' },
  'asian-pear': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#8F6424' },
  grape: { shapeName: 'cluster', portrait: 'single', sectorColor: '#4D1030' },
  'green-grape': { shapeName: 'cluster', portrait: 'single', sectorColor: '#587A1E' },
  'black-grape': { shapeName: 'cluster', portrait: 'single', sectorColor: '#1A122B' },
  kiwi: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#3F6412' },
  'golden-kiwi': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#8F6F12' },
  fig: { shapeName: 'half', portrait: 'pair', sectorColor: '#3A1535' },
  pomegranate: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#680C1E' },
  persimmon: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#A8420A' },
  date: { shapeName: 'cluster', portrait: 'single', sectorColor: '#36180C' },
};
