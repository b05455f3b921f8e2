import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ScreenFocusContext } from './screenFocus';

/** Has the screen reader speak `text` each time that it changes on the shown screen, but not when it first appears. */
export function useAnnouncement(text: string | undefined): void {
  const isFocused = use(ScreenFocusContext);
  const previousText = useRef(text);

  useEffect(() => {
    if (isFocused && text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text, isFocused]);
}
