import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes } from '../../styles/tokens';
import { AppPressable } from '../common/AppPressable';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoPicker } from './usePhotoPicker';

/** With more columns, the remove button's touch target would cover a thumbnail's center. */
const THUMBNAIL_COLUMN_COUNT = 3;

interface PhotoFieldProps {
  /** Local file names or server URLs. Removing a photo does not delete its file. */
  value: string[];
  onChange: (value: string[]) => void;
  maxCount?: number;
  label?: string;
  required?: boolean;
  error?: string | null;
  /** Rendered beside the add button when `maxCount` is above 1. */
  children?: ReactNode;
}

export function PhotoField({
  value,
  onChange,
  maxCount = 1,
  label = 'Photo',
  required = false,
  error,
  children,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { permissions } = usePlatform();
  const remainingCount = maxCount - value.length;
  const picker = usePhotoPicker({
    maxCount: remainingCount,
    onPick: (fileNames) => onChange([...value, ...fileNames].slice(0, maxCount)),
  });
  const isSingle = maxCount === 1;
  const isEmpty = value.length === 0;
  const isBlocked = picker.isBlocked && required && isEmpty;

  function getCaption(): string | undefined {
    if (!isEmpty) return `${value.length} of ${maxCount}`;
    if (required) return 'Required';
    return isSingle ? 'Optional' : undefined;
  }

  function renderRemoveButton(index: number): ReactElement {
    return (
      <AppPressable
        aria-label={isSingle ? `Remove ${label.toLowerCase()}` : `Remove photo ${index + 1}`}
        onPress={() => onChange(value.filter((_, photoIndex) => photoIndex !== index))}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon icon={X} size={14} />
        </View>
      </AppPressable>
    );
  }

  return (
    <Stack gap="sm">
      <PhotoGrid
        photos={value}
        isMine
        columnCount={isSingle ? 1 : THUMBNAIL_COLUMN_COUNT}
        renderOverlay={renderRemoveButton}
      />
      {(isEmpty || !isSingle) && (
        <Row align="stretch">
          <AddPhotoButton
            label={label}
            caption={getCaption()}
            loading={picker.isProcessing}
            disabled={isBlocked || remainingCount <= 0}
            onPress={picker.openPicker}
            style={children ? styles.tile : styles.wideFrame}
          />
          {children ? <Stack grow>{children}</Stack> : null}
        </Row>
      )}
      {isBlocked && (
        <Notice
          icon={CameraOff}
          title="Camera and photos are off"
          message="This needs a photo. Allow the camera or your photo library to continue."
          actionLabel="Open Settings"
          onAction={permissions.openSettings}
        />
      )}
      <FieldError message={picker.errorMessage ?? error} />
      {picker.pickerSheet}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: { minWidth: 88, minHeight: 88 },
  wideFrame: { flex: 1, minHeight: 120 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeIcon: {
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.elevated,
    boxShadow: shadows.raised,
  },
}));
