import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText } from './AppText';
import { getAvatarInitial, getAvatarTone } from './avatarAppearance';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** Default: derived from `name`. */
  tone?: Tone;
}

/** Displays the initial of `name` until the image loads, and when it is absent or fails. */
export function Avatar({
  name,
  imageUrl,
  size = 40,
  tone = getAvatarTone(name),
}: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <AppText
        variant="subheading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getAvatarInitial(name)}
      </AppText>
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          source={{ uri: imageUrl }}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
