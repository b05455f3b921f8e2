import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

type Props = Pick<ImageProps, 'style'> & { source: number; onLoad?: () => void };

/**
 * A decorative bundled image. A ring shows one file at many sizes, so each file is cached in memory at its own size and
 * shared by its views. React Native's Image would read and decode a WebP file again for each size on iOS.
 */
export function Bitmap({ source, style, onLoad }: Props): ReactNode {
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      cachePolicy="memory"
      allowDownscaling={false}
      loading="eager"
      // On iOS, onLoad is not called for an image that the system finds in the app bundle.
      onDisplay={onLoad}
      style={style}
    />
  );
}
