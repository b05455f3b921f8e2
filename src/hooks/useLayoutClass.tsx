import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/theme/tokens';

const NARROW_WIDTH = 360;
const SINGLE_COLUMN_WIDTH = 280;
const SHORT_HEIGHT = 740;

type LayoutClass = {
  /** A small phone, or enlarged text. */
  isNarrow: boolean;
  /** Text is so large that content which is normally side by side must stack. */
  isSingleColumn: boolean;
  isShort: boolean;
};

const LayoutClassContext = createContext<LayoutClass>({ isNarrow: false, isSingleColumn: false, isShort: false });

/** Classifies the window by its size relative to the user's text size. */
export function LayoutClassProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const isNarrow = width / textScale < NARROW_WIDTH;
  const isSingleColumn = width / textScale < SINGLE_COLUMN_WIDTH;
  const isShort = height / textScale < SHORT_HEIGHT;
  return <LayoutClassContext value={{ isNarrow, isSingleColumn, isShort }}>{children}</LayoutClassContext>;
}

export function useLayoutClass(): LayoutClass {
  return use(LayoutClassContext);
}

/** The columns of a card grid that spans the screen between its gutters. */
export function useGridLayout(): { columnCount: number; cellWidth: number } {
  const { width } = useWindowDimensions();
  const columnCount = useLayoutClass().isSingleColumn ? 1 : 2;
  const cellWidth = Math.floor((width - 2 * SPACING.lg - (columnCount - 1) * SPACING.md) / columnCount);
  return { columnCount, cellWidth };
}
