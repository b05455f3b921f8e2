/** The plate is white porcelain in both the light and the dark appearance. */
export const PLATE_COLORS = {
  /** The face of the plate and the lip of the center bowl. */
  plate: '#FFFEFA',
  /** The outlines of the plate and the center bowl. */
  rim: '#E3DECD',
  /** The recessed area that holds the fruit. */
  well: '#F1EDE0',
  /** The inside of the center bowl. */
  bowl: '#F8F5EA',
} as const;
