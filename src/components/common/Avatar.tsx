import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText } from './AppText';

const AVATAR_TONES: readonly Tone[] = ['contribution', 'report', 'event', 'points'];

function getAvatarTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'contribution';
}

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

/** Displays the initial of `name` until the image loads, and when it is absent or fails. */
export function Avatar({ name, imageUrl, size = 40 }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const tone = getAvatarTone(name);
  const [initial = '?'] = Array.from(name.trim());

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
        {initial.toUpperCase()}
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
