import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

/** The bezel and the page margin above and below the screen, in pixels. */
const VERTICAL_MARGIN = 64;

export interface ScreenSize {
  width: number;
  height: number;
}

interface PhoneFrameProps {
  size: ScreenSize;
  /** A CSS `color-scheme`, which sets `prefers-color-scheme` inside the frame. */
  colorScheme: string;
}

/** An iframe gives the app a phone-sized window for `Dimensions`, modals and media queries. */
export function PhoneFrame({ size, colorScheme }: PhoneFrameProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const scale = Math.min(1, (windowHeight - VERTICAL_MARGIN) / size.height);

  return (
    <div className="phone-frame" style={{ width: size.width * scale, height: size.height * scale }}>
      <iframe
        title="Stoopsweep app"
        src={location.href}
        style={{ ...size, colorScheme, transform: `scale(${scale})` }}
      />
    </div>
  );
}
