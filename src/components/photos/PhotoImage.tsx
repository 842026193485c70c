import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import { getThumbnailUrl, isLocalPhoto } from '../../utils/photoReference';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Stack } from '../common/Stack';

interface PhotoImageProps {
  photo: string;
  fullSize: boolean;
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent, which provides the accessible name. */
export function PhotoImage({ photo, fullSize, resizeMode }: PhotoImageProps): ReactElement {
  const { photos } = usePlatform();
  const resolveMediaUrl = useMediaUrlResolver();
  const isOnline = useIsOnline();
  const uri = isLocalPhoto(photo)
    ? photos.getPhotoUri(photo)
    : resolveMediaUrl(fullSize ? photo : getThumbnailUrl(photo));

  // A failed load is retried when the URI or the connectivity changes.
  const attemptKey = `${uri} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const handleError = useCallback(() => setFailedAttemptKey(attemptKey), [attemptKey]);

  if (failedAttemptKey === attemptKey) {
    return (
      <Stack gap="xs" align="center" style={[StyleSheet.absoluteFill, styles.fallback]}>
        <Icon icon={ImageOff} size={24} color="muted" />
        {fullSize && (
          <AppText variant="caption" color="muted" align="center">
            Couldn't load this photo
          </AppText>
        )}
      </Stack>
    );
  }
  return (
    <Image
      aria-hidden
      testID="photo-image"
      source={{ uri }}
      resizeMode={resizeMode}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ fallback: { justifyContent: 'center' } });
