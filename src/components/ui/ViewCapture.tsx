import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';

const LOAD_TIMEOUT_MS = 10_000;

type Props = {
  /** The content calls `onLoad` when all its bitmaps have loaded. */
  children: (onLoad: () => void) => ReactNode;
  onCapture: (base64Png: string) => void;
  onFailure: () => void;
};

/** Renders its content off screen and captures it once. */
export function ViewCapture({ children, onCapture, onFailure }: Props): ReactNode {
  const { captureView } = useServices();
  const viewRef = useRef<View>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const reportCapture = useEffectEvent(onCapture);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isLoaded) {
      const timeoutId = setTimeout(reportFailure, LOAD_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
    // The last bitmap is drawn in the frame after its load event.
    const frameId = requestAnimationFrame(() => captureView(viewRef).then(reportCapture, reportFailure));
    return () => cancelAnimationFrame(frameId);
  }, [isLoaded, captureView]);

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={viewRef} testID="captured-view" collapsable={false}>
        {children(() => setIsLoaded(true))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -4000, alignItems: 'flex-start', pointerEvents: 'none' },
});
