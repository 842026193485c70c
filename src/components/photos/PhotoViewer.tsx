import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';

import { ThemeProvider } from '../../context/ThemeContext';
import { sizes, spacing } from '../../styles/tokens';
import { isLocalPhoto } from '../../utils/photoReference';
import { IconButton } from '../common/IconButton';
import { ModalOverlay } from '../common/ModalOverlay';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { SafetyMenuButton } from '../moderation/SafetyMenuButton';
import { PhotoImage } from './PhotoImage';
import { type SwipeDirection, ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  /** Local file names or server URLs. */
  photos: string[];
  /** Omits the button that flags a photo. */
  isMine?: boolean;
  initialIndex?: number;
  onClose: () => void;
}

/** A full-screen viewer, dark in both themes. */
export function PhotoViewer({
  photos,
  isMine,
  initialIndex = 0,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const index = Math.max(0, Math.min(selectedIndex, lastIndex));
  const photo = photos[index];
  if (photo === undefined) return null;

  const title = lastIndex === 0 ? 'Photo' : `Photo ${index + 1} of ${photos.length}`;
  const flagButton = !isMine && !isLocalPhoto(photo) && (
    <SafetyMenuButton variant="surface" target={{ kind: 'photo', reference: photo }} />
  );

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'down') onClose();
    else setSelectedIndex(direction === 'left' ? index + 1 : index - 1);
  }

  return (
    <ModalOverlay aria-label="Photo viewer" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <ThemeProvider appearance="dark">
        <Screen scroll={false} title={title} actions={flagButton} onClose={onClose}>
          <ZoomableView key={photo} aria-label={title} onSwipe={handleSwipe}>
            <PhotoImage photo={photo} fullSize resizeMode="contain" />
          </ZoomableView>
          <Row gap="xxl" justify="center" style={styles.pager}>
            {lastIndex > 0 && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  aria-label="Previous photo"
                  disabled={index === 0}
                  onPress={() => setSelectedIndex(index - 1)}
                />
                <IconButton
                  icon={ChevronRight}
                  aria-label="Next photo"
                  disabled={index === lastIndex}
                  onPress={() => setSelectedIndex(index + 1)}
                />
              </>
            )}
          </Row>
        </Screen>
      </ThemeProvider>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({ pager: { height: sizes.touchTarget + 2 * spacing.md } });
