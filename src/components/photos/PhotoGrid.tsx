import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../styles/tokens';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

const MAX_DEFAULT_COLUMN_COUNT = 3;

interface PhotoGridProps {
  /** Local file names or server URLs. */
  photos: string[];
  isMine?: boolean;
  /** Default: one column a photo, up to three. A single column is wide rather than square. */
  columnCount?: number;
  /** Renders absolutely positioned content over a cell. */
  renderOverlay?: (index: number) => ReactNode;
  /** The content of an additional cell after the last photo. */
  trailingCell?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({
  photos,
  isMine,
  columnCount = Math.min(photos.length, MAX_DEFAULT_COLUMN_COUNT),
  renderOverlay,
  trailingCell,
}: PhotoGridProps): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  const isWide = columnCount === 1;
  // Rounded down, so that floating-point error cannot wrap the last cell of a row.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const cellStyle: StyleProp<ViewStyle> = [styles.cell, { width: `${widthPercent}%` }];

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo} style={cellStyle}>
          <PhotoThumbnail
            photo={photo}
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            fullSize={isWide}
            onPress={() => setOpenIndex(index)}
            style={isWide ? styles.wide : styles.square}
          />
          {renderOverlay?.(index)}
        </View>
      ))}
      {trailingCell ? <View style={cellStyle}>{trailingCell}</View> : null}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          isMine={isMine}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  square: { aspectRatio: 1 },
  wide: { aspectRatio: 16 / 9 },
});
