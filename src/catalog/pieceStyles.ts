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
  strawberry: { shapeName: 'cluster', portrait: 'single', sectorColor: '#7D101A' },
  raspberry: { shapeName: 'smallCluster', portrait: 'single', sectorColor: '#6B0B23' },
  blueberry: { shapeName: 'cluster', portrait: 'single', sectorColor: '#181B40' },
  blackberry: { shapeName: 'smallCluster', portrait: 'single', sectorColor: '#1B0C22' },
  redcurrant: { shapeName: 'cluster', portrait: 'single', sectorColor: '#650810' },
  physalis: { shapeName: 'cluster', portrait: 'single', sectorColor: '#82470C' },
  orange: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#A34408' },
  'blood-orange': { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#5E0D13' },
  clementine: { shapeName: 'slice', portrait: 'fan', sectorColor: '#9E3D06' },
  grapefruit: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#9D3025' },
  pomelo: { shapeName: 'largeSlice', portrait: 'fan', sectorColor: '#94473B' },
  kumquat: { shapeName: 'cluster', portrait: 'single', sectorColor: '#943B08' },
  lime: { shapeName: 'smallWheel', portrait: 'pair', sectorColor: '#295212' },
  watermelon: { shapeName: 'wedge', portrait: 'spread', sectorColor: '#8B1523' },
  cantaloupe: { shapeName: 'largeSlice', portrait: 'fan', sectorColor: '#A24E18' },
  honeydew: { shapeName: 'largeSlice', portrait: 'fan', sectorColor: '#567632' },
  'galia-melon': { shapeName: 'largeSlice', portrait: 'fan', sectorColor: '#7E7125' },
  peach: { shapeName: 'slice', portrait: 'fan', sectorColor: '#A24718' },
  nectarine: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#7E1B13' },
  plum: { shapeName: 'wheel', portrait: 'single', sectorColor: '#3D0E26' },
  apricot: { shapeName: 'wheel', portrait: 'single', sectorColor: '#9E480C' },
  cherry: { shapeName: 'smallCluster', portrait: 'single', sectorColor: '#41060F' },
  pineapple: { shapeName: 'wedge', portrait: 'spread', sectorColor: '#A9710A' },
  mango: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#A65705' },
  papaya: { shapeName: 'largeSlice', portrait: 'fan', sectorColor: '#943010' },
  banana: { shapeName: 'cluster', portrait: 'single', sectorColor: '#A27B3B' },
  'passion-fruit': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#361020' },
  'dragon-fruit': { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#7E0C3A' },
  lychee: { shapeName: 'smallCluster', portrait: 'single', sectorColor: '#761E2A' },
  'star-fruit': { shapeName: 'smallCluster', portrait: 'pair', sectorColor: '#756C15' },
  coconut: { shapeName: 'slice', portrait: 'fan', sectorColor: '#4A2B19' },
  apple: { shapeName: 'largeHalf', portrait: 'pair', sectorColor: '#76151A' },
  'green-apple': { shapeName: 'largeHalf', portrait: 'pair', sectorColor: '#436616' },
  pear: { shapeName: 'largeHalf', portrait: 'pair', sectorColor: '#6E681E' },
  'asian-pear': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#7E521D' },
  grape: { shapeName: 'cluster', portrait: 'single', sectorColor: '#440D26' },
  'green-grape': { shapeName: 'cluster', portrait: 'single', sectorColor: '#4D6418' },
  'black-grape': { shapeName: 'cluster', portrait: 'single', sectorColor: '#170F22' },
  kiwi: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#37520E' },
  'golden-kiwi': { shapeName: 'wheel', portrait: 'pair', sectorColor: '#7E5B0E' },
  fig: { shapeName: 'half', portrait: 'pair', sectorColor: '#33112A' },
  pomegranate: { shapeName: 'largeWheel', portrait: 'pair', sectorColor: '#5C0A18' },
  persimmon: { shapeName: 'wheel', portrait: 'pair', sectorColor: '#943608' },
  date: { shapeName: 'smallCluster', portrait: 'single', sectorColor: '#30140A' },
};
