import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { PERMISSION_TEXT } from '../../config/permissionText';
import { usePlatform } from '../../context/PlatformContext';
import { isPermissionDenied, usePermission } from '../../hooks/usePermission';
import { PhotoError } from '../../platform/errors';
import type { PhotoErrorCode, PhotoSource } from '../../platform/types';
import { generateId } from '../../utils/generateId';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';

const UNREADABLE_MESSAGE = "Couldn't add that photo. Try another one, or free up some storage.";

const ERROR_MESSAGES: Record<PhotoErrorCode, string> = {
  permission_denied: "Your phone didn't allow that. Check Stoopsweep's permissions in Settings.",
  camera_unavailable: "The camera isn't available. Choose a photo from your library instead.",
  unreadable: UNREADABLE_MESSAGE,
  missing: UNREADABLE_MESSAGE,
};

const SOURCE_OPTIONS = {
  camera: { label: 'Take a photo', icon: Camera, text: PERMISSION_TEXT.camera },
  library: { label: 'Choose from library', icon: Images, text: PERMISSION_TEXT.photoLibrary },
};

interface PhotoPickerOptions {
  maxCount: number;
  /** Receives the file names of the stored photos. Not called when the user cancels. */
  onPick: (fileNames: string[]) => void;
}

interface PhotoPicker {
  openPicker: () => void;
  /** The caller must render this element. */
  pickerSheet: ReactElement;
  isProcessing: boolean;
  /** Whether both the camera and the library are denied. */
  isBlocked: boolean;
  errorMessage: string | null;
}

/** Picks photos from the camera or the library, and stores them resized on the device. */
export function usePhotoPicker({ maxCount, onPick }: PhotoPickerOptions): PhotoPicker {
  const { photos } = usePlatform();
  const permissions = { camera: usePermission('camera'), library: usePermission('photoLibrary') };
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isProcessing, setIsProcessing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The form can change while the picker is open, so the result goes to the latest callback.
  const onPickRef = useRef(onPick);
  useEffect(() => {
    onPickRef.current = onPick;
  });

  function reportError(error: unknown): void {
    setErrorMessage(error instanceof PhotoError ? ERROR_MESSAGES[error.code] : UNREADABLE_MESSAGE);
  }

  /** Stores one photo at a time, which bounds memory. An unreadable one does not stop the rest. */
  async function storePhotos(sourceUris: string[]): Promise<void> {
    const fileNames: string[] = [];
    for (const sourceUri of sourceUris) {
      const fileName = `${generateId()}.jpg`;
      await photos
        .storePhoto(sourceUri, fileName)
        .then(() => fileNames.push(fileName), reportError);
    }
    if (fileNames.length > 0) onPickRef.current(fileNames);
  }

  async function pickFromSource(source: PhotoSource): Promise<void> {
    const { status, requestPermission } = permissions[source];
    setErrorMessage(null);
    if (status !== 'granted' && (await requestPermission()) !== 'granted') {
      // The sheet now offers the other source and the settings link.
      setIsSheetVisible(true);
      return;
    }
    setIsProcessing(true);
    await photos.pickPhotos(source, maxCount).then(storePhotos, reportError);
    setIsProcessing(false);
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
          : `${text.deniedTitle}. Open Settings`,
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
