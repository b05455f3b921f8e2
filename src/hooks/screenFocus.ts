import { createContext } from 'react';

/** False inside a screen that is mounted but not shown. */
export const ScreenFocusContext = createContext(true);
