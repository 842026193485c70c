import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { PERMISSION_TEXT } from '../../config/permissionText';
import { isPermissionDenied, usePermission } from '../../hooks/usePermission';
import type { PhotoSource } from '../../platform/types';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { type PhotoImportOptions, usePhotoImport } from './usePhotoImport';

const SOURCE_OPTIONS = {
  camera: { label: 'Take a photo', icon: Camera, text: PERMISSION_TEXT.camera },
  library: { label: 'Choose from library', icon: Images, text: PERMISSION_TEXT.photoLibrary },
};

interface PhotoPicker {
  openPicker: () => void;
  /** The caller must render this element. */
  pickerSheet: ReactElement;
  isProcessing: boolean;
  /** Whether both the camera and the library are denied. */
  isBlocked: boolean;
  errorMessage: string | null;
}

/** Offers the camera and the library according to their permissions, and imports the result. */
export function usePhotoPicker(options: PhotoImportOptions): PhotoPicker {
  const { importPhotos, isProcessing, errorMessage } = usePhotoImport(options);
  const permissions = { camera: usePermission('camera'), library: usePermission('photoLibrary') };
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function pickFromSource(source: PhotoSource): Promise<void> {
    const { status, requestPermission } = permissions[source];
    if (status !== 'granted' && (await requestPermission()) !== 'granted') {
      // The sheet now offers the other source and the settings link.
      setIsSheetVisible(true);
      return;
    }
    await importPhotos(source);
  }

  function buildAction(source: PhotoSource): SheetAction {
    const { text, ...action } = SOURCE_OPTIONS[source];
    const { status, openSettings } = permissions[source];
    if (isPermissionDenied(status)) {
      const isUnavailable = status === 'unavailable';
      return {
        ...action,
        tone: 'neutral',
        description: isUnavailable
          ? 'Not available on this phone'
          : `${text.deniedTitle}. Allow it in Settings.`,
        disabled: isUnavailable,
        onPress: openSettings,
      };
    }
    return {
      ...action,
      description: status === 'requestable' ? text.reason : undefined,
      onPress: () => pickFromSource(source),
    };
  }

  return {
    openPicker: () => setIsSheetVisible(true),
    pickerSheet: (
      <ActionSheet
        visible={isSheetVisible}
        title="Add a photo"
        actions={[buildAction('camera'), buildAction('library')]}
        onClose={() => setIsSheetVisible(false)}
      />
    ),
    isProcessing,
    isBlocked: Object.values(permissions).every(({ status }) => isPermissionDenied(status)),
    errorMessage,
  };
}
