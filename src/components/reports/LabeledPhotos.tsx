import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { PhotoViewer } from '../photos/PhotoViewer';

interface LabeledPhoto {
  /** A local file name or a server URL. Null when the viewer may not see the photo. */
  photo: string | null | undefined;
  /** Completes the accessible name "View ...". */
  name: string;
  badge: ReactElement;
}

interface LabeledPhotosProps {
  items: LabeledPhoto[];
  height: number;
}

/** Photos side by side, each with a badge. A press opens the viewer. */
export function LabeledPhotos({ items, height }: LabeledPhotosProps): ReactElement {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = items.flatMap(({ photo }) => photo ?? []);

  return (
    <View>
      <Row gap="sm">
        {items.map(({ photo, name, badge }) => (
          <View key={name} style={[styles.cell, { height }]}>
            {photo ? (
              <PhotoThumbnail
                photo={photo}
                aria-label={`View ${name}`}
                fullSize
                onPress={() => setOpenIndex(photos.indexOf(photo))}
                style={styles.frame}
              />
            ) : (
              <View style={[styles.frame, styles.placeholder]}>
                <Icon icon={ImageOff} size={24} color="muted" />
                <AppText variant="caption" color="muted" align="center">
                  No photo to show
                </AppText>
              </View>
            )}
            <View style={styles.badge}>{badge}</View>
          </View>
        ))}
      </Row>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  cell: { flex: 1 },
  frame: { flex: 1, borderRadius: radii.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: tones.neutral.tint,
  },
  badge: { position: 'absolute', top: 10, left: 10, pointerEvents: 'none' },
}));
