import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { Row } from '../../components/common/Row';
import { Stack } from '../../components/common/Stack';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { usePlatform } from '../../context/PlatformContext';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import { isLocalPhoto } from '../../utils/photoReference';

interface AvatarFieldProps {
  displayName: string;
  photo: string | null;
  onChange: (photo: string | null) => void;
}

export function AvatarField({ displayName, photo, onChange }: AvatarFieldProps): ReactElement {
  const { photos } = usePlatform();
  const resolveMediaUrl = useMediaUrlResolver();
  const { openPicker, pickerSheet, isProcessing, errorMessage } = usePhotoPicker({
    maxCount: 1,
    onPick: ([fileName]) => onChange(fileName ?? photo),
  });
  const imageUrl =
    photo && isLocalPhoto(photo) ? photos.getPhotoUri(photo) : resolveMediaUrl(photo);

  return (
    <Stack gap="lg" align="center">
      <Avatar name={displayName} imageUrl={imageUrl} size={120} />
      <Row gap="sm" justify="center" wrap>
        <Button
          label={photo ? 'Change photo' : 'Add photo'}
          icon={Camera}
          variant="tinted"
          size="small"
          loading={isProcessing}
          onPress={openPicker}
        />
        {photo ? (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="neutral"
            size="small"
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
      <FieldError message={errorMessage} />
      {pickerSheet}
    </Stack>
  );
}
