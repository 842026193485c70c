import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '../../styles/tokens';
import { MapPreview, type MapPreviewProps } from './MapPreview';
import { StatusBarFade } from './StatusBarFade';

interface HeroMapProps extends Omit<MapPreviewProps, 'padding' | 'style'> {
  /** The height below the status bar that the camera keeps free of the pin and the route. */
  topPadding?: number;
}

/** A `MapPreview` for the `hero` of a `HeroScreen`. */
export function HeroMap({ topPadding = 0, ...previewProps }: HeroMapProps): ReactElement {
  const { top: topInset } = useSafeAreaInsets();

  return (
    <>
      <MapPreview {...previewProps} padding={{ top: topInset + topPadding, bottom: radii.sheet }} />
      <StatusBarFade />
    </>
  );
}
