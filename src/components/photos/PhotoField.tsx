import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppPressable } from '../common/AppPressable';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Stack } from '../common/Stack';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoPicker } from './usePhotoPicker';

const THUMBNAIL_COLUMN_COUNT = 4;

interface PhotoFieldProps {
  /** Local file names or server URLs. Removing a photo does not delete its file. */
  value: string[];
  onChange: (value: string[]) => void;
  maxCount?: number;
  label?: string;
  required?: boolean;
  error?: string | null;
  /** Rendered beside the add button while `value` is empty, and below the thumbnails otherwise. */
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
  const isTile = !useIsLargeText() && Boolean(children);
  const isEmpty = value.length === 0;
  const isBlocked = picker.isBlocked && required && isEmpty;
  const addButtonProps = {
    label,
    loading: picker.isProcessing,
    disabled: isBlocked,
    onPress: picker.openPicker,
  };

  function getCaption(): string | undefined {
    if (required) return 'Required';
    return isSingle ? 'Optional' : undefined;
  }

  function renderRemoveButton(index: number): ReactElement {
    return (
      <AppPressable
        aria-label={isSingle ? `Remove ${label.toLowerCase()}` : `Remove photo ${index + 1}`}
        onPress={() => onChange(value.filter((_, photoIndex) => photoIndex !== index))}
        style={[styles.removeButton, !isSingle && styles.thumbnailRemoveButton]}
      >
        <View style={styles.removeIcon}>
          <Icon icon={X} size={14} />
        </View>
      </AppPressable>
    );
  }

  return (
    <Stack>
      <PhotoGrid
        photos={value}
        isMine
        columnCount={isSingle ? 1 : THUMBNAIL_COLUMN_COUNT}
        renderOverlay={renderRemoveButton}
        trailingCell={
          remainingCount > 0 && (
            <AddPhotoButton {...addButtonProps} hideLabel style={styles.gridCell} />
          )
        }
      />
      {isEmpty || children ? (
        <View style={[styles.addSection, isTile && styles.row]}>
          {isEmpty && (
            <AddPhotoButton
              {...addButtonProps}
              caption={getCaption()}
              style={isTile ? styles.tile : styles.wideFrame}
            />
          )}
          {children ? <Stack grow={isTile}>{children}</Stack> : null}
        </View>
      ) : null}
      {isBlocked && (
        <Notice
          icon={CameraOff}
          title="Camera and photos are off"
          message="A photo is required. Allow the camera or your photo library to continue."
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
  addSection: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  tile: { minWidth: 92, minHeight: 92 },
  gridCell: { aspectRatio: 1, borderRadius: radii.input },
  wideFrame: { minHeight: 120 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  // The offset keeps the touch target clear of the thumbnail's center.
  thumbnailRemoveButton: { top: -10, right: -10 },
  removeIcon: {
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.elevated,
    boxShadow: shadows.raised,
  },
}));
