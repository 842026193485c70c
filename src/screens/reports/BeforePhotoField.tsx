import Camera from 'lucide-react-native/icons/camera';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { LabeledPhotos } from '../../components/reports/LabeledPhotos';
import { spacing } from '../../styles/tokens';

const PHOTO_HEIGHT = 150;

interface BeforePhotoFieldProps {
  reportPhotoUrl: string | null;
  /** The local file name of the user's newer photo. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Shows the report's photo as the before photo, which the user can replace with a newer one. */
export function BeforePhotoField({
  reportPhotoUrl,
  value,
  onChange,
}: BeforePhotoFieldProps): ReactElement {
  const picker = usePhotoPicker({ maxCount: 1, onPick: ([fileName]) => onChange(fileName) });
  const badge = <Badge label="Before" tone="report" />;
  const action = value
    ? { label: 'Use the original', icon: Undo2, onPress: () => onChange(undefined) }
    : { label: 'Add a newer one', icon: Camera, onPress: picker.openPicker };

  return (
    <>
      <View>
        <LabeledPhotos
          items={[{ photo: value ?? reportPhotoUrl, name: 'before photo', badge }]}
          height={PHOTO_HEIGHT}
        />
        <Button
          {...action}
          variant="neutral"
          size="small"
          loading={picker.isProcessing}
          style={styles.button}
        />
      </View>
      <FieldError message={picker.errorMessage} />
      {picker.pickerSheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.sm, top: spacing.sm },
});
