import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/tokens';
import { AppPressable } from '../common/AppPressable';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  /** A local file name or a server URL. */
  photo: string;
  'aria-label': string;
  /** Loads the full photo instead of the server's thumbnail. */
  fullSize?: boolean;
  onPress?: () => void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  photo,
  'aria-label': label,
  fullSize = false,
  onPress,
  style,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const image = <PhotoImage photo={photo} fullSize={fullSize} resizeMode="cover" />;

  return onPress ? (
    <AppPressable aria-label={label} onPress={onPress} style={[styles.frame, style]}>
      {image}
    </AppPressable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {image}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: tones.neutral.tint },
}));
