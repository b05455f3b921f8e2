import { useState, type ComponentProps, type ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';
import { showFailure } from '@/stores/snackbar';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ViewCapture } from './ViewCapture';

type Props = Pick<ComponentProps<typeof ViewCapture>, 'children'> & {
  icon: IconName;
  label: string;
  failureText: string;
  sendImage: (base64Png: string) => Promise<void>;
};

/** A button that captures its children as a picture and passes it to `sendImage`. */
export function CaptureButton({ icon, label, failureText, sendImage, children }: Props): ReactNode {
  const [isCapturing, setIsCapturing] = useState(false);
  const startSending = useAction({ run: sendImage, failureText, ignoresRepeats: true });
  const startCapture = (): void => setIsCapturing(true);

  function handleCapture(base64Png: string): void {
    setIsCapturing(false);
    startSending(base64Png);
  }

  function handleFailure(): void {
    setIsCapturing(false);
    showFailure({ text: failureText }, startCapture);
  }

  return (
    <>
      <IconButton icon={icon} label={label} disabled={isCapturing} aria-busy={isCapturing} onPress={startCapture} />
      {isCapturing && (
        <ViewCapture onCapture={handleCapture} onFailure={handleFailure}>
          {children}
        </ViewCapture>
      )}
    </>
  );
}
